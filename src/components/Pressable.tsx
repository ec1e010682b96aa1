import { useState, type ReactNode } from "react";
import {
  Animated,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useReduceMotion } from "../theme";

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.6;

export interface PressableProps extends Omit<NativePressableProps, "style" | "children"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** `opacity` suits elements without a background. It is always used with reduced motion. */
  feedback?: "scale" | "opacity";
}

/** The base of every control: a button role and visible feedback while pressed. */
export function Pressable({
  feedback = "scale",
  style,
  onPressIn,
  onPressOut,
  ...props
}: PressableProps): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  const isScaled = !useReduceMotion() && feedback === "scale";

  function animateTo(toValue: number): void {
    Animated.spring(progress, { toValue, speed: 50, bounciness: 0, useNativeDriver: true }).start();
  }

  const pressedValue = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, isScaled ? PRESSED_SCALE : PRESSED_OPACITY],
  });

  return (
    <AnimatedPressable
      role="button"
      onPressIn={(event) => {
        animateTo(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        animateTo(0);
        onPressOut?.(event);
      }}
      style={[
        !props.disabled &&
          (isScaled ? { transform: [{ scale: pressedValue }] } : { opacity: pressedValue }),
        style,
      ]}
      {...props}
    />
  );
}
