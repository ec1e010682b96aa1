import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { Appearance, useColorScheme } from "react-native";

import { useAppearance } from "./appearance";
import { themes } from "./colors";
import { fontAssets } from "./typography";
import { ThemeContext } from "./useTheme";

/** Renders its children once the fonts and the stored appearance preference have loaded. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { preference, isRestored } = useAppearance();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themes[preference === "system" ? systemScheme : preference];

  useEffect(() => {
    // Themes the keyboard and the native pickers. react-native-web lacks this method.
    Appearance.setColorScheme?.(preference === "system" ? "unspecified" : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  // After a font error the system font is used, so that the worker can still clock in.
  if (!isRestored || (!areFontsLoaded && !fontError)) return null;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
