import { useNavigation } from "@react-navigation/native";
import { Personalcard } from "iconsax-react-nativejs";
import { useTranslation } from "react-i18next";

import type { SetupStep } from "../../home/admin/setupSteps";
import { useDocumentTypesQuery } from "../queries";

/** A step of a new admin's checklist. */
export function useDocumentRulesStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useDocumentTypesQuery();
  return {
    icon: Personalcard,
    title: t("documents.rules.checklist.title"),
    description: t("documents.rules.checklist.description"),
    isDone: data && data.length > 0,
    onPress: () => navigation.navigate("DocumentRules"),
  };
}
