import type { Locale } from "expo-localization";

import type { Language } from "../api/generated/types.gen";

export type { Language };

/** Each language's name in that language, so that a reader finds it whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ko: "한국어",
  es: "Español",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first of the phone's preferred languages that has a translation. */
export function selectDeviceLanguage(deviceLocales: Locale[]): Language {
  return deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? "en";
}
