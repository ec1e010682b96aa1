import { screen } from "@testing-library/react-native";

import {
  createErrorResponse,
  createNetworkError,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import {
  createConflict,
  createShift,
  createStatus,
  createTime,
  mockAttendance,
} from "../../../testing/attendanceFactories";
import { createCorrection, createPreview } from "../../../testing/correctionFactories";
import { CorrectionFormScreen } from "./CorrectionFormScreen";

const PREVIEW_ROUTE = "POST /corrections/preview";
const SHIFT = createShift();
const DAY = { membershipId: SHIFT.membershipId, date: SHIFT.date };

function renderScreenWith(params, january = {}) {
  mockAttendance(createStatus(), { shifts: [SHIFT], ...january });
  return renderScreen(<CorrectionFormScreen route={{ params: { ...DAY, ...params } }} />);
}

async function renderForm(params = { shiftId: SHIFT.id }, january = {}) {
  const result = await renderScreenWith(params, january);
  await screen.findByText("Duration");
  return result;
}

async function pickTime(user, label, time) {
  await user.press(getButton(new RegExp(`^${label}`)));
  await enterText("Time picker", time);
}

async function sendRequest(user) {
  await enterText("Reason", "I opened the shop.");
  await user.press(getButton("Send request"));
}

function createTimeError(code, details) {
  return createErrorResponse(422, code, { fieldErrors: { proposedEnd: code }, details });
}

let requests;

beforeEach(() => {
  mockApi(PREVIEW_ROUTE, createPreview());
  requests = mockApi("POST /corrections", createCorrection());
});

it("sends the changed side as workplace time and omits the other", async () => {
  const { user } = await renderForm();
  await pickTime(user, "Start time", "09:00");

  await sendRequest(user);

  await screen.findByText("Request sent");
  expect(requests[0].body).toMatchObject({
    shiftId: SHIFT.id,
    proposedStart: "2027-01-13T09:00:00",
  });
  expect(requests[0].body).not.toHaveProperty("proposedEnd");
});

it("returns to the day after sending", async () => {
  const { user, navigationActions } = await renderForm();

  await sendRequest(user);

  await screen.findByText("Request sent");
  expect(navigationActions).toMatchObject([{ payload: { name: "DayDetail", params: DAY } }]);
});

it("shows the duration that the server resolved", async () => {
  mockApi(PREVIEW_ROUTE, createPreview({ proposedMinutes: 235 }));

  await renderForm();

  expect(await screen.findByText("3h55m")).toBeOnTheScreen();
});

it("requires both times and a reason for a missed shift", async () => {
  const { user } = await renderForm({});

  await user.press(getButton("Send request"));

  expect(await screen.findByText("Choose the start time.")).toBeOnTheScreen();
  expect(screen.getByText("Choose the end time.")).toBeOnTheScreen();
  expect(screen.getByText("Say what happened.")).toBeOnTheScreen();
});

it("refuses a reason under 5 characters", async () => {
  const { user } = await renderForm();
  await enterText("Reason", "late");

  await user.press(getButton("Send request"));

  expect(await screen.findByText("Write at least 5 characters.")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it("sends a removal with a preset reason", async () => {
  const { user } = await renderForm();
  await user.press(screen.getByRole("tab", { name: "Remove shift" }));
  await user.press(screen.getByRole("radio", { name: "Tapped by mistake" }));

  await user.press(getButton("Send request"));

  await screen.findByText("Request sent");
  expect(requests[0].body).toMatchObject({ type: "void", reason: "Tapped by mistake" });
});

it("names the shift that the times overlap", async () => {
  const details = { start: createTime("13:00", 13), end: createTime("15:52", 13) };
  mockApi(PREVIEW_ROUTE, createTimeError("shift_overlap", details));

  await renderForm();

  expect(await screen.findByText(/overlaps the shift of Jan 13, 13:00 – 15:52/)).toBeOnTheScreen();
});

it("reports unchanged times only on submission", async () => {
  mockApi(PREVIEW_ROUTE, () => createTimeError("shift_unchanged"));
  mockApi("POST /corrections", () => createTimeError("shift_unchanged"));
  const { user } = await renderForm();
  await screen.findByLabelText("3 hours 20 minutes");
  expect(screen.queryByText("Change the start or the end first.")).toBeNull();

  await sendRequest(user);

  expect(await screen.findByText("Change the start or the end first.")).toBeOnTheScreen();
});

it("asks which of a repeated time is meant, and sends its offset", async () => {
  const details = { earlier: "2027-01-14T01:30:00-04:00", later: "2027-01-14T01:30:00-05:00" };
  mockApi(PREVIEW_ROUTE, ({ body }) =>
    body.proposedEnd === "2027-01-14T01:30:00"
      ? createTimeError("time_ambiguous", details)
      : createPreview(),
  );
  const { user } = await renderForm();
  await pickTime(user, "End time", "01:30");

  await user.press(await screen.findByText("The second 01:30"));
  await sendRequest(user);

  await screen.findByText("Request sent");
  expect(requests[0].body.proposedEnd).toBe(details.later);
});

it("retries a failed submission with the same idempotency key", async () => {
  const failedRequests = mockApi("POST /corrections", createNetworkError());
  const { user } = await renderForm();
  await sendRequest(user);
  const retryButton = await screen.findByText("Retry");
  const retriedRequests = mockApi("POST /corrections", createCorrection());

  await user.press(retryButton);

  await screen.findByText("Request sent");
  expect(retriedRequests[0].body).toEqual(failedRequests[0].body);
});

it("sends the exact time and the id of a tap conflict", async () => {
  const conflict = createConflict({ effectiveTime: createTime("17:00:42", 13) });
  const { user } = await renderForm({ conflictId: conflict.id }, { conflicts: [conflict] });
  await pickTime(user, "Start time", "13:00");

  await sendRequest(user);

  await screen.findByText("Request sent");
  expect(requests[0].body).toMatchObject({
    type: "add",
    proposedEnd: conflict.effectiveTime,
    conflictIds: [conflict.id],
  });
});

it("warns that the month is closed", async () => {
  mockApi(PREVIEW_ROUTE, createPreview({ closedMonth: "2027-01" }));

  await renderForm();

  expect(await screen.findByText(/January 2027 is closed/)).toBeOnTheScreen();
});

it("says when the shift is no longer in the month", async () => {
  await renderScreenWith({ shiftId: "moved-shift" });

  expect(await screen.findByText("This record has changed")).toBeOnTheScreen();
});

describe("an admin's correction for another member", () => {
  const params = { membershipId: "membership-2", shiftId: SHIFT.id };

  async function saveAndApprove() {
    const { user } = await renderForm(params);
    await enterText("Reason", "They opened the shop.");
    await user.press(getButton("Save and approve"));
  }

  it("is approved when it is saved", async () => {
    mockApi("POST /corrections/:id/decide", createCorrection({ status: "approved" }));

    await saveAndApprove();

    expect(await screen.findByText("Correction approved")).toBeOnTheScreen();
  });

  it("is reported as saved when only the approval fails", async () => {
    mockApi("POST /corrections/:id/decide", createNetworkError());

    await saveAndApprove();

    expect(await screen.findByText("Saved, but not approved yet")).toBeOnTheScreen();
  });

  it("is only a request in a closed month", async () => {
    await renderForm(params, { isClosed: true });

    expect(getButton("Send request")).toBeOnTheScreen();
  });
});
