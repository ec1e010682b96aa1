import { useState, type ReactNode } from "react";
import {
  Animated,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useReduceMotion } from "../theme";

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESSED_SCALE = 0.97;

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
  const [scale] = useState(() => new Animated.Value(1));
  const [isDimmed, setIsDimmed] = useState(false);
  const isScaled = !useReduceMotion() && feedback === "scale";

  function showFeedback(isPressed: boolean): void {
    // Once the native driver has set a view's opacity, iOS ignores the opacity of a disabled style.
    if (!isScaled) return setIsDimmed(isPressed);
    const toValue = isPressed ? PRESSED_SCALE : 1;
    Animated.spring(scale, { toValue, speed: 50, bounciness: 0, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={(event) => {
        showFeedback(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        showFeedback(false);
        onPressOut?.(event);
      }}
      style={[isScaled && { transform: [{ scale }] }, isDimmed && styles.dimmed, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
