import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { spacing } from "../theme";
import { Reveal } from "./Reveal";
import {
  ScreenFooter,
  ScreenLayout,
  useBottomClearance,
  type ScreenFrameProps,
} from "./ScreenFrame";
import { useScreenScrollProps, type RefreshHandler } from "./useScreenScrollProps";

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
  // The keyboard covers the footer's bottom clearance, except for one gap.
  const coveredHeight = useBottomClearance() - spacing.md;

  return (
    <ScreenLayout {...layoutProps}>
      <KeyboardAwareScrollView
        {...scrollProps}
        scrollEnabled={scrollEnabled}
        bottomOffset={CARET_CLEARANCE + (footer ? footerHeight - coveredHeight : 0)}
      >
        <Reveal style={styles.content}>{children}</Reveal>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: coveredHeight }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
