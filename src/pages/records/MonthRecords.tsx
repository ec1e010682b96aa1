import { useNavigation } from "@react-navigation/native";
import { Calendar } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MonthRecordsResponse } from "../../api/generated/types.gen";
import { Card, ErrorState, Header, ListRow, MonthSelector, Pill, Screen } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { useToday } from "../../services/taps/useClock";
import { spacing } from "../../theme";
import { formatDate, getMonth } from "../../utils";
import { listCorrectionNotices } from "../corrections/dayCorrections";
import { useMonthCorrectionsQuery } from "../corrections/queries";
import { RejectedTapBanners } from "../home/clock/RejectedTapBanners";
import { StatementButton } from "../payroll/statement/StatementButton";
import { useWorkplaceLabel } from "../workplaces/useWorkplaceLabel";
import { CalendarGrid } from "./CalendarGrid";
import { listDayNotices } from "./dayNotices";
import { MonthSummary, MonthSummarySkeleton } from "./MonthSummary";
import { ClosedMonthBanner, FormerMemberBanner } from "./RecordsBanners";
import {
  useMonthRecordsQuery,
  usePendingTaps,
  usePrefetchAdjacentMonths,
} from "./useMonthRecordsQuery";

interface MonthRecordsProps {
  membershipId: string;
  /** Defaults to the current month, and then follows it until the user chooses another. */
  initialMonth?: string;
}

/** The Records screen of one member. */
export function MonthRecords({ membershipId, initialMonth }: MonthRecordsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useMembership().id === membershipId;
  const workplaceLabel = useWorkplaceLabel();
  const today = useToday();
  const currentMonth = getMonth(today);
  const [selectedMonth, setSelectedMonth] = useState(initialMonth);
  const month = selectedMonth ?? currentMonth;
  const { data: records, error, isError, refetch } = useMonthRecordsQuery(membershipId, month);
  usePrefetchAdjacentMonths(membershipId, month, currentMonth);
  const pendingTaps = usePendingTaps(membershipId, month);
  const correctionsQuery = useMonthCorrectionsQuery(membershipId, month);
  const correctionNotices = listCorrectionNotices(correctionsQuery.data ?? []);
  const notices = records ? [...correctionNotices, ...listDayNotices(records, pendingTaps)] : [];

  function openDay(date: string): void {
    navigation.navigate("DayDetail", { date, membershipId });
  }

  function getStatusLine({ dailyTotals: { length: count } }: MonthRecordsResponse): string {
    const days = count === 0 ? t("records.noDaysWorked") : t("records.daysWorked", { count });
    if (workplaceLabel) return `${workplaceLabel} · ${days}`;
    if (correctionNotices.length === 0) return days;
    return t("corrections.monthStatus", { days, count: correctionNotices.length });
  }

  const title = isOwn || !records ? t("records.title") : records.displayName;
  return (
    <Screen
      header={
        <Header
          title={title}
          status={records ? getStatusLine(records) : !isError && t("common.loading")}
          trailing={records && <StatementButton membershipId={membershipId} month={month} />}
        />
      }
      onRefresh={() => Promise.all([refetch(), correctionsQuery.refetch()])}
    >
      {records && <FormerMemberBanner records={records} />}
      {records ? (
        <MonthSummary records={records} hasPendingTaps={pendingTaps.length > 0} />
      ) : (
        !isError && <MonthSummarySkeleton />
      )}
      <Card gap="xs" style={styles.calendar}>
        <MonthSelector month={month} maxMonth={currentMonth} onChange={setSelectedMonth} />
        {!records && isError ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <CalendarGrid
            month={month}
            today={today}
            dailyTotals={records?.dailyTotals ?? []}
            notices={notices}
            onDayPress={openDay}
          />
        )}
      </Card>
      {records && <ClosedMonthBanner records={records} />}
      {isOwn && <RejectedTapBanners />}
      {notices.map(({ key, date, description, label, tone, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={formatDate(date, "weekdayShort")}
          subtitle={description}
          status={<Pill tone={tone} label={label} />}
          onPress={() => openDay(date)}
        />
      ))}
      {records?.shifts.length === 0 && notices.length === 0 && (
        <ListRow
          icon={Calendar}
          title={t("records.emptyMonth.title")}
          subtitle={t(`records.emptyMonth.${isOwn ? "own" : "other"}`, {
            name: records.displayName,
          })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
