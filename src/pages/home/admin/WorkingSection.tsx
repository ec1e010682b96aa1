import { Coffee } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, QueryState, SectionTitle, SkeletonRows } from "../../../components";
import { useRosterQuery } from "../../team/queries";
import { CollapsibleRows } from "./CollapsibleRows";
import { WorkingRow, type WorkingMember } from "./WorkingRow";

const COLLAPSED_ROW_COUNT = 7;

export function WorkingSection(): ReactNode {
  const { t } = useTranslation();
  const query = useRosterQuery();
  const members = query.data?.members;
  const workingMembers =
    members?.filter((member): member is WorkingMember => member.openShift !== null) ?? [];

  return (
    <>
      <SectionTitle
        title={
          members
            ? t("team.home.working", { count: workingMembers.length, total: members.length })
            : t("team.home.workingTitle")
        }
      />
      <QueryState query={query} skeleton={<SkeletonRows grouped count={3} />}>
        {({ today, serverTime }) =>
          workingMembers.length === 0 ? (
            <ListRow
              icon={Coffee}
              tone="neutral"
              title={t("team.home.nobodyWorking")}
              subtitle={t("team.home.nobodyWorkingMessage")}
            />
          ) : (
            <CollapsibleRows limit={COLLAPSED_ROW_COUNT}>
              {workingMembers.map((member) => (
                <WorkingRow
                  key={member.membershipId}
                  member={member}
                  today={today}
                  clockOffsetMs={Date.parse(serverTime) - query.dataUpdatedAt}
                />
              ))}
            </CollapsibleRows>
          )
        }
      </QueryState>
    </>
  );
}
