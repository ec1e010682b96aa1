// Shows dates and timestamps as the workplace's wall clock read, never in the phone's time zone.
import { i18n } from "../i18n";
import { addDays, countDaysBetween, getDate, parseDate } from "./calendar";
import { getDateTimeFormat, getFirstWeekday, getHourCycle } from "./locale";
import { parseWallClock } from "./timestamp";

/** The examples are in British English; the order and punctuation follow the locale. */
const DATE_STYLES = {
  /** 13 Jan */
  short: { day: "numeric", month: "short" },
  /** 13 Jan 2027 */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** 13 January 2027 */
  long: { day: "numeric", month: "long", year: "numeric" },
  /** Wed */
  weekday: { weekday: "short" },
  /** Wed 13 Jan */
  weekdayShort: { weekday: "short", day: "numeric", month: "short" },
  /** Wed 13 January */
  weekdayMedium: { weekday: "short", day: "numeric", month: "long" },
  /** Wednesday 13 January */
  weekdayLong: { weekday: "long", day: "numeric", month: "long" },
  /** January */
  month: { month: "long" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = "2023-01-01";

function formatFields(fields: Date, options: Intl.DateTimeFormatOptions): string {
  // Platforms differ on the kind of space before "AM".
  return getDateTimeFormat(options).format(fields).replace(/\s/g, " ");
}

/** Formats a date, or the date of a timestamp. */
export function formatDate(date: string, style: DateStyle = "medium"): string {
  return formatFields(parseDate(date), DATE_STYLES[style]);
}

/** "January 2027". */
export function formatMonth(month: string): string {
  return formatDate(month, "monthYear");
}

function formatClock(timestamp: string, second?: "2-digit"): string {
  const hourCycle = getHourCycle();
  const text = formatFields(parseWallClock(timestamp), {
    hour: "numeric",
    minute: "2-digit",
    second,
    hourCycle,
  });
  // A line never breaks between "9:10" and "AM".
  return text.replaceAll(" ", "\u00A0");
}

/** "9:10 AM" or "09:10". */
export function formatTime(timestamp: string): string {
  return formatClock(timestamp);
}

/** "9:10:04 AM". */
export function formatTimeWithSeconds(timestamp: string): string {
  return formatClock(timestamp, "2-digit");
}

/** "13 Jan 2027, 9:10 AM", or "Wed 9:10 AM" in the `weekday` style. */
export function formatDateTime(timestamp: string, style: DateStyle = "medium"): string {
  return i18n.t(style === "weekday" ? "common.weekdayAndTime" : "common.dateAndTime", {
    date: formatDate(timestamp, style),
    time: formatTime(timestamp),
  });
}

/** "9:10 AM – 12:30 PM". An end on another day has its weekday: "6:30 PM – Thu 7:10 AM". */
export function formatTimeRange(start: string, end: string): string {
  const isSameDay = getDate(start) === getDate(end);
  return `${formatTime(start)} – ${isSameDay ? formatTime(end) : formatDateTime(end, "weekday")}`;
}

/** For use within a sentence: "today", "yesterday", "3 days ago", "tomorrow" or "in 14 days". */
export function formatRelativeDays(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return i18n.t("common.relativeDays.today");
  if (dayCount === -1) return i18n.t("common.relativeDays.yesterday");
  if (dayCount === 1) return i18n.t("common.relativeDays.tomorrow");
  return i18n.t(dayCount < 0 ? "common.relativeDays.past" : "common.relativeDays.future", {
    count: Math.abs(dayCount),
  });
}

/** For use as a heading: "Today", "Yesterday", "Wed 13 Jan", or "13 Jan 2026" in another year. */
export function formatDayLabel(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return i18n.t("common.today");
  if (dayCount === -1) return i18n.t("common.yesterday");
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "weekdayShort" : "medium");
}

/** The column headings of a month calendar, from the phone's first day of the week. */
export function listWeekdayNames(width: "narrow" | "short" | "long" = "narrow"): string[] {
  return Array.from({ length: 7 }, (_, index) =>
    formatFields(parseDate(addDays(REFERENCE_SUNDAY, getFirstWeekday() + index)), {
      weekday: width,
    }),
  );
}
