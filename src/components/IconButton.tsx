import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { radii, sizes, useTheme, type Theme, type ToneColors } from "../theme";
import { Badge } from "./Badge";
import { getButtonColors, type ButtonVariant } from "./Button";
import { Pressable, type PressableProps } from "./Pressable";
import { getTextColor, type TextColor } from "./Text";

type IconButtonVariant = ButtonVariant | "surface" | "plain";

export interface IconButtonProps extends Omit<PressableProps, "children" | "onPress"> {
  icon: Icon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Overrides the icon colour of `variant`. */
  color?: TextColor;
  badgeCount?: number;
  busy?: boolean;
}

function getIconButtonColors(theme: Theme, variant: IconButtonVariant): ToneColors {
  if (variant === "surface") return { text: theme.colors.text, tint: theme.colors.surface };
  if (variant === "plain") return { text: theme.colors.text, tint: "transparent" };
  return getButtonColors(theme, variant);
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = "surface",
  color,
  badgeCount,
  busy = false,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { text, tint } = getIconButtonColors(theme, variant);
  const iconColor = color ? getTextColor(theme, color) : text;
  return (
    <Pressable
      aria-label={badgeCount ? t("common.labelWithCount", { label, count: badgeCount }) : label}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback="opacity"
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: tint }, disabled && styles.disabled, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <ButtonIcon
          size={21}
          color={iconColor}
          variant={variant === "primary" ? "Bold" : "Linear"}
        />
      )}
      <Badge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.35 },
  badge: { position: "absolute", top: -4, right: -5 },
});
