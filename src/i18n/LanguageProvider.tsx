import { getLocales, useLocales } from "expo-localization";
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { createPreferenceStore } from "../hooks/createPreferenceStore";
import { i18n } from ".";
import { isLanguage, type Language, selectDeviceLanguage } from "./languages";

/** The user's choice of a language or of the phone's, kept on the phone. */
export const useLanguagePreference = createPreferenceStore<Language>("daymark.language");

function applyLanguage(): void {
  const { preference } = useLanguagePreference.getState();
  const language = isLanguage(preference) ? preference : selectDeviceLanguage(getLocales());
  // With bundled resources this is synchronous, so the next render already has the language.
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

useLanguagePreference.subscribe(applyLanguage);

const LanguageContext = createContext<Language>("en");

/** Renders its children once the stored language preference has been applied. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { isRestored } = useLanguagePreference();
  const language = useTranslation().i18n.language as Language;

  // Android keeps the app running when the phone's language changes.
  const deviceLocales = useLocales();
  useEffect(applyLanguage, [deviceLocales]);

  return isRestored ? <LanguageContext value={language}>{children}</LanguageContext> : null;
}

/** The language that the app is shown in. */
export function useLanguage(): Language {
  return use(LanguageContext);
}
