import { screen } from "@testing-library/react-native";

import { createErrorResponse, getButton, mockApi, renderScreen } from "../../../testing";
import {
  createConflict,
  createEvent,
  createShift,
  createStatus,
  createTime,
  mockAttendance,
} from "../../../testing/attendanceFactories";
import { DayDetailScreen } from "./DayDetailScreen";

const AFTERNOON_SHIFT = createShift({
  start: createTime("13:00", 13),
  end: createTime("15:52", 13),
  minutes: 172,
});

async function renderDay(january) {
  const dailyTotals = [{ date: "2027-01-13", minutes: 372, estimatedPay: 11470 }];
  mockAttendance(createStatus(), { dailyTotals, ...january });
  const result = await renderScreen(<DayDetailScreen route={{ params: { date: "2027-01-13" } }} />);
  await screen.findByText("6h12m · $114.70 estimated");
  return result;
}

it("lists the day's shifts and the break between them", async () => {
  await renderDay({ shifts: [createShift(), AFTERNOON_SHIFT] });

  expect(screen.getByText("09:10 – 12:30")).toBeOnTheScreen();
  expect(screen.getByText("Break · 30m")).toBeOnTheScreen();
  expect(screen.getByText("2h52m")).toBeOnTheScreen();
});

it("shows no break after a voided shift", async () => {
  await renderDay({ shifts: [createShift({ isVoided: true }), AFTERNOON_SHIFT] });

  expect(screen.getByText("Not counted")).toBeOnTheScreen();
  expect(screen.queryByText(/Break/)).toBeNull();
});

it.each([
  [{ isRecordedOffline: true }, "Recorded offline"],
  [{ needsCorrection: true, correctedBy: "membership-9" }, "Corrected"],
  [{ needsCorrection: true }, "Needs correction"],
  [{ correctedBy: "membership-9" }, "Corrected"],
  [{ end: null, minutes: null }, "Counts once it ends"],
  [{ end: createTime("07:10", 14) }, "09:10 – Thu 07:10"],
])("marks a shift with %j", async (overrides, expectedText) => {
  await renderDay({ shifts: [createShift(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [{}, "Ended work"],
  [{ isRecordedOffline: true, serverTime: createTime("16:05", 13) }, "Ended work · synced 16:05"],
  [{ deviceTime: createTime("15:22", 13) }, "Ended work · phone showed 15:22"],
  [{ source: "correction", serverTime: createTime("08:00", 14) }, "Ended by a request · Jan 14"],
])("describes an event with %j", async (overrides, expectedLabel) => {
  const events = [createEvent(createTime("15:52:30", 13), { type: "out", ...overrides })];

  await renderDay({ shifts: [createShift({ events })] });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText("15:52:30")).toBeOnTheScreen();
});

it("describes the two events of an approval", async () => {
  const approval = { source: "correction", serverTime: createTime("08:00", 14) };
  const events = [
    createEvent(createTime("09:00", 13), approval),
    createEvent(createTime("12:30", 13), { ...approval, type: "out" }),
  ];

  await renderDay({ shifts: [createShift({ events })] });

  expect(screen.getByText("Start corrected · Jan 14")).toBeOnTheScreen();
  expect(screen.getByText("End corrected · Jan 14")).toBeOnTheScreen();
});

it("says when a day has no shifts", async () => {
  await renderDay({ shifts: [createShift({ start: createTime("09:00", 14) })] });

  expect(screen.getByText("No shifts on this day")).toBeOnTheScreen();
});

it("dismisses a conflict after confirmation", async () => {
  const requests = mockApi("POST /attendance/conflicts/:id/dismiss");
  const { user } = await renderDay({ conflicts: [createConflict()] });
  mockAttendance(createStatus(), { conflicts: [createConflict({ isResolved: true })] });

  await user.press(getButton("Dismiss"));
  await user.press(getButton("Dismiss tap"));

  expect(await screen.findByText("Settled")).toBeOnTheScreen();
  expect(requests).toMatchObject([{ params: { id: "conflict-1" } }]);
});

it("keeps the confirmation open when a dismissal fails", async () => {
  mockApi("POST /attendance/conflicts/:id/dismiss", createErrorResponse(500, "internal_error"));
  const { user } = await renderDay({ conflicts: [createConflict()] });

  await user.press(getButton("Dismiss"));
  await user.press(getButton("Dismiss tap"));

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(getButton("Dismiss tap")).toBeOnTheScreen();
});
