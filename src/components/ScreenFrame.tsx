import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "../hooks/useIsOnline";
import { sizes, spacing } from "../theme";
import { Backdrop } from "./Backdrop";
import { OfflineBanner } from "./OfflineBanner";

export interface ScreenFrameProps extends PropsWithChildren {
  /** Pinned above the content: a `Header`, and any control that must stay visible. */
  header?: ReactNode;
  /** Pinned under the content and above the keyboard: the main action, or a composer. */
  footer?: ReactNode;
  /** Pass false on a screen that explains the offline state itself. */
  offlineBanner?: boolean;
}

/** The distance from the bottom edge of the window to the tab bar, a footer or a sheet's content. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The space that the end of a screen keeps clear of the home indicator and the tab bar. */
export function useBottomClearance(): number {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInTabs ? sizes.tabBar + spacing.md : 0);
}

/** The backdrop, the top safe area, the header and the offline banner. */
export function ScreenLayout({
  header,
  offlineBanner = true,
  children,
}: Omit<ScreenFrameProps, "footer">): ReactNode {
  const insets = useSafeAreaInsets();
  const isOfflineBannerVisible = !useIsOnline() && offlineBanner;
  return (
    <View style={styles.fill}>
      <Backdrop />
      <View style={[styles.fill, { paddingTop: Math.max(insets.top, spacing.md) + spacing.sm }]}>
        {header || isOfflineBannerVisible ? (
          <View style={[screenStyles.column, styles.header]}>
            {header}
            {isOfflineBannerVisible && <OfflineBanner />}
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomClearance();
  return <View style={[screenStyles.column, styles.footer, { paddingBottom }]}>{children}</View>;
}

/**
 * A screen whose body scrolls itself, such as a conversation, and shrinks for the keyboard.
 * For ordinary content use `Screen` or `ListScreen`.
 */
export function ScreenFrame({ footer, children, ...layoutProps }: ScreenFrameProps): ReactNode {
  const coveredHeight = useBottomClearance() - spacing.md;
  return (
    <ScreenLayout {...layoutProps}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-coveredHeight}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </ScreenLayout>
  );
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: 14 },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
