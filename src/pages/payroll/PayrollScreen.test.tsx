import { fireEvent, screen } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import { createStatus } from "../../testing/attendanceFactories";
import { createPayrollMember, createUnsettledItem } from "../../testing/payrollFactories";
import { mockPayroll, renderPayroll } from "../../testing/payrollScreens";
import { PayrollScreen } from "./PayrollScreen";

function renderCurrentMonth() {
  return renderScreen(<PayrollScreen route={{ params: undefined }} />, { me: createAdminMe() });
}

beforeEach(() => {
  mockApi("GET /attendance/status", createStatus());
});

describe("summary", () => {
  it("shows the server's totals", async () => {
    await renderPayroll({ estimatedPay: 1420840, totalMinutes: 44525, nightMinutes: 90 });

    expect(screen.getByText("$14,208.40")).toBeOnTheScreen();
    expect(screen.getByText("742h05m")).toBeOnTheScreen();
    expect(screen.getByText("Night 1h30m · Overtime 0m")).toBeOnTheScreen();
  });

  it("moves to the previous month", async () => {
    const { user } = await renderPayroll();

    await user.press(getButton("Previous month"));

    expect(await screen.findByText("November 2026 · open")).toBeOnTheScreen();
  });

  it("leads from the current month to a previous month that is still open", async () => {
    mockPayroll();
    const { user } = await renderCurrentMonth();
    await screen.findByText("December isn’t closed yet.");

    await user.press(screen.getByText("View"));

    expect(screen.getByText("December 2026 · open")).toBeOnTheScreen();
  });

  it("reads the touched day of the chart", async () => {
    await renderPayroll();
    const chart = screen.getByRole("adjustable", { name: "Hours per day" });
    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 307 } } });
    expect(screen.getByText("Dec 10 · 8h00m")).toBeOnTheScreen();

    fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 25 } });

    expect(screen.getByText("Dec 3 · 0m")).toBeOnTheScreen();
  });

  it("steps through the chart with a screen reader", async () => {
    await renderPayroll();
    const chart = screen.getByRole("adjustable", { name: "Hours per day" });

    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

    expect(chart).toHaveAccessibilityValue({ text: "Friday, December 11 · 0 minutes" });
  });

  it("explains a month without shifts", async () => {
    await renderPayroll({ totalMinutes: 0 });

    expect(screen.getByText("No hours in December")).toBeOnTheScreen();
  });

  it("offers Retry after a failed load", async () => {
    mockApi("GET /payroll", () => createErrorResponse(500, "internal_error"));
    const { user } = await renderCurrentMonth();
    await screen.findByText("Couldn’t load this");
    mockPayroll();

    await user.press(getButton("Retry"));

    expect(await screen.findByText("Jun Lee")).toBeOnTheScreen();
  });
});

describe("members", () => {
  it("opens a member's records at the month", async () => {
    const { user, navigationActions } = await renderPayroll();

    await user.press(getButton(/Jun Lee/));

    expect(navigationActions.at(-1)?.payload).toMatchObject({
      name: "MemberRecords",
      params: { membershipId: "membership-2", month: "2026-12" },
    });
  });

  it("marks a former member", async () => {
    await renderPayroll({ members: [createPayrollMember({ isActive: false })] });

    expect(screen.getByText("Jun Lee (former)")).toBeOnTheScreen();
  });

  it("shows the range of a changed rate", async () => {
    await renderPayroll({ members: [createPayrollMember({ hourlyRates: [1900, 2000] })] });

    expect(screen.getByText("8h00m · $19.00–$20.00")).toBeOnTheScreen();
  });

  it("says that the total leaves out a member without a rate", async () => {
    await renderPayroll({
      members: [createPayrollMember({ estimatedPay: null, hourlyRates: [] })],
    });

    expect(screen.getByText("Rate not set")).toBeOnTheScreen();
    expect(screen.getByText("The pay leaves out 1 person without a rate.")).toBeOnTheScreen();
  });

  it("mounts only the best-paid rows of 1,500", async () => {
    const members = Array.from({ length: 1500 }, (_, index) =>
      createPayrollMember({
        membershipId: `id-${index}`,
        displayName: `Member ${index}`,
        estimatedPay: index,
      }),
    );

    await renderPayroll({ members });

    const rows = screen.getAllByText(/^Member \d+$/);
    expect(rows[0]).toHaveTextContent("Member 1499");
    expect(rows.length).toBeLessThan(50);
  });
});

describe("notices", () => {
  it.each([
    [["open_shift"], "1 open shift to settle before you close December."],
    [
      ["pending_correction", "pending_correction", "open_shift", "offline_shift"],
      "2 corrections and 1 open shift to settle before you close December.",
    ],
    [
      ["pending_correction", "open_shift", "missing_rate"],
      "1 correction, 1 open shift and 1 missing rate to settle before you close December.",
    ],
    [["offline_shift"], "1 record is worth a check before you close December."],
  ] as const)("describes %j", async (types, expectedText) => {
    await renderPayroll({ unsettledItems: types.map((type) => createUnsettledItem(type)) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("warns that the overtime of a closed month is out of date", async () => {
    await renderPayroll({ closedAt: "2027-01-03T10:00:00-05:00", isOvertimeOutdated: true });

    expect(screen.getByText(/^Hours at the end of November changed/)).toBeOnTheScreen();
  });
});
