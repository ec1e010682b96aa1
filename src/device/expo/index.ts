import { Linking, Platform } from "react-native";

import type { DeviceAdapters } from "../DeviceProvider";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { AuthenticatedImage } from "./AuthenticatedImage";
import { imageCache } from "./imageCache";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { notifications } from "./notifications";
import { photoPicker } from "./photoPicker";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { SignaturePad } from "./SignaturePad";
import { uploader } from "./uploader";

export const expoAdapters: DeviceAdapters = {
  secureStorage,
  photoPicker,
  uploader,
  imageCache,
  notifications,
  sharing,
  systemSettings: { open: () => Linking.openSettings() },
  AuthenticatedImage,
  SignaturePad,
  DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
};
