import type { StaticScreenProps } from "@react-navigation/native";
import { ClipboardText } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Header, ListScreen } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { AuditEntryRow } from "./AuditEntryRow";
import { useHistoryQuery } from "./useHistoryQuery";

/** The audit log of one member, or without `membershipId` of the whole workplace. */
export function HistoryScreen({ route }: StaticScreenProps<{ membershipId?: string }>): ReactNode {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const { id: ownId, workplace } = useMembership();
  const query = useHistoryQuery(membershipId);
  const isOwn = membershipId === ownId;

  return (
    <ListScreen
      grouped
      header={
        <Header
          title={t(isOwn ? "team.history.own" : "team.history.title")}
          status={membershipId && !isOwn ? query.data?.[0]?.subjectName : workplace.name}
        />
      }
      query={query}
      items={query.data}
      getKey={(entry) => String(entry.id)}
      renderItem={(entry) => <AuditEntryRow entry={entry} showsSubject={!membershipId} />}
      empty={
        <EmptyState
          icon={ClipboardText}
          title={t("team.history.emptyTitle")}
          message={t("team.history.emptyMessage")}
        />
      }
    />
  );
}
