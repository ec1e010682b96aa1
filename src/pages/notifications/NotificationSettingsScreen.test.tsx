import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakeAdapters, mockApi, renderScreen, setOnline } from "../../testing";
import { createDeferred } from "../../testing/createDeferred";
import { createPreferences } from "../../testing/notificationFactories";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

const getSwitch = (name: string) => screen.getByRole("switch", { name });

async function renderSettings(permission: "granted" | "denied" = "granted") {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = permission;
  mockApi("GET /notifications/preferences", createPreferences({ payroll: false }));
  const result = await renderScreen(<NotificationSettingsScreen />, { adapters });
  await screen.findByText("Payroll");
  return result;
}

it("shows the stored value of each category", async () => {
  await renderSettings();

  expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(5);
  expect(getSwitch("Payroll")).not.toBeChecked();
});

it("flips a switch before the server answers", async () => {
  const { user } = await renderSettings();
  const response = createDeferred<object>();
  const requests = mockApi("PATCH /notifications/preferences", () => response.promise);

  await user.press(getSwitch("Messages"));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ category: "messages", isEnabled: false }),
  );
  expect(getSwitch("Messages")).not.toBeChecked();
  await act(async () => response.resolve(createPreferences({ messages: false })));
});

it("flips a switch back and says why when saving fails", async () => {
  const { user } = await renderSettings();
  await setOnline(false);

  await user.press(getSwitch("Messages"));

  expect(await screen.findByText(/Can’t reach Daymark/)).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch("Messages")).toBeChecked());
});

it("links to the system settings when the permission is denied", async () => {
  const { user, adapters } = await renderSettings("denied");

  await user.press(await screen.findByText("Open settings"));

  expect(adapters.systemSettings.openCount).toBe(1);
});

it("drops the warning when the user returns with the permission granted", async () => {
  const { adapters } = await renderSettings("denied");
  const warning = await screen.findByText("Alerts are off on this phone");
  act(() => focusManager.setFocused(false));
  adapters.notifications.permission = "granted";

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(warning).not.toBeOnTheScreen());
});
