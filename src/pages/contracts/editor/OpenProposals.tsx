import { Add, TickCircle } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, SectionTitle } from "../../../components";
import { MAX_SPECIAL_TERM_COUNT } from "../limits";
import { ProposalCard } from "../ProposalCard";
import { useContractsQuery } from "../queries";
import { findLastSent } from "../status";
import type { EditorSectionProps } from "./TermFields";

/** What the worker proposed on their last version, which this draft answers. */
export function OpenProposals({
  form,
  membershipId,
}: EditorSectionProps & { membershipId: string }): ReactNode {
  const { t } = useTranslation();
  const lastVersion = findLastSent(useContractsQuery({ membershipId }).data);
  const terms = form.values.specialTerms;

  if (!lastVersion?.proposals.length) return null;
  return (
    <>
      <SectionTitle title={t("contracts.proposals.from", { name: lastVersion.workerName })} />
      {lastVersion.proposals.map((proposal) => {
        const isAdded = terms.includes(proposal.text);
        return (
          <ProposalCard key={proposal.id} proposal={proposal}>
            {proposal.type === "special_term" && (
              <Button
                compact
                variant="tinted"
                icon={isAdded ? TickCircle : Add}
                label={t(isAdded ? "contracts.proposals.added" : "contracts.proposals.addAsTerm")}
                disabled={isAdded || terms.length >= MAX_SPECIAL_TERM_COUNT}
                onPress={() => void form.setFieldValue("specialTerms", [...terms, proposal.text])}
              />
            )}
          </ProposalCard>
        );
      })}
    </>
  );
}
