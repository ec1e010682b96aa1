import { screen } from "@testing-library/react-native";

import { createAdminMe, getButton, mockApi, renderScreen } from "../../../testing";
import { createDocumentType, DOCUMENTS_TODAY } from "../../../testing/documentFactories";
import { AdminDocumentsTile } from "../AdminDocumentsTile";
import { DocumentOverviewScreen } from "./DocumentOverviewScreen";
import { TypeMembersScreen } from "./TypeMembersScreen";

const MEMBERS = [
  ["Amara", "submitted", null],
  ["Jun", "expiring", "2027-04-02"],
  ["Mina", "expiring", "2027-03-25"],
  ["Rosa", "missing", null],
  ["Tom", "expired", "2027-03-01"],
].map(([displayName, status, expiresAt]) => ({
  membershipId: displayName,
  displayName,
  requirements: [{ typeId: "type-1", status, expiresAt }],
}));

function renderAsAdmin(element, types = [createDocumentType()]) {
  mockApi("GET /document-overview", { today: DOCUMENTS_TODAY, types, members: MEMBERS });
  return renderScreen(element, { me: createAdminMe() });
}

async function listVisibleNames() {
  const names = await screen.findAllByText(/^(Amara|Jun|Mina|Rosa|Tom)$/);
  return names.map((name) => name.props.children);
}

describe("the overview", () => {
  it("shows a type's three most urgent members", async () => {
    await renderAsAdmin(<DocumentOverviewScreen />);

    expect(await listVisibleNames()).toEqual(["Tom", "Mina", "Jun"]);
    expect(getButton("Show 1 more")).toBeOnTheScreen();
  });

  it("lists every member by urgency when grouped by person", async () => {
    const { user } = await renderAsAdmin(<DocumentOverviewScreen />);
    await user.press(await screen.findByRole("tab", { name: "By person" }));

    expect(await listVisibleNames()).toEqual(["Tom", "Jun", "Mina", "Rosa", "Amara"]);
  });

  it("lists every member of one type", async () => {
    await renderAsAdmin(<TypeMembersScreen route={{ params: { typeId: "type-1" } }} />);

    expect(await listVisibleNames()).toEqual(["Tom", "Mina", "Jun", "Rosa", "Amara"]);
  });

  it("leads to the rules when there are none", async () => {
    const { user, navigationActions } = await renderAsAdmin(<DocumentOverviewScreen />, []);
    await user.press(await screen.findByRole("button", { name: "Set up document rules" }));

    expect(navigationActions).toMatchObject([{ payload: { name: "DocumentRules" } }]);
  });

  it("counts expired and expiring documents on the tile", async () => {
    await renderAsAdmin(<AdminDocumentsTile />);

    expect(await screen.findByRole("button", { name: /3 to renew/ })).toBeOnTheScreen();
  });
});
