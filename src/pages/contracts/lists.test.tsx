import { screen } from "@testing-library/react-native";

import { Text } from "../../components";
import {
  createAdminMe,
  createErrorResponse,
  createMembership,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import {
  createContract,
  createDraft,
  createSignedContract,
  mockContracts,
} from "../../testing/contractFactories";
import { AdminContractsTile } from "./AdminContractsTile";
import { ContractList } from "./ContractList";
import { ContractsScreen } from "./ContractsScreen";
import { ContractTile } from "./ContractTile";
import { useUnsignedContractCount } from "./useUnsignedContractCount";

const versions = [
  createDraft({ version: 3 }),
  createSignedContract({ status: "superseded" }),
  createContract({ version: 2 }),
];

function UnsignedCount() {
  return <Text>{`${useUnsignedContractCount()} to sign`}</Text>;
}

describe("the user's own contracts", () => {
  it("lists the sent versions with their status, newest first", async () => {
    mockContracts(...versions);

    await renderScreen(<ContractList header={null} />);

    const rows = await screen.findAllByRole("button", { name: /Contract v/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Contract v2.*To sign/);
    expect(rows[1]).toHaveTextContent(/Contract v1.*Last signed/);
  });

  it("says when there is none", async () => {
    mockContracts();

    await renderScreen(<ContractList header={null} />);

    expect(await screen.findByText("No contract yet")).toBeOnTheScreen();
  });

  it("does not show a failed load as an empty list", async () => {
    mockApi("GET /contracts", createErrorResponse(500, "internal_error"));

    await renderScreen(<ContractList header={null} />);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.queryByText("No contract yet")).toBeNull();
  });

  it("counts those to sign", async () => {
    mockContracts(...versions);

    await renderScreen(<UnsignedCount />);

    expect(await screen.findByText("1 to sign")).toBeOnTheScreen();
  });

  it("opens the newest sent version from the tile", async () => {
    mockContracts(...versions);
    const { user, navigationActions } = await renderScreen(<ContractTile />);

    await user.press(await screen.findByRole("button", { name: "Contract, To sign" }));

    expect(navigationActions).toMatchObject([
      { payload: { name: "Contract", params: { contractId: "contract-2" } } },
    ]);
  });
});

describe("the workplace's contracts", () => {
  it("shows proposals before other counts on the tile", async () => {
    const summary = { draftCount: 1, awaitingCount: 3, proposedCount: 2, signedCount: 4 };
    mockApi("GET /contracts/summary", summary);

    await renderScreen(<AdminContractsTile />, { me: createAdminMe() });

    expect(await screen.findByText("2 proposals")).toBeOnTheScreen();
  });

  it("filters by status", async () => {
    mockApi("GET /contracts", ({ query }) => ({
      items: query.status === "draft" ? [createDraft()] : [],
      nextCursor: null,
    }));
    const { user } = await renderScreen(<ContractsScreen />, { me: createAdminMe() });
    await screen.findByText("Nothing waiting to be signed");

    await user.press(screen.getByRole("tab", { name: "Drafts" }));

    expect(await screen.findByText("Mina Kim")).toBeOnTheScreen();
  });

  it("opens on the signed contracts when none is unsigned or a draft", async () => {
    const summary = { draftCount: 0, awaitingCount: 0, proposedCount: 0, signedCount: 1 };
    mockApi("GET /contracts/summary", summary);

    await renderScreen(<ContractsScreen />, { me: createAdminMe() });

    expect(await screen.findByRole("tab", { name: "Signed", selected: true })).toBeOnTheScreen();
  });

  it("offers a new contract to current members only", async () => {
    const items = [
      createMembership({ id: "membership-2", displayName: "Jun Lee" }),
      createMembership({ id: "membership-3", displayName: "Leo Marsh", active: false }),
    ];
    mockApi("GET /memberships", { items, nextCursor: null });
    const { user } = await renderScreen(<ContractsScreen />, { me: createAdminMe() });
    await screen.findByText("New contract");

    await user.press(getButton("New contract"));

    expect(screen.getByRole("radio")).toHaveTextContent(/^Jun Lee/);
  });
});
