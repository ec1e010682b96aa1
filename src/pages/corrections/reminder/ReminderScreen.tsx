import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Footnote,
  Header,
  OptionRow,
  RowGroup,
  Screen,
  showToast,
} from "../../../components";
import { useDevice } from "../../../device";
import { useNotificationPermission } from "../../../services/notifications/permission";
import { useUserStore } from "../../../services/storage/UserStoreProvider";
import { PermissionCard } from "../../notifications/PermissionCard";
import { formatReminderHours, REMINDER_STORE, useReminderHours } from "./reminderStore";

const HOUR_OPTIONS = [null, 4, 6, 8, 9, 10, 12];

export function ReminderScreen(): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const store = useUserStore(REMINDER_STORE);
  const selectedHours = useReminderHours();

  async function selectHours(hours: number | null): Promise<void> {
    try {
      await store.update(() => ({ hours }));
    } catch {
      showToast({ type: "error", title: t("corrections.reminder.saveFailed") });
      return;
    }
    if (hours !== null && permission === "undetermined") await requestPermission();
  }

  return (
    <Screen
      offlineBanner={false}
      header={
        <Header title={t("corrections.reminder.row")} status={t("corrections.reminder.status")} />
      }
    >
      {permission === "denied" && (
        <Banner
          message={t("corrections.reminder.denied")}
          action={{ label: t("common.openSettings"), onPress: () => void systemSettings.open() }}
        />
      )}
      <RowGroup>
        {HOUR_OPTIONS.map((hours) => (
          <OptionRow
            key={String(hours)}
            label={formatReminderHours(hours)}
            selected={hours === selectedHours}
            onPress={() => void selectHours(hours)}
          />
        ))}
      </RowGroup>
      <Footnote text={t("corrections.reminder.note")} />
      {selectedHours ? <PermissionCard /> : null}
    </Screen>
  );
}
