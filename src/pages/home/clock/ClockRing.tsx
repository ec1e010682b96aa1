import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getTodayMinutes } from "../../../services/taps/clockState";
import type { Clock } from "../../../services/taps/useClock";
import { useLiveValue } from "../../../services/taps/useLiveValue";
import { useTheme } from "../../../theme";

export const RING_SIZE = 236;
const TICK_COUNT = 60;
const MAJOR_TICK_INTERVAL = 5;
const MINUTES_PER_TICK = (8 * 60) / TICK_COUNT;
const OUTER_RADIUS = 115;

/** SVG path segments, clockwise from the top. */
const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  const getPoint = (radius: number): string =>
    [Math.sin(angle), -Math.cos(angle)]
      .map((component) => (RING_SIZE / 2 + radius * component).toFixed(2))
      .join(" ");
  const tickLength = index % MAJOR_TICK_INTERVAL === 0 ? 11 : 7;
  return `M${getPoint(OUTER_RADIUS)}L${getPoint(OUTER_RADIUS - tickLength)}`;
});

/** Ticks around the clock button that fill over eight hours of today's work. */
export function ClockRing({ clock: { state, getNow } }: { clock: Clock }): ReactNode {
  const { colors } = useTheme();
  const filledCount = useLiveValue(() => {
    const count = Math.ceil(getTodayMinutes(state, getNow()) / MINUTES_PER_TICK);
    return Math.max(count, state.startedAt ? 1 : 0);
  });
  return (
    <Svg
      aria-hidden
      width={RING_SIZE}
      height={RING_SIZE}
      strokeWidth={3}
      strokeLinecap="round"
      style={StyleSheet.absoluteFill}
    >
      <Path d={TICK_PATHS.slice(filledCount).join("")} stroke={colors.divider} />
      <Path d={TICK_PATHS.slice(0, filledCount).join("")} stroke={colors.progress} />
    </Svg>
  );
}
