import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  NotificationData,
  NotificationPermission,
  Notifications,
} from "../interfaces/notifications";

/** Also `defaultChannel` in app.json, so that pushes use it. */
const CHANNEL_ID = "default";

// In the foreground the socket already raises an in-app banner for whatever is pushed.
ExpoNotifications.setNotificationHandler({
  handleNotification: async ({ request: { trigger } }) => {
    const isPush = trigger !== null && "type" in trigger && trigger.type === "push";
    return {
      shouldShowBanner: !isPush,
      shouldShowList: !isPush,
      shouldPlaySound: !isPush,
      shouldSetBadge: false,
    };
  },
});

function parsePermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === "granted") {
    return "granted";
  }
  // Android 13 reports "denied" before the first prompt, and also with `granted` set when the user
  // has switched notifications off in the system settings.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

/** Clears the response that the module remembers, so that it opens its screen only once. */
function consumeResponse(response: ExpoNotifications.NotificationResponse): NotificationData {
  ExpoNotifications.clearLastNotificationResponse();
  return response.notification.request.content.data ?? {};
}

export const notifications: Notifications = {
  async configureChannel(name) {
    if (Platform.OS === "android") {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    }
  },

  getPermission: async () => parsePermission(await ExpoNotifications.getPermissionsAsync()),

  requestPermission: async () => parsePermission(await ExpoNotifications.requestPermissionsAsync()),

  async getDeviceToken() {
    try {
      const { type, data } = await ExpoNotifications.getDevicePushTokenAsync();
      return { platform: type === "ios" ? "ios" : "android", token: data };
    } catch (error) {
      console.warn("getDevicePushTokenAsync failed, so this device receives no pushes:", error);
      return null;
    }
  },

  async setBadgeCount(count) {
    await ExpoNotifications.setBadgeCountAsync(count);
  },

  addResponseListener(listener) {
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) =>
      listener(consumeResponse(response)),
    );
    return () => subscription.remove();
  },

  consumeInitialResponse() {
    const response = ExpoNotifications.getLastNotificationResponse();
    return response ? consumeResponse(response) : null;
  },

  async scheduleNotification({ id, title, body, data, delaySeconds }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval that is not positive.
        seconds: Math.max(1, Math.ceil(delaySeconds)),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
};
