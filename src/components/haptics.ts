import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export type HapticType = "success" | "warning" | "error" | "selection";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** Plays haptic feedback. A phone that cannot vibrate must not fail the action, so errors are dropped. */
export function playHaptic(type: HapticType): void {
  const playback =
    type === "selection" ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[type]);
  playback.catch(() => undefined);
}
