/** `undetermined` means that a request shows the system prompt; `denied` needs system settings. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export type NotificationData = Record<string, unknown>;

/** A native APNs or FCM token. */
export interface DeviceToken {
  platform: "ios" | "android";
  token: string;
}

export interface LocalNotification {
  /** Scheduling an `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
  delaySeconds: number;
}

export interface Notifications {
  /**
   * Creates or renames the Android channel, whose `name` shows in system settings. Call it at
   * start-up: Android shows no permission prompt until a channel exists.
   */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns null where no push service is available, as in Expo Go or without FCM credentials. */
  getDeviceToken(): Promise<DeviceToken | null>;
  setBadgeCount(count: number): Promise<void>;
  /** Calls `listener` when the user taps a notification. Returns the unsubscribe function. */
  addResponseListener(listener: (data: NotificationData) => void): () => void;
  /** Returns, once, the data of a tapped notification that no listener received (a cold start). */
  consumeInitialResponse(): NotificationData | null;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes the delivered notifications from the system tray. */
  dismissAll(): Promise<void>;
}
