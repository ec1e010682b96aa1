import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { COMPACT_MAX_FONT_SCALE, createStyles, radii } from "../theme";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A count of items that need attention. Renders nothing for 0. */
export function Badge({ count, style }: BadgeProps): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="micro"
        weight="bold"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.badge,
  },
  count: { color: colors.onBadge },
}));
