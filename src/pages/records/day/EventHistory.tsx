import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AttendanceEventResponse } from "../../../api/generated/types.gen";
import { KeyValueRow, RowGroup, SectionTitle } from "../../../components";
import { i18n } from "../../../i18n";
import {
  countMinutesBetween,
  formatDate,
  formatDateTime,
  formatTime,
  formatTimeWithSeconds,
  getDate,
} from "../../../utils";

/** A phone's clock that is further off than this is mentioned, since the worker saw that time. */
const MAX_UNMENTIONED_SKEW_MINUTES = 2;

function formatOtherTime(timestamp: string, { effectiveTime }: AttendanceEventResponse): string {
  const isSameDay = getDate(timestamp) === getDate(effectiveTime);
  return isSameDay ? formatTime(timestamp) : formatDateTime(timestamp, "short");
}

function getEventLabel(event: AttendanceEventResponse, events: AttendanceEventResponse[]): string {
  const { type, serverTime, deviceTime, effectiveTime } = event;
  if (event.source === "correction") {
    const date = formatDate(serverTime, "short");
    // An approval writes a start and an end together. A request for an open shift writes an end.
    const isApproval = events.some(
      (other) => other.type === "in" && other.serverTime === serverTime,
    );
    return i18n.t(`records.history.correction.${isApproval ? type : "closed"}`, { date });
  }
  if (event.isRecordedOffline) {
    const time = formatOtherTime(serverTime, event);
    return i18n.t(`records.history.offlineTap.${type}`, { time });
  }
  if (
    deviceTime &&
    Math.abs(countMinutesBetween(deviceTime, effectiveTime)) > MAX_UNMENTIONED_SKEW_MINUTES
  ) {
    const time = formatOtherTime(deviceTime, event);
    return i18n.t(`records.history.skewedTap.${type}`, { time });
  }
  return i18n.t(`records.history.tap.${type}`);
}

function formatEventTime({ effectiveTime }: AttendanceEventResponse, date: string): string {
  const time = formatTimeWithSeconds(effectiveTime);
  if (getDate(effectiveTime) === date) return time;
  return i18n.t("common.weekdayAndTime", { date: formatDate(effectiveTime, "weekday"), time });
}

interface EventHistoryProps {
  date: string;
  events: AttendanceEventResponse[];
}

export function EventHistory({ date, events }: EventHistoryProps): ReactNode {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("records.history.title")} />
      <RowGroup>
        {events.map((event) => (
          <KeyValueRow
            key={event.id}
            label={getEventLabel(event, events)}
            value={formatEventTime(event, date)}
          />
        ))}
      </RowGroup>
    </>
  );
}
