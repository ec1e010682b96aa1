import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useTheme } from "../theme";
import { Chevron, RowContainer, type RowContainerProps } from "./RowContainer";
import { Text } from "./Text";

export interface MenuLabelProps {
  label: string;
  description?: string;
  icon?: Icon;
}

export interface MenuRowProps
  extends MenuLabelProps, Omit<RowContainerProps, "children" | "style"> {
  /** The current setting, such as "System". */
  value?: string;
  destructive?: boolean;
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode;
}

/** A settings-style row: an outline icon, a label, the current value and a chevron. */
export function MenuRow({
  label,
  description,
  icon: RowIcon,
  value,
  destructive = false,
  trailing,
  ...containerProps
}: MenuRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const defaultTrailing = containerProps.onPress && !destructive ? <Chevron /> : null;
  return (
    <RowContainer style={styles.row} {...containerProps}>
      {RowIcon && <RowIcon size={22} color={destructive ? tones.danger.text : colors.text} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="menu" color={destructive ? "danger" : "default"}>
            {label}
          </Text>
          {description ? <Text variant="meta">{description}</Text> : null}
        </View>
        {value ? (
          <Text variant="meta" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? defaultTrailing : trailing}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  labels: { maxWidth: "100%", gap: 2 },
  value: { maxWidth: "100%" },
});
