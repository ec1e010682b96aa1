import { screen } from "@testing-library/react-native";

import {
  createErrorResponse,
  createMe,
  createMembership,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import {
  createShift,
  createStatus,
  createTime,
  mockAttendance,
} from "../../testing/attendanceFactories";
import { createCorrection, mockCorrections } from "../../testing/correctionFactories";
import { DayDetailScreen } from "../records/day/DayDetailScreen";
import { RecordsScreen } from "../records/RecordsScreen";

const DAY_DETAIL = <DayDetailScreen route={{ params: { date: "2027-01-13" } }} />;

function renderDay(corrections, january = {}, options = {}) {
  mockAttendance(createStatus(), { shifts: [createShift()], ...january });
  mockCorrections(corrections);
  return renderScreen(DAY_DETAIL, options);
}

function queryRequestButton() {
  return screen.queryByRole("button", { name: "Request correction" });
}

it("tags a shift Pending and offers no second request", async () => {
  await renderDay([createCorrection()]);

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(queryRequestButton()).toBeNull();
});

it("shows the decision, its note and the original times", async () => {
  const decision = {
    reviewerName: "Dana Ortiz",
    reviewNote: "Thanks.",
    decidedAt: createTime("09:00"),
  };
  const shift = createShift({ id: createShift().id, start: createTime("09:00", 13) });
  await renderDay([createCorrection({ status: "approved", ...decision })], { shifts: [shift] });

  expect(await screen.findByText("Approved by Dana Ortiz today")).toBeOnTheScreen();
  expect(screen.getByText("“Thanks.”")).toBeOnTheScreen();
  expect(screen.getByText("09:10 – 12:30")).toBeOnTheScreen();
});

it("shows a pending missed shift on a day without shifts", async () => {
  const noOriginal = { shiftId: null, originalStart: null, originalEnd: null };
  await renderDay([createCorrection({ type: "add", ...noOriginal })], { shifts: [] });

  expect(await screen.findByText("No record")).toBeOnTheScreen();
  expect(screen.queryByText("No shifts on this day")).toBeNull();
});

it("names the admin who filed for the worker", async () => {
  await renderDay([createCorrection({ requestedBy: "membership-9", requesterName: "Dana Ortiz" })]);

  expect(await screen.findByText("Filed by Dana Ortiz")).toBeOnTheScreen();
});

it("withdraws after a confirmation", async () => {
  const withdrawn = createCorrection({ status: "withdrawn", decidedAt: createTime("12:37") });
  const { user } = await renderDay([createCorrection({ canWithdraw: true })]);
  mockApi("POST /corrections/:id/withdraw", () => {
    mockCorrections([withdrawn]);
    return withdrawn;
  });

  await user.press(await screen.findByText("Withdraw"));
  await user.press(getButton("Withdraw request"));

  expect(await screen.findByText("Withdrawn today")).toBeOnTheScreen();
});

it("offers no request for the worker's own running shift", async () => {
  await renderDay([], { shifts: [createShift({ end: null, minutes: null })] });

  await screen.findByText("Counts once it ends");
  expect(queryRequestButton()).toBeNull();
});

it("offers a former member no request in a closed month", async () => {
  const me = createMe({ memberships: [createMembership({ active: false })] });
  await renderDay([], { isClosed: true }, { me });

  await screen.findByText("09:10 – 12:30");
  expect(screen.queryByRole("button", { name: /Request correction|Add a missed/ })).toBeNull();
});

it("says when the requests could not be loaded", async () => {
  mockAttendance();
  mockApi("GET /corrections/by-month", createErrorResponse(500, "internal_error"));

  await renderScreen(DAY_DETAIL);

  expect(await screen.findByText(/Couldn’t load the correction requests/)).toBeOnTheScreen();
});

it("counts and lists a pending request in Records", async () => {
  mockAttendance();
  mockCorrections([createCorrection()]);

  await renderScreen(<RecordsScreen />);

  expect(await screen.findByText(/1 correction pending/)).toBeOnTheScreen();
  expect(screen.getByText("Start 09:10 → 09:00")).toBeOnTheScreen();
});
