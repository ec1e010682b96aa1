import { screen } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import { createDocumentType } from "../../../testing/documentFactories";
import { DocumentRuleScreen } from "./DocumentRuleScreen";
import { DocumentRulesScreen } from "./DocumentRulesScreen";

function mockTypes(items) {
  mockApi("GET /document-types", { items, nextCursor: null });
}

async function renderForm(params = {}) {
  const result = await renderScreen(<DocumentRuleScreen route={{ params }} />, {
    me: createAdminMe(),
  });
  await screen.findByLabelText("Document name");
  return result;
}

beforeEach(() => mockTypes([createDocumentType()]));

describe("DocumentRulesScreen", () => {
  it("opens a suggestion as a prefilled new rule", async () => {
    mockTypes([]);
    const { user, navigationActions } = await renderScreen(<DocumentRulesScreen />);
    await user.press(await screen.findByRole("button", { name: /Food handler card/ }));

    expect(navigationActions).toMatchObject([
      { payload: { name: "DocumentRule", params: { suggestion: { renewalDays: 365 } } } },
    ]);
  });

  it("does not suggest a rule that exists", async () => {
    await renderScreen(<DocumentRulesScreen />);

    expect(await screen.findAllByText("Work permit")).toHaveLength(1);
  });
});

describe("DocumentRuleScreen", () => {
  it("creates a rule with the default lead time", async () => {
    const requests = mockApi("POST /document-types", createDocumentType());
    const { user } = await renderForm();
    await enterText("Document name", "First aid");
    await user.press(screen.getByRole("radio", { name: "Health" }));
    await user.press(getButton("Save"));
    await screen.findByText("Saved");

    expect(requests[0].body).toEqual({
      name: "First aid",
      icon: "health",
      renewalDays: null,
      reminderLeadDays: 14,
    });
  });

  it("edits the stored rule", async () => {
    const requests = mockApi("PUT /document-types/:typeId", createDocumentType());
    const { user } = await renderForm({ typeId: "type-1" });
    await enterText("Renewal period (optional)", "365");
    await user.press(getButton("Save"));
    await screen.findByText("Saved");

    expect(requests[0].body).toMatchObject({ name: "Work permit", renewalDays: 365 });
  });

  it("refuses a renewal period of zero", async () => {
    const { user } = await renderForm({ typeId: "type-1" });
    await enterText("Renewal period (optional)", "0");
    await user.press(getButton("Save"));

    expect(await screen.findByText("Enter a whole number from 1 to 3,650.")).toBeOnTheScreen();
  });

  it("warns when the lead time covers the renewal period", async () => {
    await renderForm();
    await enterText("Renewal period (optional)", "14");

    expect(screen.getByText(/expiring at once/)).toBeOnTheScreen();
  });

  it("shows a taken name under its field", async () => {
    const code = "document_type_name_taken";
    mockApi(
      "POST /document-types",
      createErrorResponse(422, code, { fieldErrors: { name: code } }),
    );
    const { user } = await renderForm();
    await enterText("Document name", "Work permit");
    await user.press(getButton("Save"));

    expect(await screen.findByText(/^Another rule has this name/)).toBeOnTheScreen();
  });

  it("archives after a confirmation, and then offers to restore", async () => {
    mockApi("POST /document-types/type-1/archive", {});
    const { user } = await renderForm({ typeId: "type-1" });
    mockTypes([createDocumentType({ isArchived: true })]);
    await user.press(getButton(/^Archive rule/));
    await user.press(getButton("Archive"));

    expect(await screen.findByRole("button", { name: /^Restore rule/ })).toBeOnTheScreen();
  });
});
