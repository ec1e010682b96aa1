import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import { NotificationBell } from "../../pages/notifications/NotificationBell";
import {
  createErrorResponse,
  createFakeAdapters,
  getSocket,
  mockApi,
  renderScreen,
  setOnline,
} from "../../testing";
import {
  createInbox,
  createNotification,
  createPreferences,
} from "../../testing/notificationFactories";

const notification = createNotification();

function renderWithPermission(permission: "granted" | "denied" | "undetermined") {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = permission;
  return renderScreen(<NotificationBell />, { adapters });
}

/** Waits until the inbox and the preferences, which are requested together, have loaded. */
async function renderLoadedBell(preferences = createPreferences()) {
  mockApi("GET /notifications/preferences", preferences);
  mockApi("GET /notifications", createInbox([createNotification({ id: "earlier" })]));
  await renderScreen(<NotificationBell />);
  await screen.findByRole("button", { name: "Notifications, 1 new" });
}

async function receiveNotification() {
  mockApi("GET /notifications", { ...createInbox([notification]), unreadCount: 2 });
  act(() => getSocket().receiveEvent("notification:new", notification));
  await screen.findByRole("button", { name: "Notifications, 2 new" });
}

it("registers the device token when the permission is granted", async () => {
  const requests = mockApi("POST /devices");

  await renderWithPermission("granted");

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ platform: "ios", token: "fake-device-token" }),
  );
});

it("neither prompts nor registers at start-up", async () => {
  const requests = mockApi("POST /devices");

  const { adapters } = await renderWithPermission("undetermined");

  await waitFor(() => expect(adapters.notifications.channelName).not.toBeNull());
  expect(adapters.notifications.permission).toBe("undetermined");
  expect(requests).toEqual([]);
});

it("retries a failed registration when the phone is back online", async () => {
  const failedRequests = mockApi("POST /devices", createErrorResponse(429, "rate_limited"));
  await renderWithPermission("granted");
  await waitFor(() => expect(failedRequests).toHaveLength(1));
  await setOnline(false);
  const requests = mockApi("POST /devices");

  await setOnline(true);

  await waitFor(() => expect(requests).not.toEqual([]));
});

it("adds unread notifications and messages on the app icon, also without permission", async () => {
  mockApi("GET /notifications", createInbox([notification]));
  mockApi("GET /threads/unread-counts", { total: 3, byWorkplaceId: { "workplace-1": 3 } });

  const { adapters } = await renderWithPermission("denied");

  await waitFor(() => expect(adapters.notifications.badgeCount).toBe(4));
});

it("shows a banner for a new notification", async () => {
  await renderLoadedBell();

  await receiveNotification();

  expect(screen.getByText(notification.title)).toBeOnTheScreen();
});

it("updates the bell without a banner when the category is off", async () => {
  await renderLoadedBell(createPreferences({ payroll: false }));

  await receiveNotification();

  expect(screen.queryByText(notification.title)).not.toBeOnTheScreen();
});

it("shows no banner in the background", async () => {
  await renderLoadedBell();
  act(() => focusManager.setFocused(false));

  await receiveNotification();

  expect(screen.queryByText(notification.title)).not.toBeOnTheScreen();
});
