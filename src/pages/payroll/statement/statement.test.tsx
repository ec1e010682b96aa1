import { screen, waitFor } from "@testing-library/react-native";

import {
  createNetworkError,
  createWorkplace,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import {
  createPayrollMember,
  createStatement,
  createStatementShift,
} from "../../../testing/payrollFactories";
import { renderStatement } from "./renderStatement";
import { StatementButton } from "./StatementButton";

describe("renderStatement", () => {
  const workplace = createWorkplace();

  it("prints the server's figures", () => {
    const member = createPayrollMember({ totalMinutes: 30, estimatedPay: 1613 });

    const document = renderStatement(createStatement({ member }), workplace);

    expect(document).toContain("$16.13");
    expect(document).toContain("30 minutes");
  });

  it("escapes the names of the worker and the workplace", () => {
    const member = createPayrollMember({ displayName: "<b>Jun</b>" });

    const document = renderStatement(createStatement({ member }), {
      ...workplace,
      name: "A&B <i>",
    });

    expect(document).toContain("&#60;b&#62;Jun&#60;/b&#62;");
    expect(document).toContain("A&#38;B &#60;i&#62;");
  });

  it.each([
    [{ closedAt: null }, "Provisional"],
    [{ closedAt: "2027-02-03T10:00:00-05:00" }, "Final · closed on Feb 3, 2027"],
    [{ member: createPayrollMember({ estimatedPay: null }) }, "Rate not set"],
    [{ shifts: [] }, "No shifts were recorded"],
    [{ shifts: [createStatementShift({ end: null, minutes: null })] }, "Open, not counted"],
    [{ shifts: [createStatementShift({ isRecordedOffline: true })] }, "Recorded offline"],
  ])("case %# prints its state", (overrides, expectedText) => {
    expect(renderStatement(createStatement(overrides), workplace)).toContain(expectedText);
  });
});

describe("StatementButton", () => {
  async function pressButton() {
    const result = await renderScreen(
      <StatementButton membershipId="membership-2" month="2027-01" />,
    );
    await result.user.press(getButton("Share statement"));
    return result;
  }

  it("shares the month's statement as a PDF", async () => {
    const requests = mockApi("GET /payroll/statement", createStatement());

    const { sharedDocuments } = (await pressButton()).adapters.sharing;

    await waitFor(() => expect(sharedDocuments).toHaveLength(1));
    expect(sharedDocuments[0].fileName).toBe("Jun Lee statement 2027-01.pdf");
    expect(requests[0].query).toEqual({ membershipId: "membership-2", month: "2027-01" });
  });

  it("reports a failed load", async () => {
    mockApi("GET /payroll/statement", createNetworkError);

    await pressButton();

    expect(await screen.findByText("Couldn’t make the statement")).toBeOnTheScreen();
  });
});
