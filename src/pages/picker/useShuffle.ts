import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { FoodOptionResponse } from "../../api/generated/types.gen";
import { playHaptic } from "../../components";
import { useReduceMotion } from "../../theme";
import { pickRandomOption } from "./pickRandomOption";

const FRAME_COUNT = 8;
const FRAME_DURATION_MS = 75;

export interface Shuffle {
  /** The option of the current animation frame, and then the result. */
  visibleOption: FoodOptionResponse | undefined;
  isShuffling: boolean;
  pick: () => void;
}

export function useShuffle(options: readonly FoodOptionResponse[]): Shuffle {
  const { t } = useTranslation();
  const isMotionReduced = useReduceMotion();
  const [draw, setDraw] = useState<{ optionId?: string; remainingFrames: number }>({
    remainingFrames: 0,
  });
  const result = options.find(({ id }) => id === draw.optionId);
  const isShuffling = draw.remainingFrames > 0;

  useEffect(() => {
    if (draw.remainingFrames === 0) return;
    const showNextFrame = (): void =>
      setDraw({ ...draw, remainingFrames: draw.remainingFrames - 1 });
    const timer = setTimeout(showNextFrame, FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [draw]);

  const label = isShuffling ? undefined : result?.label;
  useEffect(() => {
    if (label === undefined) return;
    playHaptic("success");
    AccessibilityInfo.announceForAccessibility(t("picker.resultAnnouncement", { label }));
  }, [label, t]);

  return {
    visibleOption: isShuffling ? options[draw.remainingFrames % options.length] : result,
    isShuffling,
    pick: () =>
      setDraw({
        optionId: pickRandomOption(options, result)?.id,
        remainingFrames: isMotionReduced || options.length < 2 ? 0 : FRAME_COUNT,
      }),
  };
}
