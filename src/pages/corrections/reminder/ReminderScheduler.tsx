import { useQueries } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { getAttendanceStatusOptions } from "../../../api/generated/@tanstack/react-query.gen";
import { useDevice } from "../../../device";
import { useNotificationPermission } from "../../../services/notifications/permission";
import { useAccount } from "../../../services/session/AccountProvider";
import { useUserStore } from "../../../services/storage/UserStoreProvider";
import { deriveClockState } from "../../../services/taps/clockState";
import { filterByWorkplace, TAP_QUEUE_STORE } from "../../../services/taps/tapQueue";
import { useReminderHours } from "./reminderStore";

const REMINDER_ID = "stillWorking";
const MS_PER_SECOND = 1000;
const MS_PER_HOUR = 3_600_000;

interface OpenShift {
  workplaceId: string;
  workplaceName: string;
  /** Milliseconds since the epoch, on the phone's clock. */
  startedAt: number;
}

/** Returns the last started shift at any workplace, unsynced taps included; undefined until known. */
function useLatestOpenShift(): OpenShift | null | undefined {
  const memberships = useAccount().memberships.filter(({ active }) => active);
  const queue = useStore(useUserStore(TAP_QUEUE_STORE));
  const statusQueries = useQueries({
    queries: memberships.map(({ workplaceId }) =>
      getAttendanceStatusOptions({ query: { workplaceId } }),
    ),
  });
  const openShifts = memberships.flatMap(({ workplaceId, workplace }, index) => {
    const query = statusQueries[index];
    if (!query?.data) return [];
    const { startedAt } = deriveClockState(query.data, filterByWorkplace(queue.data, workplaceId));
    if (!startedAt) return [];
    const clockOffsetMs = Date.parse(query.data.serverTime) - query.dataUpdatedAt;
    return {
      workplaceId,
      workplaceName: workplace.name,
      startedAt: startedAt.instant - clockOffsetMs,
    };
  });
  const [latest] = openShifts.sort((first, second) => second.startedAt - first.startedAt);
  if (queue.status === "loading") return undefined;
  return latest ?? (statusQueries.some((query) => query.isPending) ? undefined : null);
}

/** Keeps the phone's one scheduled "Still working?" notification in step with the local clock. */
export function ReminderScheduler(): null {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const isAllowed = useNotificationPermission().permission === "granted";
  const hours = useReminderHours();
  const shift = useLatestOpenShift();
  const isLoaded = hours !== undefined && shift !== undefined;
  const { workplaceId, workplaceName = "", startedAt } = shift ?? {};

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
