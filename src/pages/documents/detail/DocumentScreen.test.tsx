import { screen, waitFor } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  createMe,
  createMembership,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import {
  createDocument,
  createRequirement,
  mockRequirements,
} from "../../../testing/documentFactories";
import { DocumentScreen } from "./DocumentScreen";

async function renderDocument(params = {}, options = {}) {
  const route = { params: { typeId: "type-1", ...params } };
  const result = await renderScreen(<DocumentScreen route={route} />, options);
  await screen.findByText(/^(Earlier submissions|Nothing uploaded yet)$/);
  return result;
}

function renderAsAdmin(requirement = createRequirement("submitted")) {
  mockRequirements([requirement], { membershipId: "membership-2", displayName: "Jun Lee" });
  return renderDocument({ membershipId: "membership-2" }, { me: createAdminMe() });
}

beforeEach(() => {
  mockRequirements([createRequirement("submitted")]);
  const earlier = createDocument({ id: "old", uploadedAt: "2026-02-03T09:00:00-05:00" });
  mockApi("GET /documents", { items: [createDocument(), earlier], nextCursor: null });
});

describe("a worker's own document", () => {
  it("opens the pressed page in the viewer", async () => {
    const { user } = await renderDocument();
    await user.press(getButton("Page 2"));

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  it("labels a derived expiry", async () => {
    const document = { expiresAt: "2028-01-05", isExpiryDerived: true };
    mockRequirements([createRequirement("submitted", {}, document)]);
    await renderDocument();

    expect(screen.getByText(/^Counted from the upload date/)).toBeOnTheScreen();
  });

  it("corrects the expiry", async () => {
    const requests = mockApi("PATCH /documents/:id", createDocument());
    const { user } = await renderDocument();
    await user.press(getButton("Change expiry date"));
    await user.press(getButton("Expiry date (optional)"));
    await enterText("Date picker", "2028-02-01");
    await user.press(getButton("Save"));
    await screen.findByText("Saved");

    expect(requests).toMatchObject([{ body: { expiresAt: "2028-02-01" } }]);
  });

  it("lists earlier submissions without the current one", async () => {
    await renderDocument();

    expect(await screen.findByRole("button", { name: /^Uploaded/ })).toHaveTextContent(
      /Feb 3, 2026/,
    );
  });

  it("shows the manager's resubmission note", async () => {
    const document = { resubmissionNote: "The date is cut off." };
    mockRequirements([createRequirement("resubmission_requested", {}, document)]);
    await renderDocument();

    expect(screen.getByText("The date is cut off.")).toBeOnTheScreen();
  });

  it("has no admin actions", async () => {
    await renderDocument();

    expect(screen.queryByRole("switch")).toBeNull();
    expect(screen.queryByText("Ask to resubmit")).toBeNull();
  });

  it("is read-only for a former member", async () => {
    mockRequirements([createRequirement("submitted")], { isActive: false });
    const me = createMe({ memberships: [createMembership({ active: false })] });
    await renderDocument({}, { me });

    expect(screen.queryByText("Add a new one")).toBeNull();
    expect(screen.queryByText("Change expiry date")).toBeNull();
  });

  it("says when the type is no longer required", async () => {
    mockRequirements([]);
    await renderScreen(<DocumentScreen route={{ params: { typeId: "type-1" } }} />);

    expect(await screen.findByText("No longer required")).toBeOnTheScreen();
  });
});

describe("a member's document, for an admin", () => {
  it("requires a note to ask for a resubmission", async () => {
    const { user } = await renderAsAdmin();
    await user.press(getButton("Ask to resubmit"));
    await user.press(getButton("Send request"));

    expect(await screen.findByText(/^Write a note/)).toBeOnTheScreen();
  });

  it("keeps the note when the request is refused", async () => {
    mockApi("PUT /documents/:id/resubmission", createErrorResponse(409, "document_replaced"));
    const { user } = await renderAsAdmin();
    await user.press(getButton("Ask to resubmit"));
    await enterText("What’s wrong with it?", "Too dark.");
    await user.press(getButton("Send request"));

    expect(await screen.findByText("A newer upload has replaced this one.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Too dark.")).toBeOnTheScreen();
  });

  it("marks a missing document as not required", async () => {
    const requests = mockApi("PUT /document-types/:typeId/exemptions/:membershipId", {});
    const { user } = await renderAsAdmin(createRequirement("missing"));
    await user.press(screen.getByRole("switch"));

    await waitFor(() =>
      expect(requests).toMatchObject([
        { params: { typeId: "type-1", membershipId: "membership-2" } },
      ]),
    );
  });
});
