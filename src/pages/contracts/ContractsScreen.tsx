import { useNavigation } from "@react-navigation/native";
import { Add, DocumentText, Profile } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ContractStatus, ContractSummaryResponse } from "../../api/generated/types.gen";
import {
  Button,
  EmptyState,
  Header,
  ListScreen,
  OptionSheet,
  SegmentedControl,
} from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { ContractRow } from "./ContractRow";
import { useContractsQuery, useContractSummary } from "./queries";
import { describeSummary } from "./status";
import { useContractMembers } from "./useContractMembers";

const FILTERS = ["awaiting", "drafts", "signed", "past"] as const;
type Filter = (typeof FILTERS)[number];

const STATUSES_BY_FILTER: Record<Filter, ContractStatus[]> = {
  awaiting: ["awaiting_worker"],
  drafts: ["draft"],
  signed: ["signed"],
  past: ["superseded", "withdrawn"],
};

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

/** The first filter that has contracts, so that the screen does not open on an empty list. */
function findPopulatedFilter(summary: ContractSummaryResponse): Filter | null {
  if (summary.awaitingCount > 0) return "awaiting";
  if (summary.draftCount > 0) return "drafts";
  return summary.signedCount > 0 ? "signed" : null;
}

/** The workplace's contracts by status, for admins. */
export function ContractsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: ownId } = useMembership();
  const summary = useContractSummary();
  const [chosenFilter, setChosenFilter] = useState<Filter | null>(null);
  const populatedFilter = summary && findPopulatedFilter(summary);
  const filter = chosenFilter ?? populatedFilter ?? "awaiting";
  const emptyKey = filter === "awaiting" && populatedFilter === null ? "member" : filter;
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const query = useContractsQuery({ status: STATUSES_BY_FILTER[filter] });
  const { members, canManage } = useContractMembers();
  const memberOptions = members
    .filter(({ id, active }) => active && canManage(id))
    .sort((left, right) => Number(left.id === ownId) - Number(right.id === ownId))
    .map(({ id, displayName: name, role }) => ({
      value: id,
      label: id === ownId ? t("team.workers.you", { name }) : name,
      description: t(`workplaces.roles.${role}`),
      icon: Profile,
    }));

  return (
    <>
      <ListScreen
        header={
          <>
            <Header title={t("contracts.title")} status={summary && describeSummary(summary)} />
            <SegmentedControl
              options={FILTERS.map((value) => ({
                value,
                label: t(`contracts.list.filters.${value}`),
              }))}
              value={filter}
              onChange={setChosenFilter}
            />
          </>
        }
        query={query}
        items={query.data}
        getKey={({ id }) => id}
        renderItem={(contract) => <ContractRow contract={contract} showsWorker />}
        empty={
          <EmptyState
            icon={DocumentText}
            title={t(`contracts.list.empty.${emptyKey}.title`)}
            message={t(`contracts.list.empty.${emptyKey}.message`)}
          />
        }
        footer={
          memberOptions.length > 0 && (
            <Button
              icon={Add}
              label={t("contracts.newContract")}
              onPress={() => setIsChoosingMember(true)}
            />
          )
        }
      />
      <OptionSheet
        visible={isChoosingMember}
        onClose={() => setIsChoosingMember(false)}
        title={t("contracts.list.chooseMember")}
        options={memberOptions}
        searchable={memberOptions.length >= MIN_SEARCHABLE_MEMBER_COUNT}
        value={null}
        onSelect={(membershipId) => navigation.navigate("NewContract", { membershipId })}
      />
    </>
  );
}
