import { screen } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  createNetworkError,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import { createTime, mockAttendance } from "../../testing/attendanceFactories";
import { createCorrection, mockCorrections } from "../../testing/correctionFactories";
import { CorrectionsScreen } from "./CorrectionsScreen";

const DECIDE_ROUTE = "POST /corrections/:id/decide";
const PENDING = createCorrection({ canDecide: true });
const DECISION = { reviewerName: "Dana Ortiz", decidedAt: createTime("09:00") };

async function renderList(corrections = [PENDING]) {
  mockAttendance();
  mockCorrections(corrections);
  const result = await renderScreen(<CorrectionsScreen />, { me: createAdminMe() });
  await screen.findByText(/waiting for you/);
  return result;
}

function mockDecision() {
  return mockApi(DECIDE_ROUTE, ({ body }) => {
    const decided = createCorrection({ ...DECISION, ...body });
    mockCorrections([decided]);
    return decided;
  });
}

it("shows the original beside the proposed times, with the difference", async () => {
  await renderList();

  expect(
    screen.getByLabelText("Original 09:10 – 12:30. Proposed 09:00 – 12:30. 10 minutes more."),
  ).toBeOnTheScreen();
});

it("compares an approved open shift with no end, not with the time of filing", async () => {
  const openShift = { wasShiftOpen: true, originalEnd: createTime("17:20", 19) };
  const { user } = await renderList([
    createCorrection({ ...DECISION, ...openShift, status: "approved", differenceMinutes: -8920 }),
  ]);

  await user.press(screen.getByRole("tab", { name: "Decided" }));

  expect(await screen.findByText("09:10, no end")).toBeOnTheScreen();
  expect(screen.getByText("+3h30m")).toBeOnTheScreen();
});

it("adds the dates when a request moves the shift to another day", async () => {
  const times = { proposedStart: createTime("09:10", 12), proposedEnd: createTime("12:30", 12) };
  await renderList([createCorrection(times)]);

  expect(screen.getByText("Jan 12, 09:10 – 12:30")).toBeOnTheScreen();
});

it("approves in one step and empties the list", async () => {
  const requests = mockDecision();
  const { user } = await renderList();

  await user.press(getButton("Approve"));

  expect(await screen.findByText("All settled")).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { status: "approved" } }]);
});

it("sends no rejection without a note", async () => {
  const requests = mockDecision();
  const { user } = await renderList();

  await user.press(getButton("Reject"));
  await user.press(getButton("Reject request"));

  expect(await screen.findByText("Write a note to say why.")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it("lists a rejection under Decided with its note", async () => {
  mockDecision();
  const { user } = await renderList();
  await user.press(getButton("Reject"));
  await enterText("Note", "Jun opened.");
  await user.press(getButton("Reject request"));
  await screen.findByText("All settled");

  await user.press(screen.getByRole("tab", { name: "Decided" }));

  expect(await screen.findByText("“Jun opened.”")).toBeOnTheScreen();
});

it("keeps the note when the rejection fails", async () => {
  mockApi(DECIDE_ROUTE, createNetworkError());
  const { user } = await renderList();
  await user.press(getButton("Reject"));
  await enterText("Note", "Jun opened.");

  await user.press(getButton("Reject request"));

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Jun opened.")).toBeOnTheScreen();
});

it("says who decided first", async () => {
  const details = { status: "rejected", name: "Jun Lee" };
  mockApi(DECIDE_ROUTE, createErrorResponse(409, "correction_decided", { details }));
  const { user } = await renderList();

  await user.press(getButton("Approve"));

  expect(await screen.findByText("Jun Lee already rejected this")).toBeOnTheScreen();
});

it("names the closed month that blocks an approval", async () => {
  mockApi(
    DECIDE_ROUTE,
    createErrorResponse(409, "month_closed", { details: { month: "2026-12" } }),
  );
  const { user } = await renderList();

  await user.press(getButton("Approve"));

  expect(await screen.findByText(/December 2026 is closed/)).toBeOnTheScreen();
});

it("offers no decision on a request that another admin must decide", async () => {
  await renderList([createCorrection({ canDecide: false })]);

  expect(screen.getByText(/Waiting for another manager/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
});
