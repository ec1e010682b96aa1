import { Add, TickCircle } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Pill, Row, SectionTitle } from "../../../components";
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

  if (!lastVersion?.proposals.length) return null;
  return (
    <>
      <SectionTitle title={t("contracts.proposals.from", { name: lastVersion.workerName })} />
      {lastVersion.proposals.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal}>
          {proposal.type === "special_term" && <AddTermAction form={form} term={proposal.text} />}
        </ProposalCard>
      ))}
    </>
  );
}

function AddTermAction({ form, term }: EditorSectionProps & { term: string }): ReactNode {
  const { t } = useTranslation();
  const terms = form.values.specialTerms;
  if (terms.includes(term)) {
    return (
      <Row>
        <Pill tone="success" icon={TickCircle} label={t("contracts.proposals.added")} />
      </Row>
    );
  }
  return (
    <Button
      compact
      variant="tinted"
      icon={Add}
      label={t("contracts.proposals.addAsTerm")}
      disabled={terms.length >= MAX_SPECIAL_TERM_COUNT}
      onPress={() => void form.setFieldValue("specialTerms", [...terms, term])}
    />
  );
}
