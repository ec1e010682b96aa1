import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../services/session/AccountProvider";
import { useMemberQuery } from "../../team/queries";
import { ContractPlaceholder } from "../ContractPlaceholder";
import { useContractsQuery } from "../queries";
import { findLastSent } from "../status";
import { ContractEditor } from "./ContractEditor";
import { getDraftValues, getFirstVersionValues, getNextVersionValues } from "./values";

/** Continues the member's draft, or starts from their last version, or from their name and rate. */
export function NewContractScreen({
  route,
}: StaticScreenProps<{ membershipId: string }>): ReactNode {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const memberQuery = useMemberQuery(membershipId);
  const contractsQuery = useContractsQuery({ membershipId });
  const lastVersion = findLastSent(contractsQuery.data);
  const draft = contractsQuery.data?.find(({ status }) => status === "draft");
  const title = t(lastVersion ? "contracts.newVersion" : "contracts.newContract");

  // The editor keeps its first values, so it waits once for a stale list to be refetched.
  const [isListCurrent, setIsListCurrent] = useState(false);
  if (!isListCurrent && contractsQuery.data && !contractsQuery.isFetching) setIsListCurrent(true);

  if (!memberQuery.data) return <ContractPlaceholder title={title} query={memberQuery} />;
  if (!isListCurrent) return <ContractPlaceholder title={title} query={contractsQuery} />;

  const newValues = lastVersion
    ? getNextVersionValues(lastVersion, workplace)
    : getFirstVersionValues(memberQuery.data, workplace);
  return (
    <ContractEditor
      title={title}
      membershipId={membershipId}
      draftId={draft?.id}
      initialValues={draft ? getDraftValues(draft) : newValues}
    />
  );
}
