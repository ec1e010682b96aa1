import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DailyTotalResponse } from "../../api/generated/types.gen";
import { Row, Stack, Text } from "../../components";
import { COMPACT_MAX_FONT_SCALE, spacing } from "../../theme";
import { listMonthWeeks, listWeekdayNames } from "../../utils";
import { CalendarDay } from "./CalendarDay";
import type { DayNotice } from "./dayNotices";

interface CalendarGridProps {
  month: string;
  today: string;
  dailyTotals: DailyTotalResponse[];
  /** The first notice of a day sets its dot. */
  notices: DayNotice[];
  onDayPress: (date: string) => void;
}

export function CalendarGrid({
  month,
  today,
  dailyTotals,
  notices,
  onDayPress,
}: CalendarGridProps): ReactNode {
  return (
    <Stack gap="xs">
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {listWeekdayNames().map((name, index) => (
          <Text
            key={index}
            variant="meta"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.cell}
          >
            {name}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(month).map((dates, weekIndex) => (
        <Row key={weekIndex} gap="none" align="stretch">
          {dates.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date && (
                <CalendarDay
                  date={date}
                  today={today}
                  minutes={dailyTotals.find((total) => total.date === date)?.minutes}
                  notice={notices.find((notice) => notice.date === date)}
                  onPress={onDayPress}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: spacing.xs },
  cell: { flex: 1, paddingHorizontal: 1.5 },
});
