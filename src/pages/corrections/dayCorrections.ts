import { Clock } from "iconsax-react-nativejs";

import type { CorrectionResponse, ShiftResponse } from "../../api/generated/types.gen";
import { i18n } from "../../i18n";
import type { DayNotice } from "../records/dayNotices";
import { describeChange, STATUS_TONES } from "./correctionText";

export function isPending({ status }: CorrectionResponse): boolean {
  return status === "pending";
}

/** Returns the requests about `shift`, newest first. */
export function listShiftCorrections(
  corrections: CorrectionResponse[],
  shift: ShiftResponse,
): CorrectionResponse[] {
  return corrections.filter(({ shiftId }) => shiftId === shift.id).reverse();
}

/** Returns the day's requests that none of its `shifts` shows: missed shifts and moved ones. */
export function listStandaloneCorrections(
  corrections: CorrectionResponse[],
  date: string,
  shifts: ShiftResponse[],
): CorrectionResponse[] {
  return corrections.filter(
    ({ shiftId, originalStart, proposedStart }) =>
      (originalStart ?? proposedStart)?.startsWith(date) &&
      !shifts.some(({ id }) => id === shiftId),
  );
}

/** The calendar dot and the row of each pending request. */
export function listCorrectionNotices(corrections: CorrectionResponse[]): DayNotice[] {
  return corrections.filter(isPending).map((correction) => ({
    key: correction.id,
    date: correction.date,
    description: describeChange(correction),
    label: i18n.t("corrections.status.pending"),
    tone: STATUS_TONES.pending,
    icon: Clock,
  }));
}
