import { CloudChange, type Icon, Timer1, Warning2 } from "iconsax-react-nativejs";

import type { MonthRecordsResponse, ShiftResponse } from "../../api/generated/types.gen";
import { i18n } from "../../i18n";
import type { Tap } from "../../services/taps/tapQueue";
import type { Tone } from "../../theme";
import { formatDuration, formatTime, formatTimeRange, getDate } from "../../utils";

/** Something unsettled on a day: a dot in the calendar and a row under it. */
export interface DayNotice {
  key: string;
  date: string;
  description: string;
  label: string;
  tone: Tone;
  icon: Icon;
}

export function formatShiftTimes({ start, end }: ShiftResponse): string {
  return end
    ? formatTimeRange(start, end)
    : i18n.t("records.openShift", { time: formatTime(start) });
}

function createShiftNotice(shift: ShiftResponse): DayNotice {
  const description =
    shift.minutes === null ? formatShiftTimes(shift) : formatDuration(shift.minutes);
  const notice = { key: shift.id, date: shift.date, description };
  return shift.needsCorrection
    ? { ...notice, label: i18n.t("records.marks.needsCorrection"), tone: "danger", icon: Warning2 }
    : { ...notice, label: i18n.t("records.marks.working"), tone: "success", icon: Timer1 };
}

/** Returns the month's notices, the most urgent kind first. */
export function listDayNotices(records: MonthRecordsResponse, pendingTaps: Tap[]): DayNotice[] {
  const { shifts, conflicts } = records;
  const conflictNotices = conflicts
    .filter(({ isResolved }) => !isResolved)
    .map<DayNotice>(({ id, date, type, effectiveTime }) => ({
      key: id,
      date,
      description: i18n.t(`records.tap.${type}`, { time: formatTime(effectiveTime) }),
      label: i18n.t("records.marks.notRecorded"),
      tone: "danger",
      icon: Warning2,
    }));
  const tapNotices = pendingTaps.map<DayNotice>(({ idempotencyKey, type, time }) => ({
    key: idempotencyKey,
    date: getDate(time.timestamp),
    description: i18n.t(`records.tap.${type}`, { time: formatTime(time.timestamp) }),
    label: i18n.t("records.marks.pendingSync"),
    tone: "warning",
    icon: CloudChange,
  }));
  return [
    ...shifts.filter((shift) => shift.needsCorrection).map(createShiftNotice),
    ...conflictNotices,
    ...tapNotices,
    ...shifts.filter((shift) => !shift.end && !shift.needsCorrection).map(createShiftNotice),
  ];
}
