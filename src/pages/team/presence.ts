import type { ShiftResponse } from "../../api/generated/types.gen";
import { formatDateTime, formatTime } from "../../utils";

/** "9:02 AM", or "Tue 4:00 PM" for a shift that started before `today`. */
export function formatShiftStart(shift: ShiftResponse, today: string): string {
  return shift.date === today ? formatTime(shift.start) : formatDateTime(shift.start, "weekday");
}
