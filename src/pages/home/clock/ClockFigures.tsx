import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row, Text } from "../../../components";
import {
  getTodayMinutes,
  getWeekMinutes,
  getWorkplaceDate,
} from "../../../services/taps/clockState";
import type { Clock } from "../../../services/taps/useClock";
import { useLiveValue } from "../../../services/taps/useLiveValue";
import {
  countDaysBetween,
  formatDate,
  formatDuration,
  formatSpokenDuration,
  formatTime,
  getDate,
} from "../../../utils";

/** Beyond this, a weekday no longer names one day. */
const MAX_WEEKDAY_AGE_DAYS = 6;

/** Today's time, the last clock time and this week's time. Only this part re-renders each minute. */
export function ClockFigures({ clock: { state, getNow } }: { clock: Clock }): ReactNode {
  const { t } = useTranslation();
  const today = useLiveValue(() => getWorkplaceDate(state.status, getNow()));
  const todayMinutes = useLiveValue(() => getTodayMinutes(state, getNow()));
  const weekMinutes = useLiveValue(() => getWeekMinutes(state, getNow()));
  const lastTimestamp = (state.startedAt ?? state.lastEndedAt)?.timestamp;
  const isOvernight = state.startedAt !== null && getDate(state.startedAt.timestamp) < today;

  function getLastTimeLabel(): string {
    if (!lastTimestamp) return t("home.figures.noShifts");
    const event = state.startedAt ? "started" : "ended";
    const ageDays = countDaysBetween(lastTimestamp, today);
    if (ageDays <= 0) return t(`home.figures.${event}`);
    const day = formatDate(lastTimestamp, ageDays > MAX_WEEKDAY_AGE_DAYS ? "short" : "weekday");
    return t(`home.figures.${event}On`, { day });
  }

  return (
    <Row wrap gap="sm" align="flex-start">
      <Figure
        label={t(isOvernight ? "home.figures.thisShift" : "home.figures.today")}
        value={formatDuration(todayMinutes)}
        spokenValue={formatSpokenDuration(todayMinutes)}
      />
      <Figure label={getLastTimeLabel()} value={lastTimestamp ? formatTime(lastTimestamp) : "–"} />
      <Figure
        label={t("home.figures.thisWeek")}
        value={formatDuration(weekMinutes)}
        spokenValue={formatSpokenDuration(weekMinutes)}
      />
    </Row>
  );
}

interface FigureProps {
  label: string;
  value: string;
  spokenValue?: string;
}

function Figure({ label, value, spokenValue = value }: FigureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t("common.labelWithValue", { label, value: spokenValue })}
      style={styles.figure}
    >
      <Text variant="heading" tabular>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: "28%", alignItems: "center", gap: 2 },
});
