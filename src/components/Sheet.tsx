import { memo, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import {
  Animated,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, radii, sizes, spacing, useReduceMotion } from "../theme";
import { CloseButton } from "./CloseButton";
import { useBottomInset } from "./screenMetrics";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";
import { ModalToastHost } from "./Toast";
import { useModalLifecycle } from "./useModalLifecycle";

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called by the close button, a press outside the sheet, and Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the children, for a virtualized list. */
  fullHeight?: boolean;
  /** Called on iOS once the sheet is gone, when another modal can be presented. */
  onDismiss?: () => void;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ visible, onDismiss, ...panelProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  useModalLifecycle(visible, panelProps.onClose);
  return (
    <Modal
      aria-label={panelProps.title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReduceMotion() ? "none" : "fade"}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - bottomInset}
        style={[
          styles.container,
          !visible && styles.closing,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={panelProps.onClose} style={styles.scrim} />
        <RetainedSheetPanel visible={visible} {...panelProps} />
      </KeyboardAvoidingView>
      {visible && <ModalToastHost />}
    </Modal>
  );
}

function SheetPanel({
  title,
  message,
  footer,
  fullHeight,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : height / 2));

  useEffect(() => {
    const animation = Animated.spring(translateY, {
      toValue: 0,
      stiffness: 320,
      damping: 32,
      overshootClamping: true,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  const content = (
    <>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </>
  );

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        fullHeight && styles.fill,
        { paddingBottom, transform: [{ translateY }] },
      ]}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {title}
        </Text>
        <CloseButton variant="neutral" onPress={onClose} />
      </Row>
      {fullHeight ? (
        <View style={[styles.content, styles.fill]}>{content}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {content}
        </ScrollView>
      )}
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </Animated.View>
  );
}

/** Keeps the last content during the fade-out, when the caller has already cleared its state. */
const RetainedSheetPanel = memo(SheetPanel, (_previousProps, { visible }) => !visible);

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  container: { flex: 1, justifyContent: "flex-end" },
  closing: { pointerEvents: "none" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
}));
