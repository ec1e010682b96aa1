import { Clock } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ApiError } from "../../../api/ApiError";
import {
  DividedRows,
  FieldError,
  type Form,
  FormDateTimeField,
  MenuRow,
  Stack,
} from "../../../components";
import { useToday } from "../../../services/taps/useClock";
import { spacing, useCompactLayout } from "../../../theme";
import { formatTime } from "../../../utils";
import { getCorrectionErrorMessage } from "../correctionText";
import { getRefusal, isAboutSide, type PreviewQuery } from "./usePreviewQuery";
import { applyDate, applyTime, applyTimestamp, type CorrectionValues, type Side } from "./values";

const DEFAULT_TIME_BY_SIDE = { start: "09:00", end: "17:00" };

interface SideFieldsProps {
  form: Form<CorrectionValues>;
  side: Side;
  preview: PreviewQuery;
}

/** The date and the time of the start or the end, over their shared error. */
export function SideFields({ form, side, preview }: SideFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isCompact = useCompactLayout();
  const { values, setValues } = form;
  const refusal = getRefusal(preview);
  // The form opens unchanged, which is an error only when it is submitted.
  const isPremature = refusal?.code === "shift_unchanged" && form.submitCount === 0;
  const sideRefusal = refusal && isAboutSide(refusal, side) && !isPremature ? refusal : null;

  function getError(): string | undefined {
    if (sideRefusal) return getCorrectionErrorMessage(sideRefusal);
    // An answered preview is newer than the error of an earlier submission.
    return preview.isSuccess || refusal ? undefined : form.getFieldError(`${side}Time`);
  }

  const error = getError();
  return (
    <Stack gap="sm">
      <View style={isCompact ? styles.column : styles.row}>
        <View style={!isCompact && styles.date}>
          <FormDateTimeField
            form={form}
            name={`${side}Date`}
            mode="date"
            label={t(`corrections.form.${side}.date`)}
            icon={undefined}
            maximumDate={today}
            onChange={(date) => void setValues(applyDate(values, side, date))}
          />
        </View>
        <View style={!isCompact && styles.time}>
          <FormDateTimeField
            form={form}
            name={`${side}Time`}
            mode="time"
            label={t(`corrections.form.${side}.time`)}
            placeholder={t("corrections.form.choose")}
            icon={undefined}
            error={undefined}
            defaultValue={DEFAULT_TIME_BY_SIDE[side]}
            onChange={(time) => void setValues(applyTime(values, side, time, today))}
          />
        </View>
      </View>
      {error && <FieldError message={error} />}
      {sideRefusal && (
        <ClockChangeOptions
          refusal={sideRefusal}
          onSelect={(timestamp) => void setValues(applyTimestamp(values, side, timestamp))}
        />
      )}
    </Stack>
  );
}

interface ClockChangeOptionsProps {
  refusal: ApiError;
  onSelect: (timestamp: string) => void;
}

/** The two instants that a repeated or skipped local time can mean. */
function ClockChangeOptions({
  refusal: { code, details },
  onSelect,
}: ClockChangeOptionsProps): ReactNode {
  const { t } = useTranslation();
  if (code !== "time_ambiguous" && code !== "time_nonexistent") return null;
  return (
    <DividedRows>
      {(["earlier", "later"] as const).map((candidate) => {
        const timestamp = details[candidate] ?? "";
        return (
          <MenuRow
            key={candidate}
            label={t(`corrections.form.clockChange.${code}.${candidate}`, {
              time: formatTime(timestamp),
            })}
            description={t(`corrections.form.clockChange.${candidate}`)}
            icon={Clock}
            onPress={() => onSelect(timestamp)}
          />
        );
      })}
    </DividedRows>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.md },
  date: { flex: 5 },
  time: { flex: 4 },
});
