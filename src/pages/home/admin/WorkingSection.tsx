import { useNavigation } from "@react-navigation/native";
import { Coffee } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type {
  RosterMemberResponse,
  RosterResponse,
  ShiftResponse,
} from "../../../api/generated/types.gen";
import { Avatar, ListRow, QueryState, SectionTitle, SkeletonRows } from "../../../components";
import { useNow } from "../../../hooks/useNow";
import { formatDuration, formatSpokenDuration } from "../../../utils";
import { describePresence } from "../../team/presence";
import { PresencePill } from "../../team/PresencePill";
import { useRosterQuery } from "../../team/queries";
import { CollapsibleRows } from "./CollapsibleRows";

const COLLAPSED_ROW_COUNT = 7;
const MS_PER_MINUTE = 60_000;

type WorkingMember = RosterMemberResponse & { openShift: ShiftResponse };

function listWorkingMembers(roster: RosterResponse): WorkingMember[] {
  return roster.members.filter((member): member is WorkingMember => member.openShift !== null);
}

export function WorkingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRosterQuery();
  const roster = query.data;
  const workingMembers = roster ? listWorkingMembers(roster) : [];
  const msSinceFetch = Math.max(useNow() - query.dataUpdatedAt, 0);

  function renderMember(member: WorkingMember, { serverTime, today }: RosterResponse): ReactNode {
    const { membershipId, displayName: name, openShift } = member;
    // Counts on from the server's clock, so that an error in the phone's clock cancels.
    const elapsedMs = Date.parse(serverTime) + msSinceFetch - Date.parse(openShift.start);
    const minutes = Math.floor(elapsedMs / MS_PER_MINUTE);
    const detail = describePresence(member, today);
    const isFlagged = openShift.needsCorrection;
    const status = isFlagged ? t("team.presence.needsCorrection") : formatSpokenDuration(minutes);
    return (
      <ListRow
        key={membershipId}
        aria-label={t("team.home.rosterRow", { name, detail, status })}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={detail}
        value={isFlagged ? undefined : formatDuration(minutes)}
        status={isFlagged && <PresencePill openShift={openShift} />}
        chevron={false}
        onPress={() =>
          isFlagged
            ? navigation.navigate("DayDetail", { membershipId, date: openShift.date })
            : navigation.navigate("Member", { membershipId })
        }
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={
          roster
            ? t("team.home.working", { count: workingMembers.length, total: roster.members.length })
            : t("team.home.workingTitle")
        }
      />
      <QueryState query={query} skeleton={<SkeletonRows grouped count={3} />}>
        {(loadedRoster) =>
          workingMembers.length === 0 ? (
            <ListRow
              icon={Coffee}
              tone="neutral"
              title={t("team.home.nobodyWorking")}
              subtitle={t("team.home.nobodyWorkingMessage")}
            />
          ) : (
            <CollapsibleRows limit={COLLAPSED_ROW_COUNT}>
              {workingMembers.map((member) => renderMember(member, loadedRoster))}
            </CollapsibleRows>
          )
        }
      </QueryState>
    </>
  );
}
