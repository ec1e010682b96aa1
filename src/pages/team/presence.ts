import type { RosterMemberResponse } from "../../api/generated/types.gen";
import { i18n } from "../../i18n";
import { formatDateTime, formatTime } from "../../utils";

/** "Since 9:02 AM", "Since Tue 4:00 PM", "Ended 12:30 PM" or "No shift today". */
export function describePresence(
  { openShift, lastEndedAt }: RosterMemberResponse,
  today: string,
): string {
  if (openShift) {
    const { date, start } = openShift;
    const time = date === today ? formatTime(start) : formatDateTime(start, "weekday");
    return i18n.t("team.presence.since", { time });
  }
  if (lastEndedAt) return i18n.t("team.presence.ended", { time: formatTime(lastEndedAt) });
  return i18n.t("team.presence.notIn");
}
