import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  getButton,
  getSocket,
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
import { AdminHomeScreen } from "./AdminHomeScreen";

const NO_CONTRACTS = { draftCount: 0, awaitingCount: 0, proposedCount: 0, signedCount: 0 };

const renderHome = () => renderScreen(<AdminHomeScreen />, { me: createAdminMe() });
const workingMember = createRosterMember({ openShift: createRosterShift() });

function mockWorkingMembers(count: number) {
  const members = Array.from({ length: count }, (_, index) => ({
    ...workingMember,
    membershipId: `membership-${index + 10}`,
  }));
  mockRoster({ members });
}

beforeEach(() => {
  mockMembers([OWN_MEMBER, createMember()]);
  mockRoster({ members: [workingMember] });
  mockApi("GET /contracts/summary", NO_CONTRACTS);
  mockApi("GET /document-types", { items: [{ id: "type-1" }], nextCursor: null });
});

afterEach(() => jest.restoreAllMocks());

describe("roster", () => {
  it("counts a shift's minutes from the server's clock, not the phone's", async () => {
    await renderHome();

    expect(await screen.findByText("3h35m")).toBeOnTheScreen();
    expect(screen.getByText("Working now · 1 of 1")).toBeOnTheScreen();
  });

  it("advances the minutes without a request", async () => {
    await renderHome();
    await screen.findByText("3h35m");

    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 2 * 60_000);

    expect(await screen.findByText("3h37m", {}, { timeout: 3000 })).toBeOnTheScreen();
  });

  it("moves a member to Off when the server reports a change", async () => {
    await renderHome();
    await screen.findByText("3h35m");
    const lastEndedAt = "2027-01-20T12:30:00-05:00";
    mockRoster({ members: [createRosterMember({ lastEndedAt, todayMinutes: 208 })] });

    act(() => getSocket().receiveEvent("data:changed", { tags: ["attendance"] }));

    expect(await screen.findByText("Ended 12:30")).toBeOnTheScreen();
    expect(screen.getByText("Nobody is working right now")).toBeOnTheScreen();
  });

  it("collapses a long roster until Show all is pressed", async () => {
    mockWorkingMembers(12);
    const { user } = await renderHome();
    expect(await screen.findAllByText("3h35m")).toHaveLength(7);

    await user.press(getButton("Show all 12"));

    expect(screen.getAllByText("3h35m")).toHaveLength(12);
  });

  it("expands the roster of a large team by 30 rows at a time", async () => {
    mockWorkingMembers(200);
    const { user } = await renderHome();

    await user.press(await screen.findByText("Show more"));

    expect(screen.getAllByText("3h35m")).toHaveLength(37);
  });

  it("does not show a failed load as an empty roster", async () => {
    mockApi("GET /attendance/roster", createErrorResponse(429, "rate_limited"));
    await renderHome();

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.queryByText("Nobody is working right now")).toBeNull();
  });
});

describe("needs attention", () => {
  const flaggedShift = createRosterShift({ date: "2027-01-19", needsCorrection: true });
  const correctionForm = {
    payload: {
      name: "CorrectionForm",
      params: { membershipId: "membership-2", date: "2027-01-19" },
    },
  };

  it("marks a flagged open shift once, in the roster", async () => {
    mockRoster({
      members: [createRosterMember({ openShift: flaggedShift })],
      flaggedShifts: [{ ...flaggedShift, displayName: "Jun Lee" }],
    });
    const { user, navigationActions } = await renderHome();

    await user.press(await screen.findByRole("button", { name: /Jun Lee.*Needs correction/ }));

    expect(navigationActions).toMatchObject([correctionForm]);
    expect(screen.queryByText(/Needs attention/)).toBeNull();
  });

  it("lists the flagged shift of a former member", async () => {
    mockRoster({ flaggedShifts: [{ ...flaggedShift, displayName: "Leo Marsh" }] });
    await renderHome();

    expect(await screen.findByText("Shift over 16 hours · Tue, Jan 19")).toBeOnTheScreen();
  });

  it("opens a prefilled correction for a tap conflict", async () => {
    const conflict = { ...flaggedShift, type: "out", effectiveTime: "2027-01-19T17:00:00-05:00" };
    mockRoster({ conflicts: [{ ...conflict, displayName: "Jun Lee" }] });
    const { user, navigationActions } = await renderHome();

    await user.press(await screen.findByText("End not recorded · Jan 19, 17:00"));

    expect(navigationActions).toMatchObject([correctionForm]);
  });

  it("opens the rate form for a member without a rate", async () => {
    mockMembers([OWN_MEMBER, createMember({ hourlyRate: null })]);
    const { user, navigationActions } = await renderHome();

    await user.press(await screen.findByText("Rate not set"));

    expect(navigationActions).toMatchObject([{ payload: { name: "RateForm" } }]);
  });
});

describe("new workplace", () => {
  it("counts the finished steps of the checklist", async () => {
    mockMembers([OWN_MEMBER, createMember({ hourlyRate: null })]);
    await renderHome();

    expect(await screen.findByText("2 of 4 done")).toBeOnTheScreen();
  });

  it("opens the rate form of the first member without a rate", async () => {
    mockMembers([OWN_MEMBER, createMember({ hourlyRate: null })]);
    const { user, navigationActions } = await renderHome();

    await user.press(await screen.findByText("Set hourly rates"));

    expect(navigationActions).toMatchObject([
      { payload: { name: "RateForm", params: { membershipId: "membership-2" } } },
    ]);
  });

  it("hides the checklist once every step is done", async () => {
    await renderHome();
    await screen.findByText("Set up your workplace");
    mockApi("GET /contracts/summary", { ...NO_CONTRACTS, awaitingCount: 1 });

    act(() => getSocket().receiveEvent("data:changed", { tags: ["contracts"] }));

    await waitFor(() => expect(screen.queryByText("Set up your workplace")).toBeNull());
  });

  it("keeps a dismissed checklist hidden after a restart", async () => {
    mockMembers([OWN_MEMBER]);
    const { user, restart } = await renderHome();
    await user.press(await screen.findByRole("button", { name: "Hide setup checklist" }));
    await waitFor(() => expect(screen.queryByText("Set up your workplace")).toBeNull());

    await restart();

    expect(await screen.findByText("K7M2QX")).toBeOnTheScreen();
    expect(screen.queryByText("Set up your workplace")).toBeNull();
  });

  it("drops the invite card once the team is no longer small", async () => {
    const colleagues = ["a", "b", "c", "d"].map((id) => createMember({ id, hourlyRate: null }));
    mockMembers([OWN_MEMBER, ...colleagues]);
    await renderHome();

    await screen.findByText("Needs attention · 4");

    expect(screen.queryByText("K7M2QX")).toBeNull();
  });
});
