import type { Icon } from "iconsax-react-nativejs";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, radii, spacing, useCompactLayout, type Tone } from "../theme";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { Pressable } from "./Pressable";
import { RowGroup } from "./RowGroup";
import { Text } from "./Text";

interface TileProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  /** A few words, such as "3 unread". */
  status: string;
  badgeCount?: number;
  onPress: () => void;
}

/** A shortcut on a home screen, for use in a `TileRow`. In the compact layout it is a list row. */
export function Tile({ title, status, onPress, ...iconProps }: TileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const label = t("common.labelWithValue", { label: title, value: status });
  const icon = <IconTile {...iconProps} />;

  if (isCompact) {
    return (
      <ListRow
        aria-label={label}
        leading={icon}
        title={title}
        subtitle={status}
        onPress={onPress}
      />
    );
  }
  return (
    <Pressable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      {icon}
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </Text>
        <Text variant="caption">{status}</Text>
      </View>
    </Pressable>
  );
}

export function TileRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  if (useCompactLayout()) return <RowGroup>{children}</RowGroup>;
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 10 },
  tile: {
    flex: 1,
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.listItem,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  labels: { gap: 2 },
  title: { letterSpacing: -0.1 },
}));
