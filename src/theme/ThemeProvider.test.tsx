import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { Appearance, Text } from "react-native";

import { ThemeProvider, useAppearance, useTheme } from ".";

function SchemeName() {
  return <Text>{useTheme().scheme}</Text>;
}

async function renderTheme() {
  render(<SchemeName />, { wrapper: ThemeProvider });
  await screen.findByText(/light|dark/);
}

beforeEach(() => useAppearance.setState({ preference: "system" }));

it("applies the chosen scheme to the app and to native controls", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderTheme();

  await act(async () => useAppearance.getState().setPreference("dark"));

  expect(screen.getByText("dark")).toBeOnTheScreen();
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("restores the stored preference", async () => {
  const stored = { state: { preference: "dark" }, version: 1 };
  await AsyncStorage.setItem("daymark.appearance", JSON.stringify(stored));
  await useAppearance.persist.rehydrate();

  await renderTheme();

  expect(screen.getByText("dark")).toBeOnTheScreen();
});

it("starts with the system scheme when the stored preference is corrupt", async () => {
  useAppearance.setState({ isRestored: false });
  await AsyncStorage.setItem("daymark.appearance", "{");
  await useAppearance.persist.rehydrate();

  await renderTheme();

  expect(screen.getByText("light")).toBeOnTheScreen();
});
