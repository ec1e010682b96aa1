import { screen } from "@testing-library/react-native";

import { createErrorResponse, getButton, mockApi } from "../../testing";
import { createStatus } from "../../testing/attendanceFactories";
import { createUnsettledItem } from "../../testing/payrollFactories";
import { mockPayroll, renderPayroll } from "../../testing/payrollScreens";

const CLOSED_AT = "2027-01-03T10:00:00-05:00";

beforeEach(() => {
  mockApi("GET /attendance/status", createStatus());
});

it("closes the month after a confirmation", async () => {
  const requests = mockApi("POST /payroll/close", () => mockPayroll({ closedAt: CLOSED_AT }));
  const { user } = await renderPayroll();

  await user.press(getButton("Close December"));
  await user.press(getButton("Close month"));

  expect(await screen.findByText("December 2026 · closed")).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([{ month: "2026-12" }]);
});

it("offers the export as the next step of a closed month", async () => {
  await renderPayroll({ closedAt: CLOSED_AT });

  expect(getButton("Export December")).toBeOnTheScreen();
});

it("reopens the month after a confirmation", async () => {
  mockApi("POST /payroll/reopen", () => mockPayroll());
  const { user } = await renderPayroll({ closedAt: CLOSED_AT });

  await user.press(screen.getByText("Reopen"));
  await user.press(getButton("Reopen month"));

  expect(await screen.findByText("December 2026 · open")).toBeOnTheScreen();
});

it.each([
  ["has not ended", { hasEnded: false }],
  ["has an open shift", { unsettledItems: [createUnsettledItem("open_shift")] }],
])("does not offer to close a month that %s", async (_, overrides) => {
  await renderPayroll(overrides);

  expect(screen.queryByRole("button", { name: "Close December" })).toBeNull();
});

it("offers to close a month that only has shifts to check", async () => {
  await renderPayroll({ unsettledItems: [createUnsettledItem("offline_shift")] });

  expect(getButton("Close December")).toBeOnTheScreen();
});

it("shows a refusal, and loads what caused it", async () => {
  mockApi("POST /payroll/close", () => {
    mockPayroll({ unsettledItems: [createUnsettledItem("pending_correction")] });
    return createErrorResponse(409, "month_unsettled");
  });
  const { user } = await renderPayroll();

  await user.press(getButton("Close December"));
  await user.press(getButton("Close month"));

  expect(await screen.findByText(/^Something new came in/)).toBeOnTheScreen();
  expect(
    await screen.findByText(/^1 correction to settle/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
