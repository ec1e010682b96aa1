import { InfoCircle, TickCircle, Warning2, type Icon } from "iconsax-react-nativejs";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from "react-native-toast-message";

import { getErrorMessage } from "../api/errors";
import { createStyles, radii, spacing, type Tone } from "../theme";
import { playHaptic } from "./haptics";
import { RowContent } from "./ListRow";
import { Pressable } from "./Pressable";
import { screenStyles } from "./screenMetrics";

export interface ToastOptions {
  title: string;
  message?: string;
  /** `success` and `error` also play their haptic. */
  type?: "success" | "error" | "info";
  icon?: Icon;
  onPress?: () => void;
}

const TOAST_TYPES = {
  success: { tone: "success", icon: TickCircle, durationMs: 3000 },
  error: { tone: "danger", icon: Warning2, durationMs: 6000 },
  info: { tone: "accent", icon: InfoCircle, durationMs: 4500 },
} as const;

interface ToastCardProps {
  tone: Tone;
  icon: Icon;
  onPress: ToastOptions["onPress"];
}

let activeToast: ToastShowParams | null = null;

/** Shows a short notice at the top of the window, and announces it to screen readers. */
export function showToast({ title, message, type = "success", icon, onPress }: ToastOptions): void {
  const defaults = TOAST_TYPES[type];
  if (type !== "info") playHaptic(type);
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  activeToast = {
    type: "card",
    text1: title,
    text2: message,
    visibilityTime: defaults.durationMs,
    props: { tone: defaults.tone, icon: icon ?? defaults.icon, onPress } satisfies ToastCardProps,
    onHide: () => {
      activeToast = null;
    },
  };
  Toast.show(activeToast);
}

export function showErrorToast(error: unknown): void {
  showToast({ type: "error", title: getErrorMessage(error) });
}

function ToastCard({
  text1 = "",
  text2,
  props: { onPress, ...iconProps },
  isVisible,
}: ToastConfigParams<ToastCardProps>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;

  const content = <RowContent title={text1} subtitle={text2} subtitleLines={3} {...iconProps} />;
  if (!onPress) {
    // The toast lies over the header, whose buttons must stay usable.
    return (
      <View style={[screenStyles.column, styles.passive]}>
        <View style={styles.card}>{content}</View>
      </View>
    );
  }
  return (
    <View style={screenStyles.column}>
      <Pressable
        onPress={() => {
          Toast.hide();
          onPress();
        }}
        style={styles.card}
      >
        {content}
      </Pressable>
    </View>
  );
}

const toastConfig: ToastConfig = { card: (params) => <ToastCard {...params} /> };

/** Renders the toasts of `showToast`. Mount it after the navigator. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} type="card" topOffset={top + spacing.xs} />;
}

/**
 * A modal is its own native window and covers the root host, so it needs its own. A toast that it
 * is showing when it closes moves to the host under it.
 */
export function ModalToastHost(): ReactNode {
  useEffect(() => {
    const earlierToast = activeToast;
    return () => {
      if (activeToast && activeToast !== earlierToast) Toast.show(activeToast);
    };
  }, []);
  return <ToastHost />;
}

const useStyles = createStyles(({ colors }) => ({
  passive: { pointerEvents: "none" },
  card: {
    // Wider than the content, to cover the badge of a header button.
    marginHorizontal: -spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
