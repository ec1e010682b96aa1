import { useNavigation } from "@react-navigation/native";
import { MessageEdit } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ContractResponse } from "../../../api/generated/types.gen";
import { Banner, MenuRow, SectionTitle } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { ProposalCard } from "../ProposalCard";
import { canSign } from "../status";

export function Proposals({ contract }: { contract: ContractResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignable = canSign(contract, useMembership());
  const hasProposals = contract.proposals.length > 0;

  return (
    <>
      {hasProposals && (
        <SectionTitle title={t("contracts.proposals.from", { name: contract.workerName })} />
      )}
      {contract.proposals.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
      {hasProposals && (isSignable || contract.signedAt !== null) && (
        <Banner tone="info" message={t("contracts.proposals.pendingNotice")} />
      )}
      {isSignable && (
        <MenuRow
          icon={MessageEdit}
          label={t("contracts.proposals.start")}
          onPress={() => navigation.navigate("ContractProposal", { contractId: contract.id })}
        />
      )}
    </>
  );
}
