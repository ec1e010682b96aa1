import { createShift, createTime } from "../../../testing/attendanceFactories";
import { applyDate, applyTime, createInitialValues } from "./values";

const TODAY = "2027-01-20";
const shift = createShift({ start: createTime("22:00", 13), end: createTime("06:00", 14) });
const NIGHT_VALUES = createInitialValues({ shift, ...shift, conflicts: [] }, shift.date);

it.each([
  ["23:30", "2027-01-13"],
  ["05:00", "2027-01-14"],
])("puts an end at %s on %s after a start at 22:00", (time, expectedDate) => {
  expect(applyTime(NIGHT_VALUES, "end", time, TODAY).endDate).toBe(expectedDate);
});

it("does not move the end to a day that has not begun", () => {
  expect(applyTime(NIGHT_VALUES, "end", "05:00", "2027-01-13").endDate).toBe("2027-01-13");
});

it("keeps an end date that the user chose", () => {
  const values = applyDate(NIGHT_VALUES, "end", "2027-01-14");

  expect(applyTime(values, "end", "22:00", TODAY).endDate).toBe("2027-01-14");
});

it("moves the end date with the start date", () => {
  expect(applyDate(NIGHT_VALUES, "start", "2027-01-10")).toMatchObject({
    endDate: "2027-01-11",
    endTimestamp: "",
  });
});
