import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "../../components";
import { DocumentList } from "./DocumentList";
import { useRequirementsQuery } from "./queries";

export function MemberDocumentsScreen({
  route,
}: StaticScreenProps<{ membershipId: string }>): ReactNode {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const { data } = useRequirementsQuery(membershipId);
  return (
    <DocumentList
      membershipId={membershipId}
      header={<Header title={t("documents.title")} status={data?.displayName} />}
    />
  );
}
