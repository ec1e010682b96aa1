// What the clock shows: the server's last status, with the taps that it does not cover yet.
import type { AttendanceStatusResponse, EventType } from "../../api/generated/types.gen";
import { addDays, countDaysBetween, getDate } from "../../utils";
import { type ClockTime, parseClockTime, type Tap, type TapQueue } from "./tapQueue";

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
const DOUBLE_TAP_WINDOW_MS = 60_000;
const MAX_SHIFT_MS = 16 * 60 * MS_PER_MINUTE;

export interface ClockState {
  status: AttendanceStatusResponse;
  /** The start of the open shift, or null when off. */
  startedAt: ClockTime | null;
  lastEndedAt: ClockTime | null;
  lastTapAt: ClockTime | null;
  /** The shifts that ended after `status` was read. */
  newShifts: { date: string; minutes: number }[];
}

function countMinutes(start: ClockTime, endInstant: number): number {
  return Math.max(0, Math.floor((endInstant - start.instant) / MS_PER_MINUTE));
}

function listUncoveredTaps({ lastTap }: AttendanceStatusResponse, queue: TapQueue): Tap[] {
  // Recorded taps have strictly increasing effective times.
  const coveredUntil = lastTap ? Date.parse(lastTap.effectiveTime) : -Infinity;
  // A status can cover a pending tap whose acknowledgement is late or lost.
  const coveredIndex = queue.pending.findIndex(
    (tap) => tap.idempotencyKey === lastTap?.idempotencyKey,
  );
  return [
    ...queue.recorded.filter((tap) => tap.time.instant > coveredUntil),
    ...queue.pending.slice(coveredIndex + 1),
  ];
}

function applyTap(state: ClockState, { type, time }: Tap): ClockState {
  const { startedAt, newShifts } = state;
  if (type === "in") return { ...state, startedAt: startedAt ?? time, lastTapAt: time };
  if (!startedAt) return { ...state, lastTapAt: time };
  const shift = {
    date: getDate(startedAt.timestamp),
    minutes: countMinutes(startedAt, time.instant),
  };
  return {
    ...state,
    startedAt: null,
    lastEndedAt: time,
    lastTapAt: time,
    newShifts: [...newShifts, shift],
  };
}

/** `queue` must hold only the taps of the workplace that `status` is from. */
export function deriveClockState(status: AttendanceStatusResponse, queue: TapQueue): ClockState {
  const { openShift, lastEndedAt, lastTap } = status;
  return listUncoveredTaps(status, queue).reduce(applyTap, {
    status,
    startedAt: openShift && parseClockTime(openShift.start),
    lastEndedAt: lastEndedAt ? parseClockTime(lastEndedAt) : null,
    lastTapAt: lastTap && parseClockTime(lastTap.effectiveTime),
    newShifts: [],
  });
}

/** The workplace's date at `now`, also when midnight has passed since `status` was read. */
export function getWorkplaceDate(status: AttendanceStatusResponse, now: number): string {
  const msSinceMidnight = now - Date.parse(status.nextDayStartsAt);
  if (msSinceMidnight < 0) return status.today;
  return addDays(status.today, 1 + Math.floor(msSinceMidnight / MS_PER_DAY));
}

function sumNewMinutes({ newShifts }: ClockState, firstDate: string): number {
  return newShifts.reduce((sum, shift) => sum + (shift.date >= firstDate ? shift.minutes : 0), 0);
}

/** Today's ended shifts plus the open shift, which counts here even if it started yesterday. */
export function getTodayMinutes(state: ClockState, now: number): number {
  const { status, startedAt } = state;
  const today = getWorkplaceDate(status, now);
  return (
    (today === status.today ? status.completedTodayMinutes : 0) +
    sumNewMinutes(state, today) +
    (startedAt ? countMinutes(startedAt, now) : 0)
  );
}

export function getWeekMinutes(state: ClockState, now: number): number {
  const { status, startedAt } = state;
  const dayCount = countDaysBetween(status.weekStart, getWorkplaceDate(status, now));
  const weekStart = addDays(status.weekStart, dayCount - (dayCount % DAYS_PER_WEEK));
  const isOpenShiftInWeek = startedAt && getDate(startedAt.timestamp) >= weekStart;
  return (
    (weekStart === status.weekStart ? status.completedWeekMinutes : 0) +
    sumNewMinutes(state, weekStart) +
    (isOpenShiftInWeek ? countMinutes(startedAt, now) : 0)
  );
}

export function getNextTapType({ startedAt }: ClockState): EventType {
  return startedAt ? "out" : "in";
}

export function isShiftOverdue({ startedAt }: ClockState, now: number): boolean {
  return startedAt !== null && now - startedAt.instant > MAX_SHIFT_MS;
}

/** The seconds until the server would accept another tap, or 0 if it would at `now`. */
export function getCooldownSeconds({ lastTapAt }: ClockState, now: number): number {
  if (!lastTapAt || Math.abs(now - lastTapAt.instant) > DOUBLE_TAP_WINDOW_MS) return 0;
  const elapsedMs = Math.max(0, now - lastTapAt.instant);
  return Math.max(1, Math.ceil((DOUBLE_TAP_WINDOW_MS - elapsedMs) / 1000));
}
