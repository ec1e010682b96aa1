import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable, Text } from "../../components";
import { useLanguage } from "../../i18n/LanguageProvider";
import {
  type Colors,
  COMPACT_MAX_FONT_SCALE,
  createStyles,
  radii,
  useCompactLayout,
  useTheme,
} from "../../theme";
import { formatDate, formatDuration, formatSpokenDuration, parseDate } from "../../utils";
import type { DayNotice } from "./dayNotices";

const MEDIUM_DAY_MINUTES = 5 * 60;
const LONG_DAY_MINUTES = 7 * 60;

function getDayColor(colors: Colors, minutes: number): string {
  if (minutes < MEDIUM_DAY_MINUTES) return colors.calendarLow;
  return minutes < LONG_DAY_MINUTES ? colors.calendarMedium : colors.calendarHigh;
}

interface CalendarDayProps {
  date: string;
  today: string;
  /** Undefined on a day without an ended shift. */
  minutes: number | undefined;
  notice: DayNotice | undefined;
  onPress: (date: string) => void;
}

export function CalendarDay({
  date,
  today,
  minutes,
  notice,
  onPress,
}: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const isCompact = useCompactLayout();
  // "7시간 30분" does not fit on one line at any width.
  const isStacked = useLanguage() === "ko" || isCompact;
  const isFuture = date > today;
  const labelParts = [
    formatDate(date, "weekdayLong"),
    minutes !== undefined && formatSpokenDuration(minutes),
    notice?.label,
  ];
  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={isFuture}
      feedback="opacity"
      onPress={() => onPress(date)}
      style={[
        styles.day,
        minutes !== undefined && { backgroundColor: getDayColor(colors, minutes) },
      ]}
    >
      {date === today && <View style={styles.todayOutline} />}
      <Text
        variant="label"
        weight={isFuture ? "medium" : "semibold"}
        color={isFuture ? "secondary" : "default"}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {parseDate(date).getUTCDate()}
      </Text>
      {minutes !== undefined && <DayDuration minutes={minutes} isStacked={isStacked} />}
      {notice && <View style={[styles.dot, { backgroundColor: tones[notice.tone].text }]} />}
    </Pressable>
  );
}

function DayDuration({ minutes, isStacked }: { minutes: number; isStacked: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const parts = { hours: Math.floor(minutes / 60), minutes: String(minutes % 60).padStart(2, "0") };
  return (
    <Text
      variant="micro"
      align="center"
      numberOfLines={isStacked ? 2 : 1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.duration}
    >
      {isStacked ? t("records.stackedDuration", parts) : formatDuration(minutes)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flexGrow: 1,
    minHeight: 50,
    alignItems: "center",
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
  todayOutline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.tile,
  },
  duration: {
    alignSelf: "stretch",
    marginHorizontal: -2,
    maxWidth: "120%",
    marginTop: 1,
    letterSpacing: -0.3,
  },
  dot: { position: "absolute", top: 4, right: 3, width: 7, height: 7, borderRadius: radii.full },
}));
