import { useEffect, useState, type ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";

import { radii, useReduceMotion, useTheme, type ToneColors } from "../theme";
import { CheckMark } from "./CheckMark";

interface SuccessCheckProps {
  size?: number;
  /** The colours of the check and of its circle. Defaults to the `success` tone. */
  colors?: ToneColors;
}

/** A check that springs in when it mounts. It is decorative: put the outcome in text beside it. */
export function SuccessCheck({ size = 72, colors }: SuccessCheckProps): ReactNode {
  const { tones } = useTheme();
  const { text, tint } = colors ?? tones.success;
  const isMotionReduced = useReduceMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0.3));

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, bounciness: 12, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint, transform: [{ scale }] },
      ]}
    >
      <CheckMark size={size * 0.55} color={text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    pointerEvents: "none",
  },
});
