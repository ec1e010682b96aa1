import { screen, waitFor } from "@testing-library/react-native";

import { createUserStore } from "../../services/storage/userStore";
import { TAP_QUEUE_STORE } from "../../services/taps/tapQueue";
import {
  createAdminMe,
  createErrorResponse,
  createMe,
  createMembership,
  createNetworkError,
  createWorkplace,
  getButton,
  mockApi,
  renderScreen,
  setOnline,
} from "../../testing";
import {
  createConflict,
  createShift,
  createStatus,
  createTap,
  createTime,
  mockAttendance,
} from "../../testing/attendanceFactories";
import { MemberRecordsScreen, RecordsScreen } from "./RecordsScreen";

const WORKED_MONTH = {
  shifts: [createShift()],
  dailyTotals: [{ date: "2027-01-13", minutes: 95, estimatedPay: 120000 }],
  totalMinutes: 720,
  estimatedPay: 120000,
};

async function renderRecords(january = {}, { element = <RecordsScreen />, me } = {}) {
  const requests = mockAttendance(createStatus(), { ...WORKED_MONTH, ...january });
  const result = await renderScreen(element, { me });
  await screen.findByText("720 minutes");
  return { ...result, requests };
}

async function storePendingTap() {
  mockApi("POST /attendance/tap", createNetworkError());
  const pending = [createTap("in", createTime("09:02"))];
  await createUserStore(TAP_QUEUE_STORE, "user-1").update((queue) => ({ ...queue, pending }));
}

it("shows each day's time, the month's total and the server's estimate", async () => {
  await renderRecords();

  expect(getButton("Wednesday, January 13, 1 hour 35 minutes")).toHaveTextContent(/1h35m/);
  expect(screen.getByText("$1,200.00")).toBeOnTheScreen();
  expect(screen.getByText("at $18.50 an hour")).toBeOnTheScreen();
});

it("shows pay in a currency without minor units", async () => {
  const workplace = createWorkplace({ currency: "KRW", currencyDigits: 0 });

  await renderRecords({}, { me: createMe({ memberships: [createMembership({ workplace })] }) });

  expect(screen.getByText("₩120,000")).toBeOnTheScreen();
});

it.each([
  [{ estimatedPay: null, hourlyRates: [] }, "Rate not set"],
  [{ hourlyRates: [1850, 1900] }, "at $18.50–$19.00 an hour"],
  [{ includesFlaggedShifts: true }, "These totals include a shift that needs correction."],
  [{ isClosed: true }, /January is closed/],
  [{ isMemberActive: false }, /You no longer work at Juniper Café/],
  [{ shifts: [] }, "No shifts this month"],
  [{ conflicts: [createConflict()] }, "Not recorded"],
])("explains a month with %j", async (january, expectedText) => {
  await renderRecords(january);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("opens Day detail from a day", async () => {
  const { user, navigationActions } = await renderRecords();

  await user.press(getButton(/January 13/));

  expect(navigationActions).toMatchObject([
    { payload: { name: "DayDetail", params: { date: "2027-01-13" } } },
  ]);
});

it("disables future days and months", async () => {
  await renderRecords();

  expect(getButton(/January 21/)).toBeDisabled();
  expect(getButton("Next month")).toBeDisabled();
});

it("has the previous month ready without a connection", async () => {
  const { user, requests } = await renderRecords();
  await waitFor(() => expect(requests.map(({ query }) => query.month)).toContain("2026-12"));
  await setOnline(false);

  await user.press(getButton("Previous month"));

  expect(await screen.findByText("No shifts this month")).toBeOnTheScreen();
});

it("marks the day of an unsynced tap", async () => {
  await storePendingTap();

  await renderRecords();

  expect(getButton("Wednesday, January 20, Pending sync")).toBeOnTheScreen();
  expect(screen.getByText("Start at 09:02")).toBeOnTheScreen();
});

it("says that the totals leave out an unsynced tap", async () => {
  await storePendingTap();

  await renderRecords();

  expect(screen.getByText(/waiting to sync aren’t counted yet/)).toBeOnTheScreen();
});

it("names the workplace for a user who has two", async () => {
  const workplace = createWorkplace({ id: "workplace-2", name: "Harbor Books" });
  const memberships = [createMembership(), createMembership({ id: "membership-2", workplace })];

  await renderRecords({}, { me: createMe({ memberships }) });

  expect(screen.getByText("Juniper Café · 1 day worked")).toBeOnTheScreen();
});

it("shows an admin a member's records without the admin's own unsynced taps", async () => {
  await storePendingTap();
  const member = { membershipId: "membership-2", displayName: "Jun Lee" };
  const element = <MemberRecordsScreen route={{ params: { ...member, month: "2027-01" } }} />;

  const { requests } = await renderRecords(member, { element, me: createAdminMe() });

  expect(requests[0].query.membershipId).toBe("membership-2");
  expect(screen.getByRole("heading", { name: "Jun Lee" })).toBeOnTheScreen();
  expect(screen.queryByText("Pending sync")).toBeNull();
});

it("shows an error instead of an empty calendar when the month fails to load", async () => {
  mockAttendance();
  mockApi("GET /shifts", createErrorResponse(503, "service_unavailable"));

  await renderScreen(<RecordsScreen />);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /January 13/ })).toBeNull();
});
