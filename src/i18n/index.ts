// Hermes has no Intl.PluralRules, which i18next needs for its _one and _other keys.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18n from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { es } from "./es";
import { ko } from "./ko";
import { type Language, selectDeviceLanguage } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, { translation: object }> = {
  en: { translation: en },
  ko: { translation: ko },
  es: { translation: es },
};

export { i18n };

void i18n.use(initReactI18next).init({
  resources,
  lng: selectDeviceLanguage(getLocales()),
  fallbackLng: "en",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
