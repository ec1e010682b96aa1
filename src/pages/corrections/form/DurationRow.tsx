import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Pill, Row, Skeleton, Text } from "../../../components";
import { formatDuration, formatSignedDuration, formatSpokenDuration } from "../../../utils";
import { getRefusal, type PreviewQuery } from "./usePreviewQuery";

interface DurationRowProps {
  preview: PreviewQuery;
  /** The minutes of the shift that is edited, or null for an open or missed shift. */
  recordedMinutes: number | null;
}

/** The length of the proposed shift, as the server resolves it. */
export function DurationRow({ preview, recordedMinutes }: DurationRowProps): ReactNode {
  const { t } = useTranslation();
  const refusal = getRefusal(preview);

  function renderValue(): ReactNode {
    if (preview.isLoading) return <Skeleton width={72} height={18} />;
    const data = preview.isSuccess ? preview.data : undefined;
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
      <Text variant="rowTitle">{t("corrections.form.duration")}</Text>
      {renderValue()}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 28 } });
