import { useNavigation } from "@react-navigation/native";
import { useLocales } from "expo-localization";
import { Global } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Footnote, Header, MenuRow, OptionRow, RowGroup, Screen } from "../../components";
import { useLanguage, useLanguagePreference } from "../../i18n/LanguageProvider";
import { LANGUAGE_NAMES, LANGUAGES, selectDeviceLanguage } from "../../i18n/languages";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguagePreference();
  const deviceLanguage = selectDeviceLanguage(useLocales());

  return (
    <Screen header={<Header title={t("settings.language.title")} />}>
      <View role="radiogroup" aria-label={t("settings.language.title")}>
        <RowGroup>
          <OptionRow
            label={t("settings.language.system")}
            description={t("settings.language.systemHint", {
              language: LANGUAGE_NAMES[deviceLanguage],
            })}
            selected={preference === "system"}
            onPress={() => setPreference("system")}
          />
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              selected={preference === language}
              onPress={() => setPreference(language)}
            />
          ))}
        </RowGroup>
      </View>
      <Footnote text={t("settings.language.note")} />
    </Screen>
  );
}

export function LanguageSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();

  return (
    <MenuRow
      icon={Global}
      label={t("settings.language.title")}
      value={LANGUAGE_NAMES[language]}
      onPress={() => navigation.navigate("Language")}
    />
  );
}
