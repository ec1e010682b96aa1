import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen } from "../../components";

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<Header title={t("navigation.Messages")} />} />;
}
