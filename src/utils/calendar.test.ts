import { addDays, addMonths, countDaysBetween, listMonthDates, listMonthWeeks } from "./calendar";

it.each([
  ["2027-01", -1, "2026-12"],
  ["2026-12", 1, "2027-01"],
  ["2027-01-31", 1, "2027-02"],
])("adds to %s %i months", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

it("adds days across a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

it("counts calendar days between wall-clock dates, not elapsed time", () => {
  expect(countDaysBetween("2027-01-13T23:59:00-05:00", "2027-01-14T00:01:00-05:00")).toBe(1);
});

it("lists the 29 dates of a leap February", () => {
  expect(listMonthDates("2028-02").at(-1)).toBe("2028-02-29");
});

it("pads the first week of a calendar that starts on Monday", () => {
  const weeks = listMonthWeeks("2027-01", 1);

  expect(weeks).toHaveLength(5);
  expect(weeks[0]).toEqual([null, null, null, null, "2027-01-01", "2027-01-02", "2027-01-03"]);
});

it("pads the last week of a calendar that starts on Sunday", () => {
  expect(listMonthWeeks("2027-01", 0)[5]).toEqual(["2027-01-31", ...Array(6).fill(null)]);
});
