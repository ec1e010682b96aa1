import { createContext, type ComponentType, type ReactNode } from "react";

import { useRequiredContext } from "../hooks/useRequiredContext";
import type { DateTimePickerProps } from "./interfaces/dateTimePicker";
import type { AuthenticatedImageProps, ImageCache } from "./interfaces/images";
import type { Notifications } from "./interfaces/notifications";
import type { PhotoPicker } from "./interfaces/photoPicker";
import type { SecureStorage } from "./interfaces/secureStorage";
import type { Sharing } from "./interfaces/sharing";
import type { SignaturePadProps } from "./interfaces/signaturePad";
import type { SystemSettings } from "./interfaces/systemSettings";
import type { Uploader } from "./interfaces/uploader";

/** Everything that needs a phone. The entry point chooses the implementations. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  photoPicker: PhotoPicker;
  uploader: Uploader;
  imageCache: ImageCache;
  notifications: Notifications;
  sharing: Sharing;
  systemSettings: SystemSettings;
  AuthenticatedImage: ComponentType<AuthenticatedImageProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

interface DeviceProviderProps {
  adapters: DeviceAdapters;
  children: ReactNode;
}

const DeviceContext = createContext<DeviceAdapters | null>(null);

export function DeviceProvider({ adapters, children }: DeviceProviderProps): ReactNode {
  return <DeviceContext value={adapters}>{children}</DeviceContext>;
}

export function useDevice(): DeviceAdapters {
  return useRequiredContext(DeviceContext, "DeviceProvider");
}
