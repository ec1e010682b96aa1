import { ArrowLeft2, ArrowRight2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { addMonths, formatMonth } from "../utils";
import { playHaptic } from "./haptics";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Text } from "./Text";

interface MonthSelectorProps {
  /** "2027-01". */
  month: string;
  onChange: (month: string) => void;
  minMonth?: string;
  maxMonth?: string;
}

export function MonthSelector({
  month,
  onChange,
  minMonth,
  maxMonth,
}: MonthSelectorProps): ReactNode {
  const { t } = useTranslation();

  function shiftMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    playHaptic("selection");
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth));
    onChange(nextMonth);
  }

  return (
    <Row gap="xs">
      <IconButton
        variant="plain"
        icon={ArrowLeft2}
        label={t("common.previousMonth")}
        disabled={minMonth !== undefined && month <= minMonth}
        onPress={() => shiftMonth(-1)}
      />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {formatMonth(month)}
      </Text>
      <IconButton
        variant="plain"
        icon={ArrowRight2}
        label={t("common.nextMonth")}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
