import { screen } from "@testing-library/react-native";

import type { ContractResponse } from "../../../api/generated/types.gen";
import {
  API_URL,
  createAdminMe,
  createErrorResponse,
  createMe,
  createMembership,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import {
  createContract,
  createDraft,
  createProposal,
  createSignedContract,
  mockContractChange,
  mockContracts,
} from "../../../testing/contractFactories";
import { ContractScreen } from "./ContractScreen";

const formerMe = createMe({ memberships: [createMembership({ active: false })] });

async function renderContract(contracts: ContractResponse[], me = createMe()) {
  mockContracts(...contracts);
  const params = { contractId: contracts[0].id };
  const result = await renderScreen(<ContractScreen route={{ params }} />, { me });
  await screen.findByText("Weekly hours");
  return result;
}

function renderAsAdmin(contract: ContractResponse) {
  const me = createAdminMe();
  const otherAdmin = createMembership({ id: "membership-3", role: "admin" });
  const items = [...me.memberships, createMembership({ id: "membership-2" }), otherAdmin];
  mockApi("GET /memberships", { items, nextCursor: null });
  return renderContract([contract], me);
}

describe("for the worker", () => {
  it("shows the terms and the special terms", async () => {
    await renderContract([createContract()]);

    for (const text of ["May 1, 2099", "No end date", "$18.50", "Barista", "One staff meal."]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("marks what changed since the last signed version", async () => {
    const previousSigned = createSignedContract();
    const fields = { ...previousSigned.fields, hourlyRate: 1950 };
    const specialTerms = ["One staff meal.", "No Sundays."];

    await renderContract([createContract({ version: 2, fields, specialTerms, previousSigned })]);

    expect(screen.getByLabelText("Hourly wage, $19.50, was $18.50")).toBeOnTheScreen();
    expect(screen.getAllByText("New")).toHaveLength(1);
    expect(screen.getByText("Removed")).toBeOnTheScreen();
    expect(screen.getByText("No Thursday evenings.")).toBeOnTheScreen();
  });

  it("lists each version in the history with its timestamps", async () => {
    const firstVersion = createSignedContract({ status: "superseded" });

    await renderContract([createContract({ version: 2 }), firstVersion]);

    expect(await screen.findByRole("button", { name: /v1/ })).toHaveTextContent(
      /Last signed.*Sent Jan 18, 2027, 09:10\sSigned Jan 19, 2027, 14:30/,
    );
  });

  it("lets a former member print and share the PDF", async () => {
    const { user, adapters } = await renderContract([createSignedContract()], formerMe);

    await user.press(getButton("Open PDF"));
    await user.press(getButton("Share"));

    const file = { url: `${API_URL}/media/pdf-key`, fileName: "Contract v1 Mina Kim.pdf" };
    expect(adapters.sharing.printedFiles).toMatchObject([file]);
    expect(adapters.sharing.sharedFiles).toMatchObject([file]);
  });

  it("keeps the PDF's file name within 255 bytes", async () => {
    const contract = createSignedContract({ workerName: "김".repeat(100) });
    const { user, adapters } = await renderContract([contract]);

    await user.press(getButton("Share"));

    expect(Buffer.byteLength(adapters.sharing.sharedFiles[0].fileName)).toBeLessThan(255);
  });

  it("offers Retry when the PDF cannot be downloaded", async () => {
    const { user, adapters } = await renderContract([createSignedContract()]);
    adapters.sharing.error = new Error("connection lost");
    await user.press(getButton("Share"));
    adapters.sharing.error = null;

    await user.press(await screen.findByRole("button", { name: "Retry" }));

    expect(adapters.sharing.sharedFiles).toHaveLength(1);
  });

  it("gives a former member no signature pad", async () => {
    await renderContract([createContract()], formerMe);

    expect(screen.getByText(/You no longer work here/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Signature pad")).toBeNull();
  });

  it("offers Retry when the contract fails to load", async () => {
    mockApi("GET /contracts/:id", createErrorResponse(500, "internal_error"));
    const params = { contractId: "contract-1" };
    const { user } = await renderScreen(<ContractScreen route={{ params }} />);
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockContracts(createSignedContract(), createContract({ version: 2 }));

    await user.press(retryButton);

    expect(await screen.findByRole("button", { name: /^v2/ })).toBeOnTheScreen();
  });
});

describe("for an admin", () => {
  const membershipId = "membership-2";

  it("shows the worker's proposal and no signature pad", async () => {
    await renderAsAdmin(createContract({ membershipId, proposals: [createProposal()] }));

    expect(screen.getByText("No Sundays.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Signature pad")).toBeNull();
  });

  it("withdraws after a confirmation", async () => {
    const withdrawnContract = createContract({ membershipId, status: "withdrawn" });
    mockContractChange("POST /contracts/:id/withdraw", withdrawnContract);
    const { user } = await renderAsAdmin(createContract({ membershipId }));

    await user.press(getButton("Withdraw"));
    await user.press(getButton("Withdraw contract"));

    expect(await screen.findByText(/This version was withdrawn/)).toBeOnTheScreen();
  });

  it("deletes a draft after a confirmation", async () => {
    const requests = mockApi("DELETE /contracts/:id");
    const { user } = await renderAsAdmin(createDraft({ membershipId }));

    await user.press(getButton("Delete draft"));
    await user.press(getButton("Delete"));

    expect(await screen.findByText("Draft deleted")).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it("names the term that the PDF cannot show", async () => {
    const details = { field: "specialTerms.1", characters: "🍕 (U+1F355)" };
    const response = createErrorResponse(422, "unsupported_characters", { details });
    mockApi("POST /contracts/:id/send", response);
    const { user } = await renderAsAdmin(createDraft({ membershipId }));

    await user.press(getButton("Send"));
    await user.press(getButton("Send contract"));

    expect(
      await screen.findByText("The PDF can’t show 🍕 (U+1F355). Edit special term 2."),
    ).toBeOnTheScreen();
  });

  it("warns before sending a contract that starts in the past", async () => {
    const fields = { ...createDraft().fields, startDate: "2020-01-06" };
    const { user } = await renderAsAdmin(createDraft({ membershipId, fields }));

    await user.press(getButton("Send"));

    expect(screen.getByText(/It starts on Jan 6, 2020, in the past/)).toBeOnTheScreen();
  });

  it("leaves their own contract to the other admin", async () => {
    await renderAsAdmin(createContract());

    expect(screen.getByLabelText("Signature pad")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Withdraw" })).toBeNull();
  });
});
