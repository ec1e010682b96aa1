import { Platform, type TextProps, type TextStyle } from "react-native";

import { fonts } from "../theme";

const WEIGHT_BY_FAMILY: Record<string, TextStyle["fontWeight"]> = {
  [fonts.regular]: "400",
  [fonts.medium]: "500",
  [fonts.semibold]: "600",
  [fonts.bold]: "700",
  [fonts.extrabold]: "800",
};

/**
 * The system font at the weight of an Inter family. Inter has no Hangul, and a fallback font cannot
 * be relied on to take its weight from the name of a family.
 */
export function getSystemFontStyle(interFamily: string): TextStyle {
  return { fontFamily: "System", fontWeight: WEIGHT_BY_FAMILY[interFamily] };
}

const WORD_JOINER = "\u2060";
const SYLLABLE_BOUNDARY = /([가-힣](?=\S)|\S(?=[가-힣]))/g;

/** Props that break the lines of `children` between words, instead of after any Hangul syllable. */
export function getWordWrapProps({ children, accessibilityLabel }: TextProps): TextProps {
  if (Platform.OS !== "android") return { lineBreakStrategyIOS: "hangul-word" };
  if (typeof children !== "string") return {};
  // React Native exposes no such strategy on Android. A screen reader gets the unchanged text.
  return {
    accessibilityLabel: accessibilityLabel ?? children,
    children: children.replace(SYLLABLE_BOUNDARY, `$1${WORD_JOINER}`),
  };
}
