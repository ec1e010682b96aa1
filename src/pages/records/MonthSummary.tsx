import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MonthRecordsResponse } from "../../api/generated/types.gen";
import { Card, Row, Skeleton, SkeletonGroup, Stack, Stat, Text } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { formatDuration, formatMoney, formatNumber } from "../../utils";

interface MonthSummaryProps {
  records: MonthRecordsResponse;
  hasPendingTaps: boolean;
}

export function MonthSummary({ records, hasPendingTaps }: MonthSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const { totalMinutes, estimatedPay, hourlyRates } = records;

  function getRateCaption(): string {
    const minRate = formatMoney(Math.min(...hourlyRates), workplace);
    const maxRate = formatMoney(Math.max(...hourlyRates), workplace);
    if (minRate === maxRate) return t("records.rate", { rate: minRate });
    return t("records.rateRange", { minRate, maxRate });
  }

  return (
    <Card>
      <Row wrap align="flex-start">
        <Stat
          label={t("records.totalTime")}
          value={formatDuration(totalMinutes)}
          caption={t("records.minuteCount", {
            count: totalMinutes,
            minutes: formatNumber(totalMinutes),
          })}
        />
        {estimatedPay === null ? (
          <Stack accessible gap="none" style={styles.missingRate}>
            <Text variant="meta">{t("records.estimatedPay")}</Text>
            <Text variant="heading" color="secondary" style={styles.missingRateValue}>
              {t("records.rateNotSet")}
            </Text>
            <Text variant="caption">{t("records.rateNotSetHint")}</Text>
          </Stack>
        ) : (
          <Stat
            label={t("records.estimatedPay")}
            value={formatMoney(estimatedPay, workplace)}
            caption={getRateCaption()}
            color="success"
          />
        )}
      </Row>
      {records.includesFlaggedShifts && (
        <Text variant="caption" color="danger">
          {t("records.includesFlagged")}
        </Text>
      )}
      {hasPendingTaps && (
        <Text variant="caption" color="warning">
          {t("records.excludesPendingTaps")}
        </Text>
      )}
    </Card>
  );
}

export function MonthSummarySkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <Row style={styles.skeleton}>
          {[0, 1].map((index) => (
            <Stack key={index} fill gap="sm">
              <Skeleton width="50%" />
              <Skeleton width="75%" height={28} />
              <Skeleton width="60%" />
            </Stack>
          ))}
        </Row>
      </Card>
    </SkeletonGroup>
  );
}

// Each has the height of a `Stat`, so that the calendar under it stays where it is.
const styles = StyleSheet.create({
  missingRate: { flexGrow: 1 },
  missingRateValue: { paddingVertical: 7 },
  skeleton: { height: 72 },
});
