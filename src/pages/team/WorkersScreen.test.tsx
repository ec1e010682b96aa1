import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import {
  createAdminMe,
  createMe,
  createMembership,
  createNetworkError,
  createWorkplace,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import {
  createMember,
  createRosterMember,
  createRosterShift,
  mockMembers,
  mockRoster,
  OWN_MEMBER,
} from "../../testing/teamFactories";
import { WorkersScreen } from "./WorkersScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const FORMER_MEMBER = createMember({
  id: "membership-3",
  displayName: "José Marsh",
  active: false,
  deactivatedAt: "2026-12-20T17:00:00-05:00",
});

function createMeWithInvite(inviteCode: string, inviteExpiresAt: string) {
  const workplace = createWorkplace({ inviteCode, inviteExpiresAt });
  return createMe({ memberships: [createMembership({ role: "admin", workplace })] });
}

async function renderWorkers(me = createAdminMe()) {
  const result = await renderScreen(<WorkersScreen />, { me });
  await screen.findByText("Jun Lee");
  return result;
}

beforeEach(() => {
  mockMembers([FORMER_MEMBER, createMember({ hourlyRate: null }), OWN_MEMBER]);
  mockRoster({ members: [createRosterMember({ openShift: createRosterShift() })] });
});

describe("members", () => {
  it("shows who is working and who has no rate", async () => {
    await renderWorkers();

    expect(await screen.findByText("2 members · 1 working now")).toBeOnTheScreen();
    expect(getButton(/Jun Lee/)).toHaveTextContent(/Working.*Rate not set/);
  });

  it("does not ask an admin for their own rate", async () => {
    mockMembers([createMember(), { ...OWN_MEMBER, hourlyRate: null }]);
    await renderWorkers();

    expect(screen.queryByText("Rate not set")).toBeNull();
  });

  it("lists former members separately", async () => {
    const { user } = await renderWorkers();
    expect(screen.queryByText("José Marsh")).toBeNull();

    await user.press(screen.getByText("Former · 1"));

    expect(screen.getByText("Until Dec 20, 2026")).toBeOnTheScreen();
  });

  it("searches current and former members, ignoring accents", async () => {
    await renderWorkers();

    await enterText("Search members", "jose");

    expect(screen.getByText("José Marsh")).toBeOnTheScreen();
    expect(screen.queryByText("Jun Lee")).toBeNull();
  });
});

describe("invite code", () => {
  it("copies the code", async () => {
    const { user } = await renderWorkers();

    await user.press(getButton("Copy invite code"));

    expect(setStringAsync).toHaveBeenCalledWith("K7M2QX");
  });

  it("shares the code with the workplace's name", async () => {
    const { user, adapters } = await renderWorkers();

    await user.press(getButton("Share invite code"));

    expect(adapters.sharing.sharedTexts).toEqual([expect.stringMatching(/Juniper Café.*K7M2QX/)]);
  });

  it("asks before it replaces a valid code", async () => {
    const requests = mockApi("POST /workplaces/invite-code", {});
    const { user } = await renderWorkers();
    await user.press(getButton("Get a new code"));
    expect(requests).toHaveLength(0);
    mockApi("GET /me", createMeWithInvite("NEW234", "2099-01-01T09:00:00-05:00"));

    await user.press(getButton("Replace code"));

    expect(await screen.findByText("NEW234")).toBeOnTheScreen();
  });

  it("does not offer an expired code for sharing", async () => {
    await renderWorkers(createMeWithInvite("K7M2QX", "2020-01-01T09:00:00-05:00"));

    expect(screen.getByText("Expired")).toBeOnTheScreen();
    expect(screen.queryByText("K7M2QX")).toBeNull();
  });

  it("says why a new code could not be made", async () => {
    mockApi("POST /workplaces/invite-code", createNetworkError());
    const { user } = await renderWorkers(createMeWithInvite("K7M2QX", "2020-01-01T09:00:00-05:00"));

    await user.press(getButton("Get a new code"));

    expect(await screen.findByText(/Can’t reach Daymark/)).toBeOnTheScreen();
  });
});
