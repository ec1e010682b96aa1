import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "../theme";
import { Pressable, type PressableProps } from "./Pressable";
import { Text, type TextColor, type TextProps } from "./Text";

interface TextLinkProps extends Omit<PressableProps, "children" | "onPress"> {
  label: string;
  onPress: () => void;
  color?: TextColor;
  align?: TextProps["align"];
}

/** A button that is only text, with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  color = "accent",
  align = "center",
  style,
  ...props
}: TextLinkProps): ReactNode {
  return (
    <Pressable feedback="opacity" onPress={() => onPress()} style={[styles.link, style]} {...props}>
      <Text
        variant="label"
        weight="bold"
        align={align}
        color={props.disabled ? "secondary" : color}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
