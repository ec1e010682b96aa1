import { formatTime } from "./dateFormat";

/** Formats a time of day without a date: "22:00" or "22:00:00" is "10:00 PM" or "22:00". */
export function formatClockTime(time: string): string {
  return formatTime(`2000-01-01T${time}`);
}
