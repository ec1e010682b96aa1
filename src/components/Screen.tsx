import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";

import { spacing, useTheme } from "../theme";
import { Reveal } from "./Reveal";
import { ScreenFooter, ScreenLayout, type ScreenFrameProps } from "./ScreenFrame";
import { useKeyboardOverlap } from "./screenMetrics";
import { useScreenScrollProps, type RefreshHandler } from "./useScreenScrollProps";
import { useScrollEdges } from "./useScrollEdges";

export interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: RefreshHandler;
  /** Pass false while a gesture inside the content, such as a signature, is in progress. */
  scrollEnabled?: boolean;
}

/** Leaves room under the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 56;

/** A scrolling screen that spaces its children evenly and keeps the focused field visible. */
export function Screen({
  footer,
  onRefresh,
  scrollEnabled,
  children,
  ...layoutProps
}: ScreenProps): ReactNode {
  const scrollProps = useScreenScrollProps(Boolean(footer), onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [edges, edgeProps] = useScrollEdges();
  const keyboardOverlap = useKeyboardOverlap();

  return (
    <ScreenLayout {...layoutProps} edges={edges}>
      <KeyboardAwareScrollView
        {...scrollProps}
        {...edgeProps}
        scrollEnabled={scrollEnabled}
        bottomOffset={CARET_CLEARANCE + (footer ? footerHeight - keyboardOverlap : 0)}
      >
        <Reveal style={styles.content}>{children}</Reveal>
      </KeyboardAwareScrollView>
      {footer ? (
        <StickyFooter hasContentBelow={edges.hasContentBelow} onHeightChange={setFooterHeight}>
          {footer}
        </StickyFooter>
      ) : null}
    </ScreenLayout>
  );
}

interface StickyFooterProps extends PropsWithChildren {
  hasContentBelow: boolean;
  onHeightChange: (height: number) => void;
}

/** Rises with the keyboard. It then lies over the content, and needs a background. */
function StickyFooter({ hasContentBelow, onHeightChange, children }: StickyFooterProps): ReactNode {
  const { colors } = useTheme();
  const isRaised = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <KeyboardStickyView
      offset={{ opened: useKeyboardOverlap() }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={isRaised && { backgroundColor: colors.background }}
    >
      <ScreenFooter hasEdgeLine={hasContentBelow || isRaised}>{children}</ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
