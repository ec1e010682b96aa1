import { useNavigation } from "@react-navigation/native";
import { Moneys, UserAdd, type Icon } from "iconsax-react-nativejs";
import { useTranslation } from "react-i18next";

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
  return {
    icon: Moneys,
    title: t("team.checklist.rates.title"),
    description: t("team.checklist.rates.description"),
    isDone: useColleagues()?.some((member) => member.hourlyRate !== null),
    onPress: () => navigation.navigate("Tabs", { screen: "Workers" }),
  };
}

export function useSetupSteps(): SetupStep[] {
  return [useInviteStep(), useRatesStep()];
}
