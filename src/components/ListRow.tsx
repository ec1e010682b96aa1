import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useCompactLayout, type Tone } from "../theme";
import { IconTile } from "./IconTile";
import { Chevron, RowContainer, type RowContainerProps } from "./RowContainer";
import { Text } from "./Text";

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Truncates `subtitle` to this many lines. */
  subtitleLines?: number;
  /** Shown in a tile of `tone`. */
  icon?: Icon;
  tone?: Tone;
  /** Shown in place of `icon`, such as an `Avatar`. */
  leading?: ReactNode;
  /** A time or an amount at the end of the row. */
  value?: string;
  /** A `Pill`. Like `value`, it moves under the subtitle in the compact layout. */
  status?: ReactNode;
  /** A `Badge` or a button, which always stays at the end of the row. */
  trailing?: ReactNode;
}

/** The content of a `ListRow` without its container, for the top of a `Card`. */
export function RowContent({
  title,
  subtitle,
  subtitleLines,
  icon,
  tone,
  leading,
  value,
  status,
  trailing,
}: RowContentProps): ReactNode {
  const isCompact = useCompactLayout();
  const details = (value || status) && (
    <View style={isCompact ? styles.stackedDetails : styles.details}>
      {value ? (
        <Text variant="rowTitle" tabular>
          {value}
        </Text>
      ) : null}
      {status}
    </View>
  );

  return (
    <View style={styles.content}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.labels}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {isCompact && details ? details : null}
      </View>
      {!isCompact && details ? details : null}
      {trailing}
    </View>
  );
}

export interface ListRowProps
  extends RowContentProps, Omit<RowContainerProps, "children" | "style"> {
  /** Defaults to true when the row has `onPress`. */
  chevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLines,
  icon,
  tone,
  leading,
  value,
  status,
  trailing,
  chevron,
  ...containerProps
}: ListRowProps): ReactNode {
  const content = { title, subtitle, subtitleLines, icon, tone, leading, value, status, trailing };
  // Screen readers read the row as one element, unless that would hide a button in `trailing`.
  const isAccessible = containerProps.onPress !== undefined || !trailing;
  return (
    <RowContainer accessible={isAccessible} {...containerProps}>
      <View style={styles.fill}>
        <RowContent {...content} />
      </View>
      {(chevron ?? containerProps.onPress) && <Chevron />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  labels: { flex: 1, gap: 2 },
  details: { maxWidth: "50%", alignItems: "flex-end", gap: spacing.xs },
  stackedDetails: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
