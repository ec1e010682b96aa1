import type { DeviceAdapters } from "../../src/device";
import { FakeAuthenticatedImage } from "./FakeAuthenticatedImage";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakeImageCache } from "./FakeImageCache";
import { FakeNotifications } from "./FakeNotifications";
import { FakePhotoPicker } from "./FakePhotoPicker";
import { FakeSecureStorage } from "./FakeSecureStorage";
import { FakeSharing } from "./FakeSharing";
import { FakeSignaturePad } from "./FakeSignaturePad";
import { FakeSystemSettings } from "./FakeSystemSettings";
import { FakeUploader } from "./FakeUploader";

export { FAKE_SIGNATURE_PNG } from "./FakeSignaturePad";

export interface FakeAdapters extends DeviceAdapters {
  secureStorage: FakeSecureStorage;
  photoPicker: FakePhotoPicker;
  uploader: FakeUploader;
  imageCache: FakeImageCache;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  systemSettings: FakeSystemSettings;
}

/** In-memory adapters, whose public fields a test sets and asserts on. */
export function createFakeAdapters(): FakeAdapters {
  return {
    secureStorage: new FakeSecureStorage(),
    photoPicker: new FakePhotoPicker(),
    uploader: new FakeUploader(),
    imageCache: new FakeImageCache(),
    notifications: new FakeNotifications(),
    sharing: new FakeSharing(),
    systemSettings: new FakeSystemSettings(),
    AuthenticatedImage: FakeAuthenticatedImage,
    SignaturePad: FakeSignaturePad,
    DateTimePicker: FakeDateTimePicker,
  };
}
