// Hermes has no Intl.PluralRules, which i18next needs for its _one and _other keys.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18n from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };

/** Returns the first of the phone's preferred languages that has a translation. */
export function getDeviceLanguage(): string {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code !== null && code in resources) ?? "en";
}

export { i18n };

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
