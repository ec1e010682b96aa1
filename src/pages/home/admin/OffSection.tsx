import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RosterMemberResponse } from "../../../api/generated/types.gen";
import { Avatar, ListRow, SectionTitle } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { formatDuration, formatSpokenDuration } from "../../../utils";
import { describePresence } from "../../team/presence";
import { useRosterQuery } from "../../team/queries";
import { CollapsibleRows } from "./CollapsibleRows";

const COLLAPSED_ROW_COUNT = 4;

/** The other members who are not working. Those who have worked today come first. */
export function OffSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: ownId } = useMembership();
  const { members = [], today = "" } = useRosterQuery().data ?? {};
  const offMembers = members.filter((member) => !member.openShift && member.membershipId !== ownId);
  if (offMembers.length === 0) return null;

  function renderMember(member: RosterMemberResponse): ReactNode {
    const { membershipId, displayName: name, todayMinutes, lastEndedAt } = member;
    const detail = describePresence(member, today);
    const status = lastEndedAt ? formatSpokenDuration(todayMinutes) : t("team.presence.off");
    return (
      <ListRow
        key={membershipId}
        aria-label={t("team.home.rosterRow", { name, detail, status })}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={detail}
        value={lastEndedAt ? formatDuration(todayMinutes) : undefined}
        chevron={false}
        onPress={() => navigation.navigate("Member", { membershipId })}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t("team.home.off", { count: offMembers.length })} />
      <CollapsibleRows limit={COLLAPSED_ROW_COUNT}>
        {offMembers.filter((member) => member.lastEndedAt).map(renderMember)}
        {offMembers.filter((member) => !member.lastEndedAt).map(renderMember)}
      </CollapsibleRows>
    </>
  );
}
