import type {
  DeviceToken,
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
} from "../../src/device";

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = "undetermined";
  /** The user's answer to the system prompt. */
  promptAnswer: NotificationPermission = "granted";
  deviceToken: DeviceToken | null = { platform: "ios", token: "fake-device-token" };
  initialResponse: NotificationData | null = null;
  channelName: string | null = null;
  badgeCount = 0;
  dismissAllCount = 0;
  readonly scheduledNotifications = new Map<string, LocalNotification>();
  private readonly responseListeners = new Set<(data: NotificationData) => void>();

  /** Acts as the user tapping a notification. */
  emitResponse(data: NotificationData): void {
    this.responseListeners.forEach((listener) => listener(data));
  }

  async configureChannel(name: string): Promise<void> {
    this.channelName = name;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === "undetermined") {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getDeviceToken(): Promise<DeviceToken | null> {
    return this.deviceToken;
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }

  addResponseListener(listener: (data: NotificationData) => void): () => void {
    this.responseListeners.add(listener);
    return () => this.responseListeners.delete(listener);
  }

  consumeInitialResponse(): NotificationData | null {
    const data = this.initialResponse;
    this.initialResponse = null;
    return data;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledNotifications.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledNotifications.delete(id);
  }

  async dismissAll(): Promise<void> {
    this.dismissAllCount += 1;
  }
}
