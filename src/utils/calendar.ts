// Arithmetic on dates ("2027-01-13") and months ("2027-01"). Every `Date` here is midnight UTC,
// so the phone's time zone cannot shift a day. A timestamp can be passed for a date or a month.
import { getFirstWeekday } from "./locale";

const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

/** "2027-01-13": the wall-clock date of a timestamp. */
export function getDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** "2027-01". */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Midnight UTC on `date`, or on the first day of a month. */
export function parseDate(date: string): Date {
  return new Date(getDate(date));
}

export function addDays(date: string, dayCount: number): string {
  return getDate(new Date(parseDate(date).getTime() + dayCount * MS_PER_DAY).toISOString());
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = parseDate(getMonth(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (parseDate(endDate).getTime() - parseDate(startDate).getTime()) / MS_PER_DAY;
}

export function listMonthDates(month: string): string[] {
  const firstDate = `${getMonth(month)}-01`;
  const length = countDaysBetween(firstDate, addMonths(month, 1));
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** The rows of a month calendar, from `firstWeekday` (0 is Sunday). Null pads the outer weeks. */
export function listMonthWeeks(
  month: string,
  firstWeekday: number = getFirstWeekday(),
): (string | null)[][] {
  const dates = listMonthDates(month);
  const weekday = parseDate(getMonth(month)).getUTCDay();
  const paddingCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((paddingCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - paddingCount] ?? null,
    ),
  );
}
