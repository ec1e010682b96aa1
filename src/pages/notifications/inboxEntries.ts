import type { NotificationResponse } from "../../api/generated/types.gen";
import {
  convertToPhoneTimestamp,
  formatDayLabel,
  getDate,
  getToday,
  getUtcOffsetMinutes,
} from "../../utils";

export interface InboxEntry {
  notification: NotificationResponse;
  timestamp: string;
  /** Set on the first entry of each day. */
  dayLabel: string | null;
}

/** A notification without a workplace has no zone of its own, so it takes the phone's. */
function getDisplayTimestamp({ createdAt, target }: NotificationResponse): string {
  return target.workplaceId ? createdAt : convertToPhoneTimestamp(createdAt);
}

export function buildInboxEntries(notifications: NotificationResponse[]): InboxEntry[] {
  let previousDate: string | undefined;
  return notifications.map((notification) => {
    const timestamp = getDisplayTimestamp(notification);
    const date = getDate(timestamp);
    const today = getToday(getUtcOffsetMinutes(timestamp));
    const dayLabel = date === previousDate ? null : formatDayLabel(date, today);
    previousDate = date;
    return { notification, timestamp, dayLabel };
  });
}
