import { useNavigation } from "@react-navigation/native";
import { Personalcard, Setting4 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MemberSummary } from "../../../api/generated/types.gen";
import {
  Avatar,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  ListScreen,
  Pill,
  QueryState,
  Screen,
  SegmentedControl,
  SkeletonCards,
} from "../../../components";
import { useOverviewQuery } from "../queries";
import {
  getProgress,
  needsAction,
  sortByMostUrgent,
  summarizeCounts,
  TONE_BY_STATUS,
} from "../status";
import { TypeCard } from "./TypeCard";
import { listTypeMembers } from "./typeMembers";

type Grouping = "byType" | "byMember";

const GROUPINGS: Grouping[] = ["byType", "byMember"];

function MemberRow({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipId, displayName, requirements } = member;
  const mostUrgent = requirements.find(needsAction);
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={t("documents.progress", getProgress(requirements))}
      status={
        mostUrgent && (
          <Pill label={summarizeCounts(requirements)} tone={TONE_BY_STATUS[mostUrgent.status]} />
        )
      }
      onPress={() => navigation.navigate("MemberDocuments", { membershipId })}
    />
  );
}

export function DocumentOverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [grouping, setGrouping] = useState<Grouping>("byType");
  const query = useOverviewQuery();
  const { data } = query;
  const hasTypes = data !== undefined && data.types.length > 0;
  const count = data?.members.flatMap((member) => member.requirements).filter(needsAction).length;
  const status = count
    ? t("documents.overview.status", { count })
    : t("documents.overview.statusComplete");
  const openRules = (): void => navigation.navigate("DocumentRules");

  const header = (
    <>
      <Header
        title={t("documents.title")}
        status={hasTypes ? status : undefined}
        trailing={
          <IconButton icon={Setting4} label={t("documents.rules.title")} onPress={openRules} />
        }
      />
      {hasTypes && (
        <SegmentedControl
          options={GROUPINGS.map((value) => ({ value, label: t(`documents.overview.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
      )}
    </>
  );

  if (hasTypes && grouping === "byMember") {
    return (
      <ListScreen
        grouped
        header={header}
        query={query}
        items={sortByMostUrgent(data.members, (member) => member.requirements)}
        getKey={({ membershipId }) => membershipId}
        renderItem={(member) => <MemberRow member={member} />}
        empty={null}
      />
    );
  }
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonCards heights={[200, 136, 136]} />}>
        {(overview) =>
          hasTypes ? (
            sortByMostUrgent(overview.types, ({ id }) => listTypeMembers(overview, id)).map(
              (type) => <TypeCard key={type.id} type={type} overview={overview} />,
            )
          ) : (
            <EmptyState
              icon={Personalcard}
              title={t("documents.overview.empty.title")}
              message={t("documents.overview.empty.message")}
              action={{ label: t("documents.overview.empty.action"), onPress: openRules }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
