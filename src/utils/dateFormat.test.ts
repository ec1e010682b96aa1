import {
  formatDate,
  formatDayLabel,
  formatMonth,
  formatRelativeDays,
  formatTime,
  formatTimeRange,
  formatTimeWithSeconds,
} from "./dateFormat";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "US" }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

it.each([
  "2026-03-06T09:30:00+04:00",
  "2026-03-06T09:30:00.123456-08:00",
  "2026-03-06T09:30:00Z",
  "2026-03-06T09:30",
])("shows the wall-clock time of %s", (timestamp) => {
  expect(formatTime(timestamp)).toBe("9:30\u00A0AM");
});

it("shows seconds", () => {
  expect(formatTimeWithSeconds("2027-01-13T12:30:41+09:00")).toBe("12:30:41\u00A0PM");
});

it.each(["2027-05-01", "2027-05-01T00:10:00+14:00", "2027-05-01T23:50:00-11:00"])(
  "does not shift the day of %s",
  (date) => {
    expect(formatDate(date)).toBe("May 1, 2027");
  },
);

it("formats a month", () => {
  expect(formatMonth("2027-01")).toBe("January 2027");
});

it.each([
  ["2025-07-13T22:00:00+09:00", "6:30\u00A0PM – 10:00\u00A0PM"],
  ["2025-07-14T07:10:00+09:00", "6:30\u00A0PM – Mon 7:10\u00A0AM"],
])("formats a range that ends at %s", (end, expected) => {
  expect(formatTimeRange("2025-07-13T18:30:00+09:00", end)).toBe(expected);
});

it.each([
  ["2027-01-20", "today"],
  ["2027-01-19", "yesterday"],
  ["2027-01-21", "tomorrow"],
  ["2027-01-17", "3 days ago"],
  ["2027-02-03", "in 14 days"],
])("describes %s from 20 January as %s", (date, expected) => {
  expect(formatRelativeDays(date, "2027-01-20")).toBe(expected);
});

it.each([
  ["2027-01-20", "Today"],
  ["2027-01-19", "Yesterday"],
  ["2027-01-13", "Wed, Jan 13"],
  ["2026-12-30", "Dec 30, 2026"],
])("labels %s on 20 January as %s", (date, expected) => {
  expect(formatDayLabel(date, "2027-01-20")).toBe(expected);
});
