import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import type { PayrollDayResponse } from "../../api/generated/types.gen";
import { Row, Stack, Text } from "../../components";
import { useTheme } from "../../theme";
import { formatDate, formatDuration, formatSpokenDuration } from "../../utils";

export const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 3;
/** The share of a day's column that its bar covers. */
const BAR_WIDTH_RATIO = 0.7;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface HoursChartProps extends PropsWithChildren {
  dailyTotals: PayrollDayResponse[];
}

/** A bar per day. Touching or sliding reads a day; it starts on the latest day with hours. */
export function HoursChart({ dailyTotals, children }: HoursChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const selectedIndex = chosenIndex ?? dailyTotals.findLastIndex(({ minutes }) => minutes > 0);
  const selectedDay = dailyTotals[selectedIndex];
  const maxMinutes = Math.max(...dailyTotals.map(({ minutes }) => minutes));
  const columnWidth = width / (dailyTotals.length - 1 + BAR_WIDTH_RATIO);

  function selectIndex(index: number): void {
    setChosenIndex(Math.min(Math.max(index, 0), dailyTotals.length - 1));
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / columnWidth));
  }

  function getBarColor({ date, minutes }: PayrollDayResponse): string {
    if (date === selectedDay?.date) return colors.primary;
    return minutes > 0 ? colors.calendarHigh : colors.divider;
  }

  if (!selectedDay) return null;
  return (
    <Stack gap="sm">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("payroll.chart.label")}
        aria-valuemin={1}
        aria-valuemax={dailyTotals.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={t("payroll.chart.day", {
          date: formatDate(selectedDay.date, "weekdayLong"),
          duration: formatSpokenDuration(selectedDay.minutes),
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectIndex(selectedIndex + (actionName === "increment" ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        style={styles.chart}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {dailyTotals.map((day, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * day.minutes) / maxMinutes);
            return (
              <Rect
                key={day.date}
                x={index * columnWidth}
                y={CHART_HEIGHT - height}
                width={columnWidth * BAR_WIDTH_RATIO}
                height={height}
                rx={Math.min(BAR_RADIUS, height / 2)}
                fill={getBarColor(day)}
              />
            );
          })}
        </Svg>
      </View>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" weight="semibold" color="accent">
          {t("payroll.chart.day", {
            date: formatDate(selectedDay.date, "short"),
            duration: formatDuration(selectedDay.minutes),
          })}
        </Text>
        {children}
      </Row>
    </Stack>
  );
}

// With "box-only", a touch's location is relative to the chart and never to a bar.
const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, pointerEvents: "box-only" } });
