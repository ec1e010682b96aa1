import { useNavigation } from "@react-navigation/native";
import { Notification } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow } from "../../components";
import { useNotificationPermission } from "../../services/notifications/permission";

/** The row of the Settings menu, which says whether the phone allows notifications. */
export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  return (
    <MenuRow
      icon={Notification}
      label={t("notifications.title")}
      value={permission && t(permission === "granted" ? "notifications.on" : "notifications.off")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
}
