import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, useTheme, type Tone } from "../theme";
import { Text } from "./Text";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  /** Marks a live state, such as "Working". */
  dot?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A status label. For one that can be pressed, use `Chip`. */
export function Pill({
  label,
  tone = "neutral",
  icon: PillIcon,
  dot,
  style,
}: PillProps): ReactNode {
  const { text, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {dot && <View style={[styles.dot, { backgroundColor: text }]} />}
      {PillIcon && <PillIcon size={14} color={text} />}
      <Text variant="caption" weight="bold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.control,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
