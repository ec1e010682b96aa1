import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

/** A bare check, which Iconsax has only inside other shapes. */
export function CheckMark({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d="M5.5 12.5l4.5 4.5 8.5-9.5"
        stroke={color}
        strokeWidth={2.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
