import { act, fireEvent, screen } from "@testing-library/react-native";

import type { ContractResponse } from "../../../api/generated/types.gen";
import {
  createAdminMe,
  createMembership,
  createNetworkError,
  enterText,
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
import { formatDate, getToday } from "../../../utils";
import { NewContractScreen } from "./NewContractScreen";

const membershipId = "membership-2";

async function renderEditor(...contracts: ContractResponse[]) {
  mockApi("GET /memberships/:id", createMembership({ id: membershipId }));
  mockContracts(...contracts);
  const result = await renderScreen(<NewContractScreen route={{ params: { membershipId } }} />, {
    me: createAdminMe(),
  });
  await screen.findByLabelText("Duties");
  return result;
}

async function pickDate(label: RegExp, date: string) {
  fireEvent.press(getButton(label));
  await act(async () => fireEvent.changeText(screen.getByLabelText("Date picker"), date));
}

function listSpecialTerms() {
  return screen.getAllByLabelText(/^Special term \d+$/).map(({ props }) => props.value);
}

it("saves a first contract with the member's name and rate", async () => {
  const requests = mockContractChange("POST /contracts", createDraft({ membershipId }));
  const { user } = await renderEditor();
  await pickDate(/^Start date/, "2099-05-01");
  await enterText("Weekly hours", "22.5");
  await enterText("Duties", "Barista");
  await user.press(getButton("Add a special term"));
  await enterText("Special term 1", "No Sundays.");

  await user.press(getButton("Save"));

  expect(await screen.findByText("Draft saved")).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({
    membershipId,
    workerName: "Mina Kim",
    fields: { startDate: "2099-05-01", endDate: null, hourlyRate: 1850, weeklyHours: 22.5 },
    specialTerms: ["No Sundays."],
  });
});

it("shows each invalid field and saves nothing", async () => {
  const requests = mockApi("POST /contracts");
  const { user } = await renderEditor();
  await pickDate(/^End date/, "2020-01-01");
  await user.press(getButton("Add a special term"));

  await user.press(getButton("Send"));

  expect(await screen.findByText("Describe the duties.")).toBeOnTheScreen();
  expect(screen.getByText("Enter the hours per week, from 0 to 168.")).toBeOnTheScreen();
  expect(screen.getByText("The end date can’t be before the start date.")).toBeOnTheScreen();
  expect(screen.getByText("Write the term or remove it.")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it("starts from the last version, with today in place of a past start date", async () => {
  const fields = { ...createContract().fields, startDate: "2020-01-06" };

  await renderEditor(createSignedContract({ membershipId, fields }));

  expect(listSpecialTerms()).toEqual(["No Thursday evenings.", "One staff meal."]);
  expect(screen.getByText(formatDate(getToday(-300)))).toBeOnTheScreen();
});

it("continues an existing draft", async () => {
  const draft = createDraft({ membershipId });
  const requests = mockContractChange("PUT /contracts/:id", draft);
  const { user } = await renderEditor(draft);

  await user.press(getButton("Save"));

  await screen.findByText("Draft saved");
  expect(requests[0]?.params).toEqual({ id: draft.id });
});

it("reorders and removes special terms", async () => {
  const { user } = await renderEditor(createDraft({ membershipId, specialTerms: ["A", "B", "C"] }));

  await user.press(getButton("Move special term 3 up"));
  await user.press(getButton("Move special term 1 down"));
  await user.press(getButton("Remove special term 2"));

  expect(listSpecialTerms()).toEqual(["C", "B"]);
});

it("offers no 21st special term", async () => {
  await renderEditor(createDraft({ membershipId, specialTerms: Array(20).fill("A") }));

  expect(screen.getByText("Special terms · 20 of 20")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add a special term" })).toBeNull();
});

it("counts and refuses a special term over 500 characters", async () => {
  const { user } = await renderEditor(createDraft({ membershipId }));
  await enterText("Special term 1", "𠮷".repeat(501));

  await user.press(getButton("Save"));

  expect(await screen.findByText("Keep it to 500 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByText("501/500")).toBeOnTheScreen();
});

it("adds a proposed term to the new version", async () => {
  const proposals = [createProposal()];
  const { user } = await renderEditor(createContract({ membershipId, proposals }));

  await user.press(getButton("Add to special terms"));

  expect(listSpecialTerms().at(-1)).toBe("No Sundays.");
  expect(screen.getByText("Added to special terms")).toBeOnTheScreen();
});

it("says what it supersedes, and sends only after the confirmation", async () => {
  mockApi("POST /contracts", createDraft({ membershipId, version: 2 }));
  const requests = mockApi(
    "POST /contracts/:id/send",
    createContract({ membershipId, version: 2 }),
  );
  const { user } = await renderEditor(createSignedContract({ membershipId }));

  await user.press(getButton("Send"));
  expect(await screen.findByText(/It supersedes v1, signed on Jan 19, 2027/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
  await user.press(getButton("Send contract"));

  expect(await screen.findByText("Contract sent")).toBeOnTheScreen();
  expect(requests[0]?.params).toEqual({ id: "contract-2" });
});

it("keeps one draft and the later edits when a save is retried", async () => {
  const failedRequests = mockApi("POST /contracts", createNetworkError);
  const { user } = await renderEditor(createSignedContract({ membershipId }));
  await user.press(getButton("Save"));
  await screen.findByRole("button", { name: "Retry" });
  const draft = createDraft({ membershipId, version: 2 });
  const createRequests = mockApi("POST /contracts", draft);
  const updateRequests = mockApi("PUT /contracts/:id", draft);
  await enterText("Duties", "Shift lead");

  await user.press(getButton("Retry"));

  await screen.findByText("Draft saved");
  expect(createRequests[0]?.body.idempotencyKey).toBe(failedRequests[0]?.body.idempotencyKey);
  expect(updateRequests[0]?.body).toMatchObject({ fields: { duties: "Shift lead" } });
});
