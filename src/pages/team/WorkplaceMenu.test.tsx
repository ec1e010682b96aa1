import { screen } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  createMe,
  createMembership,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import { createRosterShift } from "../../testing/teamFactories";
import { WorkplaceMenu } from "./WorkplaceMenu";

it("offers a worker their history but no workplace settings", async () => {
  const { user, navigationActions } = await renderScreen(<WorkplaceMenu />);

  await user.press(getButton("Your history"));

  expect(navigationActions).toMatchObject([
    { payload: { name: "History", params: { membershipId: "membership-1" } } },
  ]);
  expect(screen.queryByText("Workplace settings")).toBeNull();
});

it("leaves the workplace after a confirmation", async () => {
  const requests = mockApi("POST /workplaces/leave");
  const { user } = await renderScreen(<WorkplaceMenu />);
  await user.press(getButton("Leave workplace"));
  mockApi("GET /me", createMe({ memberships: [createMembership({ active: false })] }));

  await user.press(getButton("Leave"));

  expect(await screen.findByText("You left Juniper Café")).toBeOnTheScreen();
  expect(requests).toMatchObject([{ query: { workplaceId: "workplace-1" } }]);
});

it("warns a member who is still clocked in", async () => {
  mockApi("GET /attendance/status", { openShift: createRosterShift() });
  const { user } = await renderScreen(<WorkplaceMenu />);

  await user.press(getButton("Leave workplace"));

  expect(await screen.findByText(/You’re still clocked in/)).toBeOnTheScreen();
});

it("tells the last admin to hand over first", async () => {
  mockApi("POST /workplaces/leave", createErrorResponse(409, "last_admin"));
  const { user } = await renderScreen(<WorkplaceMenu />, { me: createAdminMe() });
  await user.press(getButton("Leave workplace"));

  await user.press(getButton("Leave"));

  expect(await screen.findByText(/A workplace needs a manager/)).toBeOnTheScreen();
});
