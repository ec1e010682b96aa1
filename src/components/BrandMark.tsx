import { useId, type ReactNode } from "react";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { brandColors } from "../theme";

/** A sunrise arc over the horizon with a check inside. assets/mark.svg has the same path. */
const MARK_PATH = "M26 58a24 24 0 0 1 48 0M24 69h52M41 52.5l6.5 6.5L60 46.5";

export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0.25" y1="0" x2="0.75" y2="1">
          <Stop offset={0} stopColor={brandColors.gradientStart} />
          <Stop offset={1} stopColor={brandColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={29} fill={`url(#${gradientId})`} />
      <Path
        d={MARK_PATH}
        fill="none"
        stroke={brandColors.mark}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
