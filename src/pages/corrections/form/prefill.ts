// What the form opens with: a shift to edit, a missed shift, or the likely fix of a tap conflict.
import type {
  MonthRecordsResponse,
  ShiftResponse,
  TapConflictResponse,
} from "../../../api/generated/types.gen";
import { countMinutesBetween } from "../../../utils";

const MAX_SHIFT_MINUTES = 24 * 60;

/** Without `shiftId` and `conflictId`, the form adds a missed shift on `date`. */
export type CorrectionFormParams = {
  membershipId: string;
  date: string;
  shiftId?: string;
  conflictId?: string;
};

export interface Prefill {
  /** Null for a missed shift. */
  shift: ShiftResponse | null;
  /** Timestamps with an offset, or null where the user has to choose. */
  start: string | null;
  end: string | null;
  /** The taps that the times come from. */
  conflicts: TapConflictResponse[];
}

function canSpanShift(start: string, end: string): boolean {
  const minutes = countMinutesBetween(start, end);
  return minutes >= 0 && minutes <= MAX_SHIFT_MINUTES;
}

function endsAfter({ end }: ShiftResponse, timestamp: string): boolean {
  return end === null || Date.parse(end) > Date.parse(timestamp);
}

/** Returns `conflict` with its neighbour if the two are the start and the end of one shift. */
function pairConflict(
  conflict: TapConflictResponse,
  conflicts: TapConflictResponse[],
): TapConflictResponse[] {
  const unresolved = conflicts.filter((other) => other === conflict || !other.isResolved);
  const startIndex = unresolved.indexOf(conflict) - (conflict.type === "in" ? 0 : 1);
  const [first, second] = [unresolved[startIndex], unresolved[startIndex + 1]];
  if (first?.type !== "in" || second?.type !== "out") return [conflict];
  return canSpanShift(first.effectiveTime, second.effectiveTime) ? [first, second] : [conflict];
}

/** Returns the recorded shift that the taps most likely belong to. `shifts` is oldest first. */
function findTappedShift(
  shifts: ShiftResponse[],
  startTap: TapConflictResponse | undefined,
  endTap: TapConflictResponse | undefined,
): ShiftResponse | undefined {
  if (startTap) {
    return shifts.find(
      (shift) =>
        shift.date === startTap.date &&
        endsAfter(shift, startTap.effectiveTime) &&
        (!endTap || Date.parse(shift.start) < Date.parse(endTap.effectiveTime)),
    );
  }
  if (!endTap) return undefined;
  const shift = shifts.filter(({ start }) => canSpanShift(start, endTap.effectiveTime)).at(-1);
  // An end that a correction set is an estimate, which the worker's own tap can replace.
  const isEndInDoubt =
    shift && (shift.needsCorrection || shift.correctedBy || endsAfter(shift, endTap.effectiveTime));
  return isEndInDoubt ? shift : undefined;
}

function prefillFromConflict(
  records: MonthRecordsResponse,
  conflict: TapConflictResponse,
): Prefill {
  const conflicts = pairConflict(conflict, records.conflicts);
  const startTap = conflicts.find(({ type }) => type === "in");
  const endTap = conflicts.find(({ type }) => type === "out");
  const shifts = records.shifts.filter(({ isVoided }) => !isVoided);
  const shift = findTappedShift(shifts, startTap, endTap) ?? null;
  return {
    shift,
    start: startTap?.effectiveTime ?? shift?.start ?? null,
    end: endTap?.effectiveTime ?? shift?.end ?? null,
    conflicts,
  };
}

/** Returns undefined if `records` lacks the shift or the conflict that `params` names. */
export function createPrefill(
  records: MonthRecordsResponse,
  { shiftId, conflictId }: CorrectionFormParams,
): Prefill | undefined {
  if (conflictId) {
    const conflict = records.conflicts.find(({ id }) => id === conflictId);
    return conflict && prefillFromConflict(records, conflict);
  }
  if (shiftId) {
    const shift = records.shifts.find(({ id }) => id === shiftId);
    return shift && { shift, start: shift.start, end: shift.end, conflicts: [] };
  }
  return { shift: null, start: null, end: null, conflicts: [] };
}
