import { Timer1 } from "iconsax-react-nativejs";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftDetailResponse } from "../../../api/generated/types.gen";
import { Card, Pill, RowContent, Text } from "../../../components";
import { i18n } from "../../../i18n";
import { createStyles, radii, type Tone } from "../../../theme";
import { formatDuration } from "../../../utils";
import { STATUS_TONES } from "../../corrections/correctionText";
import { formatShiftTimes } from "../dayNotices";
import type { TimelineSpan } from "./timeline";

interface ShiftMark {
  label: string;
  tone: Tone;
}

/** Returns the shift's states, the most important first. Only that one gets a pill. */
function listShiftMarks(shift: ShiftDetailResponse, hasPendingCorrection: boolean): ShiftMark[] {
  if (shift.isVoided) return [{ label: i18n.t("records.marks.voided"), tone: "neutral" }];
  const marks: ShiftMark[] = [];
  if (hasPendingCorrection) {
    marks.push({ label: i18n.t("corrections.status.pending"), tone: STATUS_TONES.pending });
  }
  if (shift.needsCorrection) {
    marks.push({ label: i18n.t("records.marks.needsCorrection"), tone: "danger" });
  } else if (!shift.end) {
    marks.push({ label: i18n.t("records.marks.working"), tone: "success" });
  }
  if (shift.correctedBy) marks.push({ label: i18n.t("records.marks.corrected"), tone: "info" });
  return marks;
}

function describeDuration({ isVoided, minutes }: ShiftDetailResponse): string {
  if (isVoided) return i18n.t("records.voidedShiftHint");
  return minutes === null ? i18n.t("records.openShiftHint") : formatDuration(minutes);
}

interface ShiftCardProps extends PropsWithChildren {
  shift: ShiftDetailResponse;
  span: TimelineSpan;
  hasPendingCorrection: boolean;
}

export function ShiftCard({
  shift,
  span,
  hasPendingCorrection,
  children,
}: ShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [mainMark, ...otherMarks] = listShiftMarks(shift, hasPendingCorrection);
  const notes = otherMarks.map(({ label }) => label);
  if (shift.isRecordedOffline) notes.push(t("records.marks.recordedOffline"));
  return (
    <Card>
      <RowContent
        icon={Timer1}
        tone={shift.isVoided ? "neutral" : "accent"}
        title={formatShiftTimes(shift)}
        subtitle={describeDuration(shift)}
        status={mainMark && <Pill {...mainMark} />}
      />
      {!shift.isVoided && (
        <View aria-hidden style={styles.track}>
          <View
            style={[styles.span, { left: `${span.offset * 100}%`, width: `${span.width * 100}%` }]}
          />
        </View>
      )}
      {notes.length > 0 && <Text variant="meta">{notes.join(" · ")}</Text>}
      {children}
    </Card>
  );
}

const TRACK_HEIGHT = 6;

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: TRACK_HEIGHT,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  span: {
    minWidth: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.progress,
  },
}));
