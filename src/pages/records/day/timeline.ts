import type { ShiftResponse } from "../../../api/generated/types.gen";
import { parseWallClock } from "../../../utils";

const MS_PER_MINUTE = 60_000;
const DEFAULT_START_MINUTE = 6 * 60;
const DEFAULT_END_MINUTE = 24 * 60;

/** Fractions of the bar's width. */
export interface TimelineSpan {
  offset: number;
  width: number;
}

function getMinuteRange({ start, minutes }: ShiftResponse): [number, number] {
  const wallClock = parseWallClock(start);
  const startMinute = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
  return [startMinute, startMinute + (minutes ?? 0)];
}

/** Positions `shift` on a scale from 06:00 to midnight that widens to fit all of `dayShifts`. */
export function getTimelineSpan(shift: ShiftResponse, dayShifts: ShiftResponse[]): TimelineSpan {
  const bounds = [DEFAULT_START_MINUTE, DEFAULT_END_MINUTE, ...dayShifts.flatMap(getMinuteRange)];
  const scaleStart = Math.min(...bounds);
  const scaleLength = Math.max(...bounds) - scaleStart;
  const [startMinute, endMinute] = getMinuteRange(shift);
  return {
    offset: (startMinute - scaleStart) / scaleLength,
    width: (endMinute - startMinute) / scaleLength,
  };
}

function getEpochMinute(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / MS_PER_MINUTE);
}

/**
 * The minutes since the day's previous counted shift, or 0 if `shift` follows no break. Seconds
 * are dropped first, so that the figure matches the two clock times shown around it.
 */
export function getBreakMinutes(shift: ShiftResponse, dayShifts: ShiftResponse[]): number {
  const countedShifts = dayShifts.filter(({ isVoided }) => !isVoided);
  const previousEnd = countedShifts[countedShifts.indexOf(shift) - 1]?.end;
  return previousEnd ? getEpochMinute(shift.start) - getEpochMinute(previousEnd) : 0;
}
