import type { StaticScreenProps } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { invalidateTags } from "../../../api/queryClient";
import {
  Header,
  QueryState,
  RowGroup,
  Screen,
  SkeletonCards,
  SkeletonRows,
} from "../../../components";
import { MemberContractsRow } from "../../contracts/MemberContractsRow";
import { MemberDocumentsRow } from "../../documents/MemberDocumentsRow";
import { RecentHistory } from "../history/RecentHistory";
import { useMemberQuery } from "../queries";
import { RateCard } from "../rates/RateCard";
import { AccessSection } from "./AccessSection";
import { ProfileCard } from "./ProfileCard";
import { RecordsRow } from "./RecordsRow";

const MEMBER_TAGS = ["memberships", "attendance", "contracts", "documents"];

export function MemberScreen({ route }: StaticScreenProps<{ membershipId: string }>): ReactNode {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useMemberQuery(membershipId);
  const { data } = query;

  return (
    <Screen
      header={
        <Header
          title={data?.displayName ?? t("team.member.title")}
          status={data && t(`workplaces.roles.${data.active ? data.role : "former"}`)}
        />
      }
      onRefresh={() => invalidateTags(queryClient, MEMBER_TAGS)}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonRows count={1} />
            <SkeletonRows grouped count={3} />
            <SkeletonCards heights={[150]} />
          </>
        }
      >
        {(member) => (
          <>
            <ProfileCard member={member} />
            <RowGroup>
              <RecordsRow member={member} />
              <MemberContractsRow membershipId={membershipId} />
              <MemberDocumentsRow membershipId={membershipId} />
            </RowGroup>
            <RateCard member={member} />
            <RecentHistory membershipId={membershipId} />
            <AccessSection member={member} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
