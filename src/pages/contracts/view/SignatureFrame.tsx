import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components";
import { COMPACT_MAX_FONT_SCALE, radii, spacing, useTheme } from "../../../theme";
import { PAPER } from "./paper";

interface SignatureFrameProps extends PropsWithChildren {
  /** Shown under the baseline. */
  hint?: string;
  isInvalid: boolean;
  isDisabled: boolean;
}

/** The dashed frame and the baseline behind the transparent signature pad. */
export function SignatureFrame({
  hint,
  isInvalid,
  isDisabled,
  children,
}: SignatureFrameProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        isInvalid && { borderColor: tones.danger.text },
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.guide}>
        <Text
          variant="caption"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 168,
    overflow: "hidden",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: PAPER.border,
    borderRadius: radii.control,
    backgroundColor: PAPER.background,
  },
  disabled: { pointerEvents: "none" },
  guide: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    bottom: 0,
    height: 36,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: PAPER.baseline,
    pointerEvents: "none",
  },
  hint: { color: PAPER.hint },
});
