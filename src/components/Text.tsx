import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useLanguage } from "../i18n/LanguageProvider";
import {
  fonts,
  typography,
  useTheme,
  type FontWeight,
  type TextVariant,
  type Theme,
  type Tone,
} from "../theme";
import { getSystemFontStyle, getWordWrapProps } from "./koreanText";

export type TextColor = "default" | "secondary" | "onPrimary" | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the `meta` and `caption` variants. */
  color?: TextColor;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
  /** Equal-width digits, for times and money. Always on in the `figure` variant. */
  tabular?: boolean;
}

const MAX_FONT_SCALE = 2;
const LARGE_TEXT_MAX_FONT_SCALE = 1.4;
const LARGE_TEXT_MIN_SIZE = 26;

export function getTextColor({ colors, tones }: Theme, color: TextColor): string {
  if (color === "default") return colors.text;
  if (color === "secondary") return colors.textSecondary;
  if (color === "onPrimary") return colors.onPrimary;
  return tones[color].text;
}

export function Text({
  variant = "body",
  color = variant === "meta" || variant === "caption" ? "secondary" : "default",
  tabular = variant === "figure",
  weight,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const isKorean = useLanguage() === "ko";
  const fontFamily = weight ? fonts[weight] : typography[variant].fontFamily;
  const isLarge = typography[variant].fontSize >= LARGE_TEXT_MIN_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: getTextColor(theme, color) },
        isKorean ? getSystemFontStyle(fontFamily) : { fontFamily },
        align && { textAlign: align },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
      {...(isKorean && getWordWrapProps(props))}
    />
  );
}
