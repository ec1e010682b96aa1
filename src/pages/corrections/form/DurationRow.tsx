import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Pill, Row, Skeleton, Stack, Text } from "../../../components";
import {
  formatDuration,
  formatSignedDuration,
  formatSpokenDuration,
  formatTimeWithSeconds,
  parseWallClock,
} from "../../../utils";
import { getRefusal, type PreviewQuery } from "./usePreviewQuery";

interface DurationRowProps {
  preview: PreviewQuery;
  /** The minutes of the shift that is edited, or null for an open or missed shift. */
  recordedMinutes: number | null;
}

/** A start that keeps its seconds makes the shift a minute shorter than the fields suggest. */
function hasSeconds(timestamp: string): boolean {
  return parseWallClock(timestamp).getUTCSeconds() > 0;
}

/** The length of the proposed shift, as the server resolves it. */
export function DurationRow({ preview, recordedMinutes }: DurationRowProps): ReactNode {
  const { t } = useTranslation();
  const refusal = getRefusal(preview);
  const data = preview.isSuccess ? preview.data : undefined;
  const start = data?.proposedStart;

  function renderValue(): ReactNode {
    if (preview.isLoading) return <Skeleton width={72} height={18} />;
    const minutes = refusal?.code === "shift_unchanged" ? recordedMinutes : data?.proposedMinutes;
    if (typeof minutes === "number") {
      const difference = recordedMinutes === null ? 0 : (data?.differenceMinutes ?? 0);
      return (
        <Row gap="sm">
          {difference !== 0 && <Pill tone="info" label={formatSignedDuration(difference)} />}
          <Text variant="heading" tabular aria-label={formatSpokenDuration(minutes)}>
            {formatDuration(minutes)}
          </Text>
        </Row>
      );
    }
    if (refusal) return <Text variant="meta">{t("corrections.form.durationInvalid")}</Text>;
    const hintKey = preview.isError ? "durationUnavailable" : "durationIncomplete";
    return <Text variant="meta">{t(`corrections.form.${hintKey}`)}</Text>;
  }

  return (
    <Row wrap justify="space-between" aria-live="polite" style={styles.row}>
      <Stack gap="none">
        <Text variant="rowTitle">{t("corrections.form.duration")}</Text>
        {start && hasSeconds(start) && (
          <Text variant="caption">
            {t("corrections.form.countedFrom", { time: formatTimeWithSeconds(start) })}
          </Text>
        )}
      </Stack>
      {renderValue()}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 36 } });
