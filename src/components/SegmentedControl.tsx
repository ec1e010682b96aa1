import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, radii, sizes, spacing } from "../theme";
import { Badge } from "./Badge";
import { playHaptic } from "./haptics";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `input` is for a control inside a card or a sheet. */
  variant?: "surface" | "input";
}

export function SegmentedControl<Value extends string>({
  options,
  value: selectedValue,
  onChange,
  variant = "surface",
}: SegmentedControlProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A one-word label cannot wrap, so a narrower segment allows less scaling.
  const maxFontScale = options.length > 3 ? 1.2 : 1.4;
  return (
    <View role="tablist" style={[styles.track, styles[variant]]}>
      {options.map(({ value, label, badgeCount: count }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            aria-label={count ? t("common.labelWithCount", { label, count }) : label}
            feedback="opacity"
            onPress={() => {
              if (isSelected) return;
              playHaptic("selection");
              onChange(value);
            }}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles[`${variant}Selected`]]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? "accent" : "secondary"}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.label}
              >
                {label}
              </Text>
              <Badge count={count} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, scheme }) => ({
  track: { flexDirection: "row", paddingHorizontal: spacing.xs, borderRadius: radii.control },
  surface: { backgroundColor: colors.surface },
  input: { backgroundColor: colors.input },
  segment: { flex: 1, minHeight: sizes.touchTarget + 2, paddingVertical: spacing.xs },
  content: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
  surfaceSelected: { backgroundColor: tones.accent.tint },
  inputSelected: { backgroundColor: scheme === "light" ? colors.surface : tones.accent.tint },
  label: { flexShrink: 1 },
}));
