import { screen, waitFor } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import {
  createMember,
  createRosterMember,
  createRosterShift,
  mockMembers,
  mockRoster,
  OWN_MEMBER,
} from "../../../testing/teamFactories";
import { listAccessActions } from "./accessActions";
import { MemberScreen } from "./MemberScreen";

const RATES = [
  { hourlyRate: 2100, effectiveDate: "2099-02-01", source: "contract" },
  { hourlyRate: 1900, effectiveDate: "2020-11-02", source: "admin" },
];

async function renderMember(membershipId = "membership-2") {
  const result = await renderScreen(<MemberScreen route={{ params: { membershipId } }} />, {
    me: createAdminMe(),
  });
  await screen.findByText("Upcoming");
  return result;
}

beforeEach(() => {
  mockMembers([OWN_MEMBER, createMember()]);
  mockRoster({ members: [createRosterMember({ openShift: createRosterShift() })] });
  mockApi("GET /memberships/:id/rates", { items: RATES, nextCursor: null });
});

it("removes an upcoming rate, and offers no removal of the current one", async () => {
  const requests = mockApi("DELETE /memberships/:id/rates/:date");
  const { user } = await renderMember();

  await user.press(getButton(/Remove the rate/));
  await user.press(getButton("Remove"));

  await waitFor(() => expect(requests).toMatchObject([{ params: { date: "2099-02-01" } }]));
});

it("leaves an admin's own rate to another admin", async () => {
  mockMembers([OWN_MEMBER, createMember({ role: "admin" })]);
  await renderMember(OWN_MEMBER.id);

  expect(await screen.findByText("Another manager sets your rate.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /rate/ })).toBeNull();
});

it("opens a former member's records on the month they left", async () => {
  const deactivatedAt = "2026-11-20T17:00:00-05:00";
  mockMembers([OWN_MEMBER, createMember({ active: false, deactivatedAt })]);
  const { user, navigationActions } = await renderMember();

  await user.press(getButton(/^Records/));

  expect(navigationActions).toMatchObject([{ payload: { params: { month: "2026-11" } } }]);
});

it("promotes only after a confirmation", async () => {
  const requests = mockApi("PATCH /memberships/:id", createMember({ role: "admin" }));
  const { user } = await renderMember();
  await user.press(getButton("Make manager"));
  expect(requests).toHaveLength(0);

  await user.press(getButton("Yes, make manager"));

  expect(await screen.findByText("Jun Lee is now a manager")).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { role: "admin" } }]);
});

it("warns before deactivating a member who is clocked in", async () => {
  const { user } = await renderMember();

  await user.press(getButton("Deactivate"));

  expect(await screen.findByText(/Jun Lee is still clocked in/)).toBeOnTheScreen();
});

it("keeps the sheet open with the reason when the server refuses", async () => {
  mockMembers([OWN_MEMBER, createMember({ active: false })]);
  mockApi("PATCH /memberships/:id", createErrorResponse(409, "member_erased"));
  const { user } = await renderMember();
  await user.press(getButton("Reactivate"));

  await user.press(getButton("Yes, reactivate"));

  expect(await screen.findByText(/deleted their account/)).toBeOnTheScreen();
});

it.each([
  ["a worker", {}, {}, ["promote", "deactivate"]],
  ["another admin", { role: "admin" }, {}, ["demote", "deactivate"]],
  ["a former member", { active: false }, {}, ["reactivate"]],
  ["the creator", { role: "admin", isCreator: true }, {}, []],
  ["a creator who stepped down", { isCreator: true }, {}, ["promote"]],
  ["the sole admin", { role: "admin" }, { isSelf: true }, []],
  ["one of two admins", { role: "admin" }, { isSelf: true, hasOtherAdmin: true }, ["stepDown"]],
])("lists the access actions for %s", (_name, member, context, expected) => {
  expect(listAccessActions(createMember(member), context)).toEqual(expected);
});
