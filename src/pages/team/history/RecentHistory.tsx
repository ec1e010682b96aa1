import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryState, RowGroup, SectionTitle, SkeletonRows } from "../../../components";
import { AuditEntryRow } from "./AuditEntryRow";
import { useHistoryQuery } from "./useHistoryQuery";

const RECENT_ENTRY_COUNT = 3;

export function RecentHistory({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useHistoryQuery(membershipId);
  const hasMore = (query.data?.length ?? 0) > RECENT_ENTRY_COUNT;
  const openHistory = {
    label: t("team.member.allHistory"),
    onPress: () => navigation.navigate("History", { membershipId }),
  };

  return (
    <>
      <SectionTitle title={t("team.history.title")} action={hasMore ? openHistory : undefined} />
      <QueryState query={query} skeleton={<SkeletonRows grouped count={2} />}>
        {(entries) => (
          <RowGroup>
            {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
              <AuditEntryRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
