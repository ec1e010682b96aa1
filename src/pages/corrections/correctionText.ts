import { hasErrorCode } from "../../api/ApiError";
import { getErrorMessage } from "../../api/errors";
import type { CorrectionResponse, CorrectionStatus } from "../../api/generated/types.gen";
import { i18n } from "../../i18n";
import type { Tone } from "../../theme";
import {
  formatDate,
  formatRelativeDays,
  formatSpokenDuration,
  formatTime,
  formatTimeRange,
  getDate,
} from "../../utils";

/** The limit of a reason and of a review note, in code points. */
export const MAX_TEXT_LENGTH = 300;

export const STATUS_TONES: Record<CorrectionStatus, Tone> = {
  pending: "info",
  approved: "success",
  rejected: "danger",
  withdrawn: "neutral",
};

/** Filing ends an open shift at that moment. After approval, that interim end means nothing. */
export function isOriginalEndObsolete({ wasShiftOpen, status }: CorrectionResponse): boolean {
  return wasShiftOpen && status === "approved";
}

export function formatOriginalTimes(correction: CorrectionResponse): string {
  const { originalStart, originalEnd } = correction;
  if (!originalStart || !originalEnd) return i18n.t("corrections.times.noRecord");
  if (isOriginalEndObsolete(correction)) {
    return i18n.t("corrections.times.neverEnded", { time: formatTime(originalStart) });
  }
  return formatTimeRange(originalStart, originalEnd);
}

export function formatProposedTimes({ proposedStart, proposedEnd }: CorrectionResponse): string {
  if (!proposedStart || !proposedEnd) return i18n.t("corrections.times.noShift");
  return formatTimeRange(proposedStart, proposedEnd);
}

/** Whether the proposal starts on another date than the original, which moves the shift. */
export function isDateChanged({ originalStart, proposedStart }: CorrectionResponse): boolean {
  return !!originalStart && !!proposedStart && getDate(originalStart) !== getDate(proposedStart);
}

export function formatSpokenDifference(minutes: number): string {
  if (minutes === 0) return i18n.t("corrections.times.same");
  const duration = formatSpokenDuration(Math.abs(minutes));
  return i18n.t(minutes > 0 ? "corrections.times.more" : "corrections.times.less", { duration });
}

/** One line: "Start 9:10 AM → 9:00 AM". */
export function describeChange(correction: CorrectionResponse): string {
  const { originalStart, originalEnd, proposedStart, proposedEnd } = correction;
  if (!proposedStart || !proposedEnd) {
    return i18n.t("corrections.change.void", { times: formatOriginalTimes(correction) });
  }
  const times = formatProposedTimes(correction);
  if (!originalStart || !originalEnd) return i18n.t("corrections.change.add", { times });
  if (originalEnd === proposedEnd && originalStart !== proposedStart) {
    const [from, to] = [formatTime(originalStart), formatTime(proposedStart)];
    return i18n.t("corrections.change.start", { from, to });
  }
  if (originalStart === proposedStart && getDate(originalEnd) === getDate(proposedEnd)) {
    const [from, to] = [formatTime(originalEnd), formatTime(proposedEnd)];
    return i18n.t("corrections.change.end", { from, to });
  }
  return i18n.t("corrections.change.both", { times });
}

/** "Waiting for a manager · sent yesterday", or "Approved by Dana Ortiz today". */
export function describeProgress(
  { status, createdAt, decidedAt, reviewerName }: CorrectionResponse,
  today: string,
  isAdmin: boolean,
): string {
  const when = formatRelativeDays(getDate(decidedAt ?? createdAt), today);
  if (status === "pending") {
    return i18n.t(`corrections.progress.${isAdmin ? "waitingForOther" : "waiting"}`, { when });
  }
  const name = reviewerName ?? i18n.t("corrections.progress.unknownName");
  return i18n.t(`corrections.progress.${status}`, { name, when });
}

/** Like `getErrorMessage`, and names the other shift of an overlap. */
export function getCorrectionErrorMessage(error: unknown): string {
  if (!hasErrorCode(error, "shift_overlap") || !error.details.start) return getErrorMessage(error);
  const { start, end } = error.details;
  return i18n.t("corrections.form.overlap", {
    date: formatDate(start, "short"),
    times: end
      ? formatTimeRange(start, end)
      : i18n.t("records.openShift", { time: formatTime(start) }),
  });
}
