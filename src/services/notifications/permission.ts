import { useQuery, useQueryClient } from "@tanstack/react-query";

import { registerDevice } from "../../api/generated/sdk.gen";
import { type NotificationPermission, useDevice } from "../../device";

const PERMISSION_QUERY_KEY = ["notificationPermission"];
const REGISTRATION_INTERVAL_MS = 24 * 60 * 60 * 1000;

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** The permission is read again at each return to the app, as from the system settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { persist: false },
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
  }

  return { permission, requestPermission };
}

/** Sends the push token once it is allowed. A failure is retried on reconnect and foreground. */
export function useDeviceRegistration(): void {
  const { notifications } = useDevice();
  const { permission } = useNotificationPermission();
  useQuery({
    queryKey: ["deviceRegistration"],
    async queryFn() {
      const deviceToken = await notifications.getDeviceToken();
      if (deviceToken) await registerDevice({ body: deviceToken });
      return deviceToken;
    },
    enabled: permission === "granted",
    staleTime: ({ state }) => (state.data ? REGISTRATION_INTERVAL_MS : 0),
    meta: { persist: false },
  });
}
