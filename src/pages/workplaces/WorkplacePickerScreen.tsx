import { useNavigation } from "@react-navigation/native";
import { User } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, IconButton, Screen } from "../../components";
import { useAccount } from "../../services/session/AccountProvider";
import { getGreetingName } from "../../utils";
import { DeletionBanner } from "../privacy/DeletionNotice";
import { WorkplaceList } from "./WorkplaceList";

export function WorkplacePickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, memberships } = useAccount();

  const header = (
    <Header
      title={t("workplaces.picker.greeting", { name: getGreetingName(user.displayName) })}
      status={t(`workplaces.picker.${memberships.length > 0 ? "status" : "emptyStatus"}`)}
      trailing={
        <IconButton
          icon={User}
          label={t("navigation.Settings")}
          onPress={() => navigation.navigate("AccountSettings")}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <DeletionBanner />
      <WorkplaceList />
    </Screen>
  );
}
