import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, radii, spacing } from "../theme";
import { Stack, type StackProps } from "./Stack";

interface CardProps extends StackProps {
  /** `inset` is a tinted panel inside another card. */
  variant?: "surface" | "inset";
}

export function Card({ variant = "surface", style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <Stack style={[styles[variant], style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  surface: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  inset: { padding: spacing.md, borderRadius: 14, backgroundColor: colors.input },
  divider: { height: 1, backgroundColor: colors.divider },
}));
