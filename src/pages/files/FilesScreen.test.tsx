import { screen } from "@testing-library/react-native";

import {
  createErrorResponse,
  createMe,
  createMembership,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import { createContract } from "../../testing/contractFactories";
import { createRequirement, mockRequirements } from "../../testing/documentFactories";
import { DocumentsTile } from "../documents/DocumentsTile";
import { FilesScreen } from "./FilesScreen";

const REQUIREMENTS = [
  createRequirement("expired", { id: "a", name: "Food card" }, { expiresAt: "2027-03-12" }),
  createRequirement("expiring", { id: "b", name: "Work permit" }, { expiresAt: "2027-04-07" }),
  createRequirement("missing", { id: "c", name: "Bank details" }),
  createRequirement("submitted", { id: "d", name: "Photo ID" }),
  createRequirement("not_required", { id: "e", name: "Driving licence" }),
];

function renderFiles(options = {}) {
  return renderScreen(<FilesScreen route={{ params: undefined }} />, options);
}

beforeEach(() => {
  mockRequirements(REQUIREMENTS);
  mockApi("GET /contracts", { items: [], nextCursor: null });
});

describe("FilesScreen", () => {
  it.each([
    ["Food card", /Expired Mar 12/],
    ["Work permit", /Expires in 14 days.*Expiring/],
    ["Bank details", /Take a photo to add it.*Missing/],
    ["Photo ID", /2 pages · no expiry.*Submitted/],
  ])("shows the status of %s", async (name, expectedText) => {
    await renderFiles();

    expect(await screen.findByRole("button", { name })).toHaveTextContent(expectedText);
  });

  it("counts valid documents among the required ones", async () => {
    await renderFiles();

    expect(await screen.findByText("2 of 4 on file")).toBeOnTheScreen();
  });

  it("adds unsigned contracts to the count of things to do", async () => {
    mockApi("GET /contracts", { items: [createContract()], nextCursor: null });
    await renderFiles();

    expect(await screen.findByText("4 things need you")).toBeOnTheScreen();
  });

  it("opens the upload screen for a missing document", async () => {
    const { user, navigationActions } = await renderFiles();
    await user.press(await screen.findByRole("button", { name: /Bank details/ }));

    expect(navigationActions).toMatchObject([
      { payload: { name: "AddDocument", params: { typeId: "c" } } },
    ]);
  });

  it("asks nothing of a former member", async () => {
    mockRequirements(REQUIREMENTS.slice(0, 1), { isActive: false });
    await renderFiles({ me: createMe({ memberships: [createMembership({ active: false })] }) });

    expect(await screen.findByRole("button", { name: /Food card/ })).toBeOnTheScreen();
    expect(screen.getByText(/You can still read your files/)).toBeOnTheScreen();
    expect(screen.queryByText(/needs? you/i)).toBeNull();
  });

  it("shows Retry instead of the empty state after a failed load", async () => {
    mockApi("GET /document-requirements", createErrorResponse(429, "rate_limited"));
    const { user } = await renderFiles();
    await screen.findByText("Couldn’t load this");
    mockRequirements([]);
    await user.press(getButton("Retry"));

    expect(await screen.findByText("No documents needed")).toBeOnTheScreen();
  });
});

describe("DocumentsTile", () => {
  it("names a single status", async () => {
    mockRequirements(REQUIREMENTS.slice(0, 1));

    await renderScreen(<DocumentsTile />);

    expect(await screen.findByRole("button", { name: /1 expired/ })).toBeOnTheScreen();
  });

  it("sums different statuses, as its badge does", async () => {
    await renderScreen(<DocumentsTile />);

    expect(await screen.findByRole("button", { name: /3 to upload/ })).toBeOnTheScreen();
  });
});
