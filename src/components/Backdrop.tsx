import { memo, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "../theme";

/** The page colour with its two glows, drawn in a 100 x 100 box stretched over the parent. */
export const Backdrop = memo(function Backdrop(): ReactNode {
  const { colors, glowOpacity } = useTheme();
  const id = useId();
  const glows = [
    { id: `${id}top`, cx: 84, cy: 5, r: 82, opacity: glowOpacity.top },
    { id: `${id}bottom`, cx: 18, cy: 84, r: 74, opacity: glowOpacity.bottom },
  ];
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {glows.map(({ opacity, ...geometry }) => (
            <RadialGradient key={geometry.id} gradientUnits="userSpaceOnUse" {...geometry}>
              <Stop offset={0} stopColor={colors.glow} stopOpacity={opacity} />
              <Stop offset={0.5} stopColor={colors.glow} stopOpacity={opacity * 0.42} />
              <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((glow) => (
          <Rect key={glow.id} width={100} height={100} fill={`url(#${glow.id})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
