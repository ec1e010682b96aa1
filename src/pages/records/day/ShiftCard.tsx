import { Timer1 } from "iconsax-react-nativejs";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftDetailResponse } from "../../../api/generated/types.gen";
import { Card, IconTile, Pill, Row, Stack, Text } from "../../../components";
import { createStyles, radii, spacing, type Tone } from "../../../theme";
import { formatDuration } from "../../../utils";
import { StatusPill } from "../../corrections/StatusPill";
import { formatShiftTimes } from "../dayNotices";
import type { TimelineSpan } from "./timeline";

const MARK_TONES = {
  voided: "neutral",
  needsCorrection: "danger",
  working: "success",
  corrected: "info",
  recordedOffline: "neutral",
} as const satisfies Record<string, Tone>;

type ShiftMark = keyof typeof MARK_TONES;

function listShiftMarks(shift: ShiftDetailResponse): ShiftMark[] {
  if (shift.isVoided) return ["voided"];
  const marks: ShiftMark[] = [];
  if (shift.needsCorrection) marks.push("needsCorrection");
  else if (!shift.end) marks.push("working");
  if (shift.correctedBy) marks.push("corrected");
  if (shift.isRecordedOffline) marks.push("recordedOffline");
  return marks;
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
  const duration =
    shift.minutes === null ? t("records.openShiftHint") : formatDuration(shift.minutes);
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={Timer1} tone={shift.isVoided ? "neutral" : "accent"} />
        <Row fill wrap justify="space-between" style={styles.heading}>
          <Stack gap="none" style={styles.labels}>
            <Text variant="rowTitle" style={shift.isVoided && styles.voidedTimes}>
              {formatShiftTimes(shift)}
            </Text>
            <Text variant="meta">{shift.isVoided ? t("records.voidedShiftHint") : duration}</Text>
          </Stack>
          <Row wrap gap="xs" style={styles.marks}>
            {hasPendingCorrection && <StatusPill status="pending" />}
            {listShiftMarks(shift).map((mark) => (
              <Pill key={mark} tone={MARK_TONES[mark]} label={t(`records.marks.${mark}`)} />
            ))}
          </Row>
        </Row>
      </Row>
      {!shift.isVoided && (
        <View aria-hidden style={styles.track}>
          <View
            style={[styles.span, { left: `${span.offset * 100}%`, width: `${span.width * 100}%` }]}
          />
        </View>
      )}
      {children}
    </Card>
  );
}

const TRACK_HEIGHT = 6;

const useStyles = createStyles(({ colors }) => ({
  heading: { minHeight: 40, columnGap: spacing.xs, rowGap: spacing.sm, alignContent: "center" },
  labels: { maxWidth: "100%", gap: 2 },
  marks: { maxWidth: "100%" },
  voidedTimes: { color: colors.textSecondary, textDecorationLine: "line-through" },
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
