import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Text } from "../../components";
import { LanguageProvider, useLanguagePreference } from "../../i18n/LanguageProvider";
import { createMe, createUser, mockApi, renderScreen } from "../../testing";
import { LanguageScreen } from "./LanguageScreen";

jest.mock("expo-localization", () => {
  const getLocales = jest.fn(() => [{ languageCode: "en" }]);
  return { getLocales, useLocales: getLocales, getCalendars: () => [{}] };
});

function setDeviceLanguages(...languageCodes: string[]) {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

function SaveLabel() {
  return <Text variant="button">{useTranslation().t("common.save")}</Text>;
}

function renderLabel(label = <SaveLabel />) {
  render(label, { wrapper: LanguageProvider });
}

beforeEach(() => {
  setDeviceLanguages("en");
  useLanguagePreference.setState({ preference: "system" });
});

it("follows the first of the phone's languages that has a translation", () => {
  setDeviceLanguages("fr", "es", "en");

  renderLabel();

  expect(screen.getByText("Guardar")).toBeOnTheScreen();
});

it("follows a change of the phone's language while running", () => {
  renderLabel();

  setDeviceLanguages("es");
  screen.rerender(<SaveLabel />);

  expect(screen.getByText("Guardar")).toBeOnTheScreen();
});

it("renders nothing before the stored language", async () => {
  useLanguagePreference.setState({ isRestored: false });
  const stored = { state: { preference: "es" }, version: 1 };
  await AsyncStorage.setItem("daymark.language", JSON.stringify(stored));

  renderLabel();
  expect(screen.toJSON()).toBeNull();
  await act(async () => useLanguagePreference.persist.rehydrate());

  expect(screen.getByText("Guardar")).toBeOnTheScreen();
});

it("applies a chosen language and stores it on the account", async () => {
  const { user } = await renderScreen(<LanguageScreen />);
  const requests = mockApi("PATCH /me", createMe({ user: createUser({ language: "es" }) }));

  await user.press(screen.getByRole("radio", { name: "Español" }));

  expect(screen.getByRole("heading", { name: "Idioma" })).toBeOnTheScreen();
  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ language: "es" }]));
});

it("stores the phone's language on an account that has another", async () => {
  const requests = mockApi("PATCH /me", createMe());

  await renderScreen(<LanguageScreen />, {
    me: createMe({ user: createUser({ language: "ko" }) }),
  });

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ language: "en" }]));
});

describe("Korean text", () => {
  beforeEach(() => setDeviceLanguages("ko"));

  it("has the system font at the variant's weight", () => {
    renderLabel();

    expect(screen.root).toHaveStyle({ fontFamily: "System", fontWeight: "700" });
  });

  it("breaks lines only between words", () => {
    renderLabel(<Text>9시 출근</Text>);

    expect(screen.root.props).toMatchObject(
      Platform.select({
        ios: { children: "9시 출근", lineBreakStrategyIOS: "hangul-word" },
        android: { children: "9\u2060시 출\u2060근", accessibilityLabel: "9시 출근" },
      }),
    );
  });
});
