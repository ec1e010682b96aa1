import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PayrollResponse } from "../../api/generated/types.gen";
import {
  Card,
  MonthSelector,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Stat,
  Text,
} from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { spacing } from "../../theme";
import { formatDuration, formatMoney } from "../../utils";
import { CHART_HEIGHT, HoursChart } from "./HoursChart";

interface SummaryCardProps {
  month: string;
  maxMonth: string;
  payroll: PayrollResponse | undefined;
  isLoading: boolean;
  onMonthChange: (month: string) => void;
}

export function SummaryCard({
  month,
  maxMonth,
  payroll,
  isLoading,
  onMonthChange,
}: SummaryCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.selector}>
        <MonthSelector month={month} maxMonth={maxMonth} onChange={onMonthChange} />
      </View>
      {isLoading && <TotalsSkeleton />}
      {payroll && payroll.totalMinutes > 0 && <Totals payroll={payroll} />}
    </Card>
  );
}

function Totals({ payroll }: { payroll: PayrollResponse }): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const { members, nightMinutes, overtimeMinutes } = payroll;
  const unpricedCount = members.filter(
    (member) => member.totalMinutes > 0 && member.estimatedPay === null,
  ).length;

  return (
    <>
      <Row wrap align="flex-start" justify="space-between">
        <View>
          <Stat
            label={t("payroll.summary.estimatedPay")}
            value={formatMoney(payroll.estimatedPay, workplace)}
          />
        </View>
        <View>
          <Stat
            label={t("payroll.summary.totalTime")}
            value={formatDuration(payroll.totalMinutes)}
            color="secondary"
          />
        </View>
      </Row>
      <HoursChart key={payroll.month} dailyTotals={payroll.dailyTotals}>
        {nightMinutes + overtimeMinutes > 0 && (
          <Text variant="caption">
            {t("payroll.summary.premiumTime", {
              night: formatDuration(nightMinutes),
              overtime: formatDuration(overtimeMinutes),
            })}
          </Text>
        )}
      </HoursChart>
      {unpricedCount > 0 && (
        <Text variant="caption" color="warning">
          {t("payroll.summary.excludesMembers", { count: unpricedCount })}
        </Text>
      )}
      {members.some((member) => member.includesFlaggedShifts) && (
        <Text variant="caption" color="danger">
          {t("records.includesFlagged")}
        </Text>
      )}
    </>
  );
}

function TotalsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Row justify="space-between" style={styles.skeletonFigures}>
        {[150, 110].map((width) => (
          <Stack key={width} gap="sm">
            <Skeleton width={80} />
            <Skeleton width={width} height={28} />
          </Stack>
        ))}
      </Row>
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton width="40%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // The arrows' touch targets reach into the card's padding.
  selector: { margin: -spacing.sm, marginHorizontal: -spacing.md },
  skeletonFigures: { height: 54 },
});
