import { getCalendars, getLocales } from "expo-localization";

import { i18n } from "../i18n";

// Read once: each read is a synchronous native call, and a list formats many values per frame.
const { regionCode } = getLocales()[0];
const { uses24hourClock, firstWeekday } = getCalendars()[0];

/** The app's language with the phone's region, such as "en-GB". */
export function getLocale(): string {
  const language = i18n.resolvedLanguage ?? "en";
  return regionCode ? `${language}-${regionCode}` : language;
}

/** The phone's 12- or 24-hour setting, or undefined to follow the locale. */
export function getHourCycle(): "h12" | "h23" | undefined {
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? "h23" : "h12";
}

/** The phone's first day of the week, from 0 (Sunday) to 6 (Saturday). */
export function getFirstWeekday(): number {
  return firstWeekday ? firstWeekday - 1 : 1;
}

/** Constructing an Intl formatter is slow on Hermes, so each is built once per locale and options. */
function cacheFormatters<Options, Formatter>(
  createFormatter: (locale: string, options: Options) => Formatter,
): (options: Options, locale?: string) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (options, locale = getLocale()) => {
    const key = locale + JSON.stringify(options);
    const formatter = formatters.get(key) ?? createFormatter(locale, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export const getNumberFormat = cacheFormatters(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

/** Formats in UTC: callers pass a `Date` whose UTC fields are the wall-clock values to show. */
export const getDateTimeFormat = cacheFormatters(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: "gregory", timeZone: "UTC" }),
);
