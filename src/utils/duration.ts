import { i18n } from "../i18n";

const MINUTES_PER_HOUR = 60;

/** "1h35m", "8h00m" or "0m". A negative value starts with a minus sign. */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < 0) return `−${formatDuration(-totalMinutes)}`;
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = Math.floor(totalMinutes % MINUTES_PER_HOUR);
  if (hours === 0) return i18n.t("common.duration.minutes", { minutes });
  return i18n.t("common.duration.hoursAndMinutes", {
    hours,
    minutes: String(minutes).padStart(2, "0"),
  });
}

/** A difference: "+10m", "−1h05m" or "0m". */
export function formatSignedDuration(totalMinutes: number): string {
  return (totalMinutes > 0 ? "+" : "") + formatDuration(totalMinutes);
}

/** "1 hour 35 minutes", for accessible names: screen readers read "35m" as metres. */
export function formatSpokenDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hoursText = i18n.t("common.spokenDuration.hours", { count: hours });
  const minutesText = i18n.t("common.spokenDuration.minutes", { count: minutes });
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
