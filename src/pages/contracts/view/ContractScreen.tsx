import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ContractResponse } from "../../../api/generated/types.gen";
import { Header, Pill, Row, Screen } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { useCompactLayout } from "../../../theme";
import { formatDate } from "../../../utils";
import { ContractPlaceholder } from "../ContractPlaceholder";
import { useContractQuery } from "../queries";
import { canSign, describeStatus } from "../status";
import { useContractMembers } from "../useContractMembers";
import { DraftActions } from "./DraftActions";
import { History } from "./History";
import { Proposals } from "./Proposals";
import { SentActions } from "./SentActions";
import { SignatureForm } from "./SignatureForm";
import { SignedSignature } from "./SignedSignature";
import { SpecialTerms } from "./SpecialTerms";
import { StatusNotice } from "./StatusNotice";
import { Terms } from "./Terms";

export function ContractScreen({ route }: StaticScreenProps<{ contractId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useContractQuery(route.params.contractId);
  if (!query.data) return <ContractPlaceholder title={t("contracts.untitled")} query={query} />;
  // The key keeps a drawn signature and its consent from carrying over to another version.
  return <ContractView key={query.data.id} contract={query.data} />;
}

function ContractView({ contract }: { contract: ContractResponse }): ReactNode {
  const { t } = useTranslation();
  const viewer = useMembership();
  const isCompact = useCompactLayout();
  const { members, canManage } = useContractMembers();
  const [isDrawing, setIsDrawing] = useState(false);

  const { membershipId, status, sentAt, sentByName } = contract;
  const isOwn = membershipId === viewer.id;
  const isSignable = canSign(contract, viewer);
  const isWorkerActive = members.some(({ id, active }) => id === membershipId && active);
  const hasSentActions = status === "awaiting_worker" || isWorkerActive;
  const isUndecided = status === "draft" || status === "awaiting_worker";
  const baseline = isUndecided ? contract.previousSigned : null;
  const statusPill = <Pill {...describeStatus(contract, viewer)} />;
  const subtitle =
    isOwn && sentAt && sentByName
      ? t("contracts.view.sentBy", { name: sentByName, date: formatDate(sentAt, "short") })
      : t("contracts.view.forWorker", { name: contract.workerName });

  function renderActions(): ReactNode {
    if (!canManage(membershipId)) return null;
    if (status === "draft") return <DraftActions draft={contract} />;
    return hasSentActions && <SentActions contract={contract} canCreateVersion={isWorkerActive} />;
  }

  return (
    <Screen
      header={
        <Header
          title={t("contracts.versionTitle", { version: contract.version })}
          status={subtitle}
          trailing={!isCompact && statusPill}
        />
      }
      footer={renderActions()}
      scrollEnabled={!(isSignable && isDrawing)}
    >
      {isCompact && <Row>{statusPill}</Row>}
      <StatusNotice contract={contract} />
      {!isOwn && <Proposals contract={contract} />}
      <Terms terms={contract} baseline={baseline} />
      <SpecialTerms terms={contract} baseline={baseline} />
      {isOwn && <Proposals contract={contract} />}
      {isSignable && <SignatureForm contract={contract} onDrawingChange={setIsDrawing} />}
      <SignedSignature contract={contract} />
      <History contract={contract} />
    </Screen>
  );
}
