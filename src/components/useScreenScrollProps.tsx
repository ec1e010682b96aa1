import { useState } from "react";
import { RefreshControl, StyleSheet, type ScrollViewProps } from "react-native";

import { spacing, useTheme } from "../theme";
import { screenStyles, useBottomClearance } from "./screenMetrics";

export type RefreshHandler = () => Promise<unknown>;

/** The scroll view props that `Screen` and `ListScreen` share. */
export function useScreenScrollProps(
  hasFooter: boolean,
  onRefresh: RefreshHandler | undefined,
): ScrollViewProps {
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: "interactive",
    // Lets a hardware keyboard scroll content that has no focusable element.
    tabIndex: 0,
    contentContainerStyle: [
      screenStyles.column,
      styles.content,
      { paddingBottom: spacing.xs + (hasFooter ? 0 : bottomClearance) },
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshContent()}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
