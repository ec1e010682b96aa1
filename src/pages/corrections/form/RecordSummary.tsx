import { Lock, Timer1, Warning2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { Banner, ListRow } from "../../../components";
import { formatDuration, formatMonth, formatTime } from "../../../utils";
import { getConflictReasonText } from "../../records/conflictText";
import { formatShiftTimes } from "../../records/dayNotices";
import type { Prefill } from "./prefill";
import { getRefusal, isAboutSide, type PreviewQuery } from "./usePreviewQuery";

interface RecordSummaryProps {
  prefill: Prefill;
  preview: PreviewQuery;
  onOpenDay: () => void;
}

/** What is on record, and whatever stands in the way of a request apart from its times. */
export function RecordSummary({ prefill, preview, onOpenDay }: RecordSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { shift, conflicts } = prefill;
  const [conflict] = conflicts;
  const refusal = getRefusal(preview);
  const closedMonth = preview.data?.closedMonth;
  const openDayAction = { label: t("corrections.form.seeDay"), onPress: onOpenDay };
  return (
    <>
      {refusal && !isAboutSide(refusal, "start") && !isAboutSide(refusal, "end") && (
        <Banner
          tone="danger"
          icon={Warning2}
          message={getErrorMessage(refusal)}
          action={openDayAction}
        />
      )}
      {closedMonth && (
        <Banner
          icon={Lock}
          message={t("corrections.form.monthClosed", { month: formatMonth(closedMonth) })}
        />
      )}
      {conflict && (
        <Banner
          icon={Warning2}
          title={t(`corrections.form.notRecorded.${conflict.type}`, {
            time: formatTime(conflict.effectiveTime),
          })}
          message={getConflictReasonText(conflict)}
          action={{ label: t("corrections.form.seeDayOrDismiss"), onPress: onOpenDay }}
        />
      )}
      {shift && (
        <ListRow
          icon={Timer1}
          title={formatShiftTimes(shift)}
          subtitle={t(`corrections.form.${shift.end ? "recorded" : "stillOpen"}`)}
          value={shift.minutes === null ? undefined : formatDuration(shift.minutes)}
        />
      )}
    </>
  );
}
