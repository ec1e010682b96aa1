import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { Animated, Easing, type StyleProp, type ViewStyle } from "react-native";

import { useReduceMotion } from "../theme";

const RISE_DISTANCE = 18;
const DURATION_MS = 260;
const STAGGER_MS = 45;
const MAX_STAGGERED_INDEX = 6;

interface RevealProps extends PropsWithChildren {
  /** The position among sibling `Reveal`s. Each starts a little after the previous one. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and raises its children on first mount. They accept presses throughout. */
export function Reveal({ index = 0, style, children }: RevealProps): ReactNode {
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const [delay] = useState(Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS);

  useEffect(() => {
    if (isMotionReduced) return progress.setValue(1);
    const animation = Animated.timing(progress, {
      toValue: 1,
      delay,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, delay, isMotionReduced]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [RISE_DISTANCE, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
