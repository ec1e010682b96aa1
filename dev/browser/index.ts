import type { DeviceAdapters } from "../../src/device";
import { FakeNotifications } from "../jest/FakeNotifications";
import { FakeAuthenticatedImage, fakeImageCache } from "./FakeAuthenticatedImage";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakePhotoPicker } from "./FakePhotoPicker";
import { FakeSharing } from "./FakeSharing";
import { FakeSignaturePad } from "./FakeSignaturePad";
import { FakeUploader } from "./FakeUploader";
import { showPreviewNotice } from "./previewNotice";
import type { PreviewOptions } from "./previewOptions";

/** Stand-ins that do each adapter's job with browser APIs. */
export async function createBrowserAdapters(options: PreviewOptions): Promise<DeviceAdapters> {
  const notifications = new FakeNotifications();
  notifications.permission = options.notificationPermission ?? "undetermined";
  notifications.initialResponse = options.initialNotification ?? null;
  notifications.deviceToken = { platform: "ios", token: `preview-${crypto.randomUUID()}` };
  window.fakeNotifications = notifications;

  const photoPicker = new FakePhotoPicker(options.isCameraDenied ?? false);
  await photoPicker.loadStoredPhotos();

  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    photoPicker,
    uploader: new FakeUploader(),
    imageCache: fakeImageCache,
    notifications,
    sharing: new FakeSharing(),
    systemSettings: { open: async () => showPreviewNotice("A phone opens its settings here.") },
    AuthenticatedImage: FakeAuthenticatedImage,
    SignaturePad: FakeSignaturePad,
    DateTimePicker: FakeDateTimePicker,
  };
}
