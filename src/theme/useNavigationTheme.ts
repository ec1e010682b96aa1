import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { useMemo } from "react";

import { useTheme } from "./useTheme";

/** The current theme in React Navigation's format, for the navigation container. */
export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === "dark",
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.badge,
      },
    }),
    [scheme, colors],
  );
}
