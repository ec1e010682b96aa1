import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen } from "../../components";
import { useAccount } from "../../services/session/AccountProvider";
import { WorkplaceList } from "./WorkplaceList";

export function WorkplacesScreen(): ReactNode {
  const { t } = useTranslation();
  const status = t("workplaces.list.status", { count: useAccount().memberships.length });

  return (
    <Screen header={<Header title={t("workplaces.list.title")} status={status} />}>
      <WorkplaceList />
    </Screen>
  );
}
