import {
  createStatus,
  createTap,
  createTime,
  createWorkingStatus,
} from "../../testing/attendanceFactories";
import {
  deriveClockState,
  getCooldownSeconds,
  getTodayMinutes,
  getWeekMinutes,
  getWorkplaceDate,
  isShiftOverdue,
} from "./clockState";
import { TAP_QUEUE_STORE } from "./tapQueue";

const START_TAP = createTap("in", createTime("09:00"));
const END_TAP = createTap("out", createTime("10:35"));

function deriveState(status, queue = {}) {
  return deriveClockState(status, { ...TAP_QUEUE_STORE.initialData, ...queue });
}

function getInstant(time, day) {
  return Date.parse(createTime(time, day));
}

function createEndedStatus(lastTapKey) {
  return createStatus({
    lastTap: { idempotencyKey: lastTapKey, type: "out", effectiveTime: END_TAP.time.timestamp },
    completedTodayMinutes: 95,
  });
}

describe("deriveClockState", () => {
  it("is working after a pending start", () => {
    expect(deriveState(createStatus(), { pending: [START_TAP] }).startedAt).toEqual(START_TAP.time);
  });

  it("keeps an acknowledged start when the status is older", () => {
    const state = deriveState(createStatus(), { recorded: [START_TAP] });

    expect(state.startedAt).toEqual(START_TAP.time);
  });

  it("follows a status that is newer than an acknowledged start", () => {
    const state = deriveState(createEndedStatus("other-phone"), { recorded: [START_TAP] });

    expect(state.startedAt).toBeNull();
  });

  it("follows a correction that closed the shift of an acknowledged start", () => {
    const status = createWorkingStatus(START_TAP.time.timestamp, { openShift: null });

    expect(deriveState(status, { recorded: [START_TAP] }).startedAt).toBeNull();
  });

  it("does not count a shift twice when the status covers its unacknowledged taps", () => {
    const status = createEndedStatus(END_TAP.idempotencyKey);

    const state = deriveState(status, { pending: [START_TAP, END_TAP] });

    expect(getTodayMinutes(state, getInstant("12:37"))).toBe(95);
  });
});

describe("live totals", () => {
  it("adds queued shifts and the open shift to the server's minutes", () => {
    const status = createStatus({ completedTodayMinutes: 60, completedWeekMinutes: 600 });
    const pending = [START_TAP, END_TAP, createTap("in", createTime("12:00"))];
    const now = getInstant("12:37:59");

    const state = deriveState(status, { pending });

    expect([getTodayMinutes(state, now), getWeekMinutes(state, now)]).toEqual([192, 732]);
  });

  it("starts a new day at the workplace's midnight without a new status", () => {
    const status = createStatus({ completedTodayMinutes: 60, completedWeekMinutes: 600 });
    const now = getInstant("00:00", 21);

    const state = deriveState(status, { pending: [START_TAP, END_TAP] });

    expect(getWorkplaceDate(status, now)).toBe("2027-01-21");
    expect([getTodayMinutes(state, now), getWeekMinutes(state, now)]).toEqual([0, 695]);
  });

  it("starts a new week without a new status", () => {
    const state = deriveState(createStatus({ completedWeekMinutes: 600 }));

    expect(getWeekMinutes(state, getInstant("23:59", 24))).toBe(600);
    expect(getWeekMinutes(state, getInstant("00:00", 25))).toBe(0);
  });

  it("keeps counting an open shift past midnight", () => {
    const state = deriveState(createWorkingStatus(createTime("22:00")));

    expect(getTodayMinutes(state, getInstant("01:30", 21))).toBe(210);
  });

  it("counts elapsed time on a daylight-saving night", () => {
    const state = deriveState(createWorkingStatus("2027-03-14T01:49:00-05:00"));

    expect(getTodayMinutes(state, Date.parse("2027-03-14T03:15:00-04:00"))).toBe(26);
  });
});

describe("limits", () => {
  const state = deriveState(createStatus(), { pending: [START_TAP] });

  it.each([
    ["09:00:10", 50],
    ["09:01:00", 1],
    ["09:01:01", 0],
    ["08:59:30", 60],
    ["08:00:00", 0],
  ])("at %s, a tap at 09:00 leaves a cooldown of %i seconds", (time, expectedSeconds) => {
    expect(getCooldownSeconds(state, getInstant(time))).toBe(expectedSeconds);
  });

  it("marks a shift overdue after 16 hours", () => {
    expect(isShiftOverdue(state, getInstant("01:00:00", 21))).toBe(false);
    expect(isShiftOverdue(state, getInstant("01:00:01", 21))).toBe(true);
  });
});
