import { Coffee } from "iconsax-react-nativejs";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CorrectionResponse, ShiftDetailResponse } from "../../../api/generated/types.gen";
import { Row, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { formatDuration, formatSpokenDuration } from "../../../utils";
import { isPending, listShiftCorrections } from "../../corrections/dayCorrections";
import { ShiftCorrections } from "../../corrections/DaySections";
import { ShiftCard } from "./ShiftCard";
import { getBreakMinutes, getTimelineSpan } from "./timeline";

interface ShiftListProps {
  shifts: ShiftDetailResponse[];
  corrections: CorrectionResponse[];
  canFile: boolean;
}

/** The shifts of one day, in order, with the breaks between them. */
export function ShiftList({ shifts, corrections, canFile }: ShiftListProps): ReactNode {
  return shifts.map((shift) => {
    const shiftCorrections = listShiftCorrections(corrections, shift);
    return (
      <Fragment key={shift.id}>
        <BreakRow minutes={getBreakMinutes(shift, shifts)} />
        <ShiftCard
          shift={shift}
          span={getTimelineSpan(shift, shifts)}
          hasPendingCorrection={shiftCorrections.some(isPending)}
        >
          <ShiftCorrections shift={shift} corrections={shiftCorrections} canFile={canFile} />
        </ShiftCard>
      </Fragment>
    );
  });
}

function BreakRow({ minutes }: { minutes: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (minutes === 0) return null;
  return (
    <Row
      accessible
      role="group"
      aria-label={t("records.break", { duration: formatSpokenDuration(minutes) })}
      gap="sm"
      justify="center"
      style={styles.breakRow}
    >
      <Coffee size={16} color={colors.textSecondary} />
      <Text variant="meta" weight="semibold">
        {t("records.break", { duration: formatDuration(minutes) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ breakRow: { marginVertical: -2 } });
