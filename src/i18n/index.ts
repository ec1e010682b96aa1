// Hermes has no Intl.PluralRules, which i18next needs for its _one and _other keys.
import "intl-pluralrules";

import i18n from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { es } from "./es";
import { ko } from "./ko";
import { getDeviceLanguage, type Language } from "./languages";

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
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
