import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RosterMemberResponse, ShiftResponse } from "../../../api/generated/types.gen";
import { Avatar, ListRow } from "../../../components";
import { useLiveValue } from "../../../services/taps/useLiveValue";
import { formatDuration, formatSpokenDuration } from "../../../utils";
import { useFlaggedShiftActions } from "../../corrections/useFlaggedShiftActions";
import { describePresence } from "../../team/presence";
import { PresencePill } from "../../team/PresencePill";

const MS_PER_MINUTE = 60_000;

export type WorkingMember = RosterMemberResponse & { openShift: ShiftResponse };

interface WorkingRowProps {
  member: WorkingMember;
  today: string;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export function WorkingRow({ member, today, clockOffsetMs }: WorkingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openCorrection } = useFlaggedShiftActions();
  const { membershipId, displayName: name, openShift } = member;
  const minutes = useLiveValue(() => {
    const elapsedMs = Date.now() + clockOffsetMs - Date.parse(openShift.start);
    return Math.max(Math.floor(elapsedMs / MS_PER_MINUTE), 0);
  });
  const detail = describePresence(member, today);
  const isFlagged = openShift.needsCorrection;
  const status = isFlagged ? t("team.presence.needsCorrection") : formatSpokenDuration(minutes);

  return (
    <ListRow
      aria-label={t("team.home.rosterRow", { name, detail, status })}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={detail}
      value={isFlagged ? undefined : formatDuration(minutes)}
      status={isFlagged && <PresencePill openShift={openShift} />}
      chevron={false}
      onPress={() =>
        isFlagged ? openCorrection(openShift) : navigation.navigate("Member", { membershipId })
      }
    />
  );
}
