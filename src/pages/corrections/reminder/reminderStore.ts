import { useStore } from "zustand";

import { i18n } from "../../../i18n";
import type { UserStoreDefinition } from "../../../services/storage/userStore";
import { useUserStore } from "../../../services/storage/UserStoreProvider";

/** `hours` is counted from the start of the open shift. Null turns the reminder off. */
export const REMINDER_STORE: UserStoreDefinition<{ hours: number | null }> = {
  name: "stillWorkingReminder",
  version: 1,
  initialData: { hours: null },
};

/** Returns undefined until the setting has been read. */
export function useReminderHours(): number | null | undefined {
  const store = useUserStore(REMINDER_STORE);
  return useStore(store, ({ status, data }) => (status === "loading" ? undefined : data.hours));
}

export function formatReminderHours(hours: number | null): string {
  if (hours === null) return i18n.t("corrections.reminder.off");
  return i18n.t("corrections.reminder.after", { count: hours });
}
