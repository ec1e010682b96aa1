import { Coffee } from "iconsax-react-nativejs";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ShiftDetailResponse } from "../../../api/generated/types.gen";
import { Row, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { formatDuration, formatSpokenDuration } from "../../../utils";
import { ShiftCard } from "./ShiftCard";
import { getBreakMinutes, getTimelineSpan } from "./timeline";

/** The shifts of one day, in order, with the breaks between them. */
export function ShiftList({ shifts }: { shifts: ShiftDetailResponse[] }): ReactNode {
  return shifts.map((shift) => (
    <Fragment key={shift.id}>
      <BreakRow minutes={getBreakMinutes(shift, shifts)} />
      <ShiftCard shift={shift} span={getTimelineSpan(shift, shifts)} />
    </Fragment>
  ));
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
