import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "../theme";

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  wrap?: boolean;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** A vertical layout with even gaps. */
export function Stack({
  gap = "md",
  align,
  justify,
  wrap,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap === "none" ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? "wrap" : undefined,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** A horizontal layout with even gaps and vertically centered children. */
export function Row({ align = "center", style, ...props }: StackProps): ReactNode {
  return <Stack align={align} style={[{ flexDirection: "row" }, style]} {...props} />;
}
