import { Timer1 } from "iconsax-react-nativejs";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { playHaptic, showToast } from "../../../components";
import { DoubleTapError } from "../../../services/taps/enqueueTap";
import type { Clock } from "../../../services/taps/useClock";
import { formatTime } from "../../../utils";

/** Returns the press handler of a clock button. It resolves with whether the tap was stored. */
export function useTapHandler({ submitTap }: Clock): () => Promise<boolean> {
  const { t } = useTranslation();

  function showFailure(error: unknown): void {
    if (error instanceof DoubleTapError) {
      playHaptic("warning");
      showToast({
        type: "info",
        icon: Timer1,
        title: t(`home.doubleTap.${error.nextType}.title`),
        message: t(`home.doubleTap.${error.nextType}.message`, { count: error.cooldownSeconds }),
      });
    } else {
      showToast({
        type: "error",
        title: t("home.storageFailed.title"),
        message: t("home.storageFailed.message"),
      });
    }
  }

  return async () => {
    try {
      const { type, time } = await submitTap();
      playHaptic("success");
      AccessibilityInfo.announceForAccessibility(
        t(`home.tapSaved.${type}`, { time: formatTime(time.timestamp) }),
      );
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
