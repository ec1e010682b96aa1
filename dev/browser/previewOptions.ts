import type { NotificationData, NotificationPermission } from "../../src/device";
import type { FakeNotifications } from "../jest/FakeNotifications";

/** The simulated phone's state at launch. Playwright sets it before the bundle runs. */
export interface PreviewOptions {
  apiUrl?: string;
  hasTestLogins?: boolean;
  isCameraDenied?: boolean;
  notificationPermission?: NotificationPermission;
  /** The data of a notification whose tap launched the app. */
  initialNotification?: NotificationData;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** Reported as the window's `fontScale` from the next resize event on. */
    previewFontScale?: number;
    /** Lets a test or the console tap a notification, or read the badge and the schedule. */
    fakeNotifications: FakeNotifications;
  }
}
