import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../../device";
import { useNotificationPermission } from "../../../services/notifications/permission";
import { useOpenShifts } from "../../../services/taps/useOpenShifts";
import { useReminderHours } from "./reminderStore";

const REMINDER_ID = "stillWorking";
const MS_PER_SECOND = 1000;
const MS_PER_HOUR = 3_600_000;

/** Keeps the phone's one scheduled "Still working?" notification in step with the local clock. */
export function ReminderScheduler(): null {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const isAllowed = useNotificationPermission().permission === "granted";
  const hours = useReminderHours();
  const openShifts = useOpenShifts();
  const isLoaded = hours !== undefined && openShifts !== undefined;
  const shift = openShifts?.[0];
  const workplaceId = shift?.membership.workplaceId;
  const workplaceName = shift?.membership.workplace.name ?? "";
  // On the phone's clock, which schedules the notification.
  const startedAt = shift && shift.startedAt.instant - shift.clockOffsetMs;

  // There is no cleanup: Android unmounts the app when it is closed, and the reminder must survive.
  useEffect(() => {
    if (!isLoaded) return;
    const delayMs = hours && startedAt ? startedAt + hours * MS_PER_HOUR - Date.now() : 0;
    if (!hours || delayMs <= 0) {
      void notifications.cancelNotification(REMINDER_ID);
    } else if (isAllowed) {
      void notifications.scheduleNotification({
        id: REMINDER_ID,
        title: t("corrections.reminder.title"),
        body: t("corrections.reminder.body", { count: hours, workplace: workplaceName }),
        data: { type: "still_working", workplaceId },
        delaySeconds: Math.ceil(delayMs / MS_PER_SECOND),
      });
    }
  }, [notifications, t, isLoaded, isAllowed, hours, startedAt, workplaceId, workplaceName]);

  return null;
}

/** Mounted while nobody is signed in, so that no reminder outlives its session. */
export function ReminderCanceller(): null {
  const { notifications } = useDevice();
  useEffect(() => void notifications.cancelNotification(REMINDER_ID), [notifications]);
  return null;
}
