import { type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "../hooks/useIsOnline";
import { spacing, useTheme } from "../theme";
import { Backdrop } from "./Backdrop";
import { OfflineBanner } from "./OfflineBanner";
import { screenStyles, useBottomClearance, useKeyboardOverlap } from "./screenMetrics";
import type { ScrollEdges } from "./useScrollEdges";

export interface ScreenFrameProps extends PropsWithChildren {
  /** Pinned above the content: a `Header`, and any control that must stay visible. */
  header?: ReactNode;
  /** Pinned under the content and above the keyboard: the main action, or a composer. */
  footer?: ReactNode;
  /** Pass false on a screen that explains the offline state itself. */
  offlineBanner?: boolean;
}

interface EdgeProps {
  /** Draws a line under the header and above the footer where they cut off content. */
  edges?: ScrollEdges;
}

/** Marks the edge at which scrolled content is cut off. It takes up no space. */
function EdgeLine({ isVisible }: { isVisible: boolean | undefined }): ReactNode {
  const backgroundColor = useTheme().colors.scrollEdge;
  return <View style={[styles.edgeLine, isVisible && { backgroundColor }]} />;
}

/** The backdrop, the top safe area, the header and the offline banner. */
export function ScreenLayout({
  header,
  offlineBanner = true,
  edges,
  children,
}: Omit<ScreenFrameProps, "footer"> & EdgeProps): ReactNode {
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
        <EdgeLine isVisible={edges?.hasContentAbove} />
        {children}
      </View>
    </View>
  );
}

export function ScreenFooter({
  hasEdgeLine,
  children,
}: PropsWithChildren<{ hasEdgeLine: boolean | undefined }>): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <>
      <EdgeLine isVisible={hasEdgeLine} />
      <View style={[screenStyles.column, styles.footer, { paddingBottom }]}>{children}</View>
    </>
  );
}

/**
 * A screen whose body scrolls itself, such as a conversation, and shrinks for the keyboard.
 * For ordinary content use `Screen` or `ListScreen`.
 */
export function ScreenFrame({
  footer,
  children,
  ...layoutProps
}: ScreenFrameProps & EdgeProps): ReactNode {
  const keyboardOverlap = useKeyboardOverlap();
  return (
    <ScreenLayout {...layoutProps}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-keyboardOverlap}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <ScreenFooter hasEdgeLine={layoutProps.edges?.hasContentBelow}>{footer}</ScreenFooter>
        ) : null}
      </KeyboardAvoidingView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edgeLine: { height: 1, marginTop: -1 },
  header: { gap: spacing.md, paddingBottom: 14 },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
