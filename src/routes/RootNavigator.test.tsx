import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createAdminMe,
  createMe,
  createMembership,
  createUser,
  createWorkplace,
  getSocket,
  mockApi,
} from "../testing";
import { renderApp } from "../testing/renderApp";
import { navigationRef, openScreen } from "./navigation";

const getRouteName = () => navigationRef.getCurrentRoute()?.name;
const getTabNames = () =>
  screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel ?? tab.props["aria-label"]);

const twoWorkplaces = createMe({
  memberships: [
    createMembership(),
    createMembership({
      id: "membership-2",
      role: "admin",
      workplace: createWorkplace({ id: "workplace-2", name: "Harbor Books" }),
    }),
  ],
});

it.each([
  ["SignIn", "without a session", null],
  ["Name", "without a name", createMe({ user: createUser({ displayName: "" }) })],
  ["WorkplacePicker", "without a membership", createMe({ memberships: [] })],
  ["WorkplacePicker", "with two memberships", twoWorkplaces],
  ["Home", "with one membership", createMe()],
])("opens %s %s", async (expectedRoute, _description, me) => {
  await renderApp({ me, workplaceId: null });

  expect(getRouteName()).toBe(expectedRoute);
});

it.each([
  ["a worker", createMe(), ["Home", "Records", "Messages", "Files", "Settings"]],
  ["an admin", createAdminMe(), ["Home", "Workers", "Messages", "Payroll", "Settings"]],
  [
    "a former admin",
    createMe({ memberships: [createMembership({ role: "admin", active: false })] }),
    ["Records", "Files", "Settings"],
  ],
])("shows the tabs of %s", async (_description, me, expectedTabs) => {
  await renderApp({ me });

  expect(getTabNames()).toEqual(expectedTabs);
});

it("changes the tabs when the server reports a promotion", async () => {
  await renderApp();
  mockApi("GET /me", createAdminMe());

  act(() => getSocket().receiveEvent("data:changed", { tags: ["me"] }));

  expect(await screen.findByRole("tab", { name: "Payroll" })).toBeOnTheScreen();
});

it("switches workplace before opening a requested screen", async () => {
  await renderApp({ me: twoWorkplaces });

  act(() => openScreen({ name: "Tabs", params: { screen: "Payroll" } }, "workplace-2"));

  await waitFor(() => expect(getRouteName()).toBe("Payroll"));
});

it("opens a screen that was requested before the app started", async () => {
  openScreen({ name: "Tabs", params: { screen: "Payroll" } }, "workplace-2");

  await renderApp({ me: twoWorkplaces });

  await waitFor(() => expect(getRouteName()).toBe("Payroll"));
});

it("ignores a request for another user's workplace", async () => {
  await renderApp();

  act(() => openScreen({ name: "Tabs", params: { screen: "Records" } }, "workplace-9"));

  expect(getRouteName()).toBe("Home");
});

it("keeps the selected workplace after a restart", async () => {
  const { restart } = await renderApp({ me: twoWorkplaces });
  await act(async () => openScreen({ name: "Tabs" }, "workplace-2"));

  await restart();

  expect(getTabNames()).toContain("Payroll");
});
