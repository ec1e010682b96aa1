import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";

import { useReduceMotion } from "./useReduceMotion";

/** A native-driven value that eases to `value` when it changes, or jumps with reduced motion. */
export function useAnimatedTransition(value: number, durationMs: number): Animated.Value {
  const isMotionReduced = useReduceMotion();
  const [animatedValue] = useState(() => new Animated.Value(value));

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue: value,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, value, durationMs, isMotionReduced]);

  return animatedValue;
}
