import { useNavigation } from "@react-navigation/native";
import { Add, DocumentText } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ContractStatus } from "../../api/generated/types.gen";
import {
  Button,
  EmptyState,
  Header,
  ListScreen,
  OptionSheet,
  SegmentedControl,
} from "../../components";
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

/** The workplace's contracts by status, for admins. */
export function ContractsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>("awaiting");
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const query = useContractsQuery({ status: STATUSES_BY_FILTER[filter] });
  const summary = useContractSummary();
  const { members, canManage } = useContractMembers();
  const memberOptions = members
    .filter(({ id, active }) => active && canManage(id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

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
              onChange={setFilter}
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
            title={t(`contracts.list.empty.${filter}.title`)}
            message={t(`contracts.list.empty.${filter}.message`)}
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
