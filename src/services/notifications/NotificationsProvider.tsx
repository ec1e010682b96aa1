import { useQuery, useQueryClient } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { getUnreadCountsOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { NotificationResponse, NotificationTarget } from "../../api/generated/types.gen";
import { useSocketEvent } from "../../api/SocketProvider";
import { type NotificationData, useDevice } from "../../device";
import { navigationRef } from "../../routes/navigation";
import { refetchInbox, useUnreadNotificationCount } from "./inbox";
import { useDeviceRegistration } from "./permission";
import { useNotificationBanner } from "./useNotificationBanner";
import { useOpenNotification } from "./useOpenNotification";

declare module "../../api/socket" {
  interface ServerEvents {
    "notification:new": NotificationResponse;
  }
}

/** Connects the session to the phone's notifications and to the server's notification events. */
export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  useAndroidChannel();
  useDeviceRegistration();
  useIncomingNotifications();
  usePushResponses();
  useAppIconBadge();
  return children;
}

function useAndroidChannel(): void {
  const { notifications } = useDevice();
  const channelName = useTranslation().t("notifications.channelName");
  useEffect(() => void notifications.configureChannel(channelName), [notifications, channelName]);
}

function useIncomingNotifications(): void {
  const queryClient = useQueryClient();
  const showBanner = useNotificationBanner();
  useSocketEvent("notification:new", (notification) => {
    void refetchInbox(queryClient);
    const isInboxOpen =
      navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "Notifications";
    if (!isInboxOpen) showBanner(notification);
  });
}

/** Opens the screen of a tapped push, including the one that started the app. */
function usePushResponses(): void {
  const { notifications } = useDevice();
  const openNotification = useOpenNotification();
  // The server sends a NotificationTarget as the data of each push.
  const onResponse = useEffectEvent((data: NotificationData) =>
    openNotification(data as NotificationTarget),
  );

  useEffect(() => {
    const initialData = notifications.consumeInitialResponse();
    if (initialData) onResponse(initialData);
    return notifications.addResponseListener((data) => onResponse(data));
  }, [notifications]);
}

function useAppIconBadge(): void {
  const { notifications } = useDevice();
  const notificationCount = useUnreadNotificationCount();
  const messageCount = useQuery(getUnreadCountsOptions()).data?.total;

  useEffect(() => {
    if (notificationCount === undefined && messageCount === undefined) return;
    void notifications.setBadgeCount((notificationCount ?? 0) + (messageCount ?? 0));
  }, [notifications, notificationCount, messageCount]);
}
