import { useNavigation } from "@react-navigation/native";
import { Edit2, Moneys, UserAdd, type Icon } from "iconsax-react-nativejs";
import { useTranslation } from "react-i18next";

import { useContractSummary } from "../../contracts/queries";
import { useDocumentRulesStep } from "../../documents/rules/useDocumentRulesStep";
import { useColleagues } from "../../team/queries";

export interface SetupStep {
  icon: Icon;
  title: string;
  description: string;
  /** Undefined until the step's data has loaded. */
  isDone: boolean | undefined;
  onPress: () => void;
}

function useInviteStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colleagues = useColleagues();
  return {
    icon: UserAdd,
    title: t("team.checklist.invite.title"),
    description: t("team.checklist.invite.description"),
    isDone: colleagues && colleagues.length > 0,
    onPress: () => navigation.navigate("Tabs", { screen: "Workers" }),
  };
}

function useRatesStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colleagues = useColleagues();
  const memberWithoutRate = colleagues?.find((member) => member.hourlyRate === null);
  return {
    icon: Moneys,
    title: t("team.checklist.rates.title"),
    description: t("team.checklist.rates.description"),
    // One rate completes the step, so that a later hire does not bring the checklist back.
    isDone: colleagues?.some((member) => member.hourlyRate !== null),
    onPress: () =>
      memberWithoutRate
        ? navigation.navigate("RateForm", { membershipId: memberWithoutRate.id })
        : navigation.navigate("Tabs", { screen: "Workers" }),
  };
}

function useContractStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useContractSummary();
  return {
    icon: Edit2,
    title: t("team.checklist.contract.title"),
    description: t("team.checklist.contract.description"),
    isDone: summary && summary.awaitingCount + summary.signedCount > 0,
    onPress: () => navigation.navigate("Contracts"),
  };
}

export function useSetupSteps(): SetupStep[] {
  return [useInviteStep(), useRatesStep(), useDocumentRulesStep(), useContractStep()];
}
