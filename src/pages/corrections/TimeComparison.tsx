import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CorrectionResponse } from "../../api/generated/types.gen";
import { Card, Pill, Row, Stack, Text } from "../../components";
import { spacing } from "../../theme";
import { countMinutesBetween, formatDate, formatSignedDuration } from "../../utils";
import {
  formatOriginalTimes,
  formatProposedTimes,
  formatSpokenDifference,
  isDateChanged,
  isOriginalEndObsolete,
} from "./correctionText";

/** The original times beside the proposed ones, with the difference in minutes. */
export function TimeComparison({ correction }: { correction: CorrectionResponse }): ReactNode {
  const { t } = useTranslation();
  const { originalStart, proposedStart, proposedEnd, status } = correction;
  const proposedMinutes =
    proposedStart && proposedEnd ? countMinutesBetween(proposedStart, proposedEnd) : 0;
  // An open shift had no minutes in any total.
  const differenceMinutes = isOriginalEndObsolete(correction)
    ? proposedMinutes
    : correction.differenceMinutes;
  const isDeclined = status === "rejected" || status === "withdrawn";

  function addDate(times: string, start: string | null): string {
    if (!start || !isDateChanged(correction)) return times;
    return t("common.dateAndTime", { date: formatDate(start, "short"), time: times });
  }

  const original = addDate(formatOriginalTimes(correction), originalStart);
  const proposed = addDate(formatProposedTimes(correction), proposedStart);
  const difference = formatSpokenDifference(differenceMinutes);
  return (
    <Card
      accessible
      role="group"
      aria-label={t("corrections.times.summary", { original, proposed, difference })}
      variant="inset"
    >
      <Row wrap align="flex-start" style={styles.columns}>
        <Stack gap="xs" style={styles.column}>
          <Text variant="caption" style={styles.label}>
            {t("corrections.times.original")}
          </Text>
          <Text variant="meta" weight="semibold" color={isDeclined ? "default" : "secondary"}>
            {original}
          </Text>
        </Stack>
        <Stack gap="xs" style={styles.column}>
          <Row gap="sm" justify="space-between">
            <Text variant="caption" style={styles.label}>
              {t("corrections.times.proposed")}
            </Text>
            <Pill
              tone={isDeclined ? "neutral" : "info"}
              label={formatSignedDuration(differenceMinutes)}
              style={styles.pill}
            />
          </Row>
          <Text variant="meta" weight="semibold" color={isDeclined ? "secondary" : "default"}>
            {proposed}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { columnGap: spacing.sm, rowGap: spacing.sm },
  column: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
  label: { paddingVertical: 3 },
  pill: { paddingVertical: 2 },
});
