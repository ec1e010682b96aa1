import type { EventType } from "../../api/generated/types.gen";
import { i18n } from "../../i18n";
import { formatDate, formatTime } from "../../utils";

/** "Your 9:02 AM start on 20 Jan wasn’t recorded". */
export function getNotRecordedText(type: EventType, timestamp: string): string {
  return i18n.t(`home.notRecorded.${type}`, {
    time: formatTime(timestamp),
    date: formatDate(timestamp, "short"),
  });
}
