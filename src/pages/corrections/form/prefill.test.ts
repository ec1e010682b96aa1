import {
  createConflict,
  createMonthRecords,
  createShift,
  createTime,
} from "../../../testing/attendanceFactories";
import { createPrefill } from "./prefill";

function createTapConflict(type, time, day = 13) {
  return createConflict({ id: `${type}-${time}`, type, effectiveTime: createTime(time, day) });
}

function prefillConflict(conflict, records) {
  const params = { membershipId: "membership-1", date: conflict.date, conflictId: conflict.id };
  return createPrefill(createMonthRecords({ conflicts: [conflict], ...records }), params);
}

it.each([0, 1])("adds one shift for a start and an end, opened from tap %i", (index) => {
  const conflicts = [createTapConflict("in", "13:00"), createTapConflict("out", "17:00")];

  expect(prefillConflict(conflicts[index], { conflicts, shifts: [createShift()] })).toEqual({
    shift: null,
    start: createTime("13:00", 13),
    end: createTime("17:00", 13),
    conflicts,
  });
});

it("does not pair taps that are more than 24 hours apart", () => {
  const conflicts = [createTapConflict("in", "09:00"), createTapConflict("out", "17:00", 14)];

  expect(prefillConflict(conflicts[0], { conflicts }).end).toBeNull();
});

it("moves the start of the day's shift to an earlier start tap", () => {
  const shift = createShift();

  expect(prefillConflict(createTapConflict("in", "08:45"), { shifts: [shift] })).toMatchObject({
    shift,
    start: createTime("08:45", 13),
    end: shift.end,
  });
});

it("ends a flagged shift at a late end tap", () => {
  const shift = createShift({ end: createTime("10:00", 14), needsCorrection: true });

  expect(prefillConflict(createTapConflict("out", "17:00"), { shifts: [shift] })).toMatchObject({
    shift,
    end: createTime("17:00", 13),
  });
});

it("does not stretch a shift that a tap ended to a later end tap", () => {
  const prefill = prefillConflict(createTapConflict("out", "17:00"), { shifts: [createShift()] });

  expect(prefill).toMatchObject({ shift: null, start: null });
});

it("ignores voided shifts", () => {
  const shifts = [createShift({ isVoided: true })];

  expect(prefillConflict(createTapConflict("in", "08:45"), { shifts }).shift).toBeNull();
});
