import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../theme";

/** The distance from the bottom edge of the window to the tab bar, a footer or a sheet's content. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The space that the end of a screen keeps clear of the home indicator and the tab bar. */
export function useBottomClearance(): number {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInTabs ? sizes.tabBar + spacing.md : 0);
}

/** The part of a footer's bottom clearance that the keyboard may cover: all but one gap. */
export function useKeyboardOverlap(): number {
  return useBottomClearance() - spacing.md;
}

export const screenStyles = StyleSheet.create({
  /** The centered content column with the screen's gutters. */
  column: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.gutter,
  },
});
