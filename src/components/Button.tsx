import type { Icon } from "iconsax-react-nativejs";
import { Children, type PropsWithChildren, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, sizes, spacing, useTheme, type Theme, type ToneColors } from "../theme";
import { Pressable, type PressableProps } from "./Pressable";
import { Row } from "./Stack";
import { Text } from "./Text";

export type ButtonVariant = "primary" | "tinted" | "neutral" | "danger";

export interface ButtonProps extends Omit<PressableProps, "children" | "onPress"> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  /** Shows a spinner and ignores presses. The button keeps its size and accessible name. */
  busy?: boolean;
  /** 44 high in place of 52, for a button inside a row. */
  compact?: boolean;
}

export function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant): ToneColors {
  if (variant === "primary") return { text: colors.onPrimary, tint: colors.primary };
  return tones[variant === "tinted" ? "accent" : variant];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: ButtonIcon,
  busy = false,
  compact = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { text, tint } = getButtonColors(useTheme(), variant);
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: tint },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Row gap="sm" justify="center" style={busy && styles.hidden}>
        {ButtonIcon && <ButtonIcon size={20} color={text} />}
        <Text
          variant={compact ? "rowTitle" : "button"}
          weight="bold"
          align="center"
          style={[styles.label, { color: text }]}
        >
          {label}
        </Text>
      </Row>
      {busy && <ActivityIndicator aria-hidden color={text} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const MIN_CELL_WIDTH = 112;

/** Buttons of equal width side by side. They stack with large text. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CELL_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <Row wrap align="stretch">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
  disabled: { opacity: 0.45 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
