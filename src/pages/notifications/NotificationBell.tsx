import { useNavigation } from "@react-navigation/native";
import { Notification } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components";
import { useUnreadNotificationCount } from "../../services/notifications/inbox";
import { useMarkReadOnNavigation } from "./useMarkReadOnNavigation";

/** Opens the inbox, and shows its unread count. It stays mounted under every other screen. */
export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useMarkReadOnNavigation();
  return (
    <IconButton
      icon={Notification}
      label={t("notifications.title")}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
