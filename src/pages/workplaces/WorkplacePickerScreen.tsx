import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen } from "../../components";

export function WorkplacePickerScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<Header title={t("common.appName")} />} />;
}
