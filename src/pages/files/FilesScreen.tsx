import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Header, SegmentedControl } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { ContractList } from "../contracts/ContractList";
import { useUnsignedContractCount } from "../contracts/useUnsignedContractCount";
import { DocumentList } from "../documents/DocumentList";
import { useDocumentActionCount } from "../documents/useDocumentActionCount";
import { useWorkplaceLabel } from "../workplaces/useWorkplaceLabel";

type Section = "documents" | "contracts";

/** The user's own documents and contracts: a tab for workers, and a stack screen for admins. */
export function FilesScreen({
  route,
}: StaticScreenProps<{ section?: Section } | undefined>): ReactNode {
  const section = route.params?.section ?? "documents";
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, active, workplace } = useMembership();
  const workplaceLabel = useWorkplaceLabel();
  const documentCount = useDocumentActionCount();
  const contractCount = useUnsignedContractCount();

  function getStatus(): string {
    if (!active || documentCount === undefined) return workplace.name;
    const count = documentCount + contractCount;
    const status = count > 0 ? t("files.status.action", { count }) : t("files.status.none");
    return workplaceLabel ? `${workplaceLabel} · ${status}` : status;
  }

  const header = (
    <>
      <Header title={t("navigation.Files")} status={getStatus()} />
      {!active && (
        <Banner tone="info" message={t("files.formerMember", { workplace: workplace.name })} />
      )}
      <SegmentedControl<Section>
        options={[
          { value: "documents", label: t("files.sections.documents"), badgeCount: documentCount },
          { value: "contracts", label: t("files.sections.contracts"), badgeCount: contractCount },
        ]}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </>
  );

  return section === "documents" ? (
    <DocumentList header={header} membershipId={id} />
  ) : (
    <ContractList header={header} />
  );
}
