import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoModule = jest.mocked(ExpoNotifications);
const [{ handleNotification }] = expoModule.setNotificationHandler.mock.calls[0];

const RESPONSE = { notification: { request: { content: { data: { threadId: "thread-1" } } } } };
const REMINDER = { id: "reminder", title: "Still working?", body: "", data: {} };

it.each([
  ["when granted", "granted", true, true, "granted"],
  ["before the iOS prompt", "undetermined", false, true, "undetermined"],
  ["before the Android 13 prompt", "denied", false, true, "undetermined"],
  ["after a final refusal", "denied", false, false, "denied"],
  ["when switched off in Android's settings", "denied", true, true, "denied"],
])("reads the permission %s", async (_state, status, granted, canAskAgain, expected) => {
  expoModule.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

  expect(await notifications.getPermission()).toBe(expected);
});

it("creates a channel on Android only", async () => {
  await notifications.configureChannel("Notifications");

  const expectedCalls = [["default", { name: "Notifications", importance: 6 }]];
  expect(expoModule.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === "android" ? expectedCalls : [],
  );
});

it("returns the native device token", async () => {
  expoModule.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "token" });

  expect(await notifications.getDeviceToken()).toEqual({ platform: Platform.OS, token: "token" });
});

it("warns and returns no token where push is unavailable", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  expoModule.getDevicePushTokenAsync.mockRejectedValue(new Error("Removed from Expo Go"));

  expect(await notifications.getDeviceToken()).toBeNull();
  expect(warn).toHaveBeenCalled();
});

it("passes a tapped notification's data to the listener", () => {
  const listener = jest.fn();
  notifications.addResponseListener(listener);

  expoModule.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

  expect(listener).toHaveBeenCalledWith({ threadId: "thread-1" });
});

it("returns the cold-start response once", () => {
  expoModule.getLastNotificationResponse.mockReturnValue(RESPONSE);
  expoModule.clearLastNotificationResponse.mockImplementation(() =>
    expoModule.getLastNotificationResponse.mockReturnValue(null),
  );

  expect(notifications.consumeInitialResponse()).toEqual({ threadId: "thread-1" });
  expect(notifications.consumeInitialResponse()).toBeNull();
});

it.each([
  [3600, 3600],
  [-5, 1],
])("schedules a delay of %i s after %i s, under its id", async (delaySeconds, seconds) => {
  await notifications.scheduleNotification({ ...REMINDER, delaySeconds });

  expect(expoModule.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: "reminder",
    trigger: { type: "timeInterval", seconds, channelId: "default" },
  });
});

it.each([
  ["push", false],
  ["timeInterval", true],
])("in the foreground, a %s trigger sets shouldShowBanner to %s", async (type, expected) => {
  const behavior = await handleNotification({ request: { trigger: { type } } });

  expect(behavior.shouldShowBanner).toBe(expected);
});
