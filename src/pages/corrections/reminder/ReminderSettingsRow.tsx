import { useNavigation } from "@react-navigation/native";
import { Timer1 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow } from "../../../components";
import { formatReminderHours, useReminderHours } from "./reminderStore";

export function ReminderSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hours = useReminderHours();
  return (
    <MenuRow
      icon={Timer1}
      label={t("corrections.reminder.row")}
      value={hours === undefined ? undefined : formatReminderHours(hours)}
      onPress={() => navigation.navigate("StillWorkingReminder")}
    />
  );
}
