import { useNavigation } from "@react-navigation/native";
import { Calendar } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PayrollResponse } from "../../api/generated/types.gen";
import { Banner } from "../../components";
import { i18n } from "../../i18n";
import { addMonths, formatDate } from "../../utils";

const BLOCKING_TYPES = ["pending_correction", "open_shift", "missing_rate"] as const;

function describeUnsettledItems({ unsettledItems, closedAt, ...payroll }: PayrollResponse): string {
  const month = formatDate(payroll.month, "month");
  const count = unsettledItems.length;
  if (closedAt) return i18n.t("payroll.notices.afterClosing", { count, month });

  const [first, second, third] = BLOCKING_TYPES.flatMap((type) => {
    const typeCount = unsettledItems.filter((item) => item.type === type).length;
    return typeCount > 0 ? [i18n.t(`payroll.blockers.${type}`, { count: typeCount })] : [];
  });
  if (!first) return i18n.t("payroll.notices.toCheck", { count, month });
  if (!second) return i18n.t("payroll.blockers.oneType", { first, month });
  if (!third) return i18n.t("payroll.blockers.twoTypes", { first, second, month });
  return i18n.t("payroll.blockers.threeTypes", { first, second, third, month });
}

export function MonthNotices({ payroll }: { payroll: PayrollResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { month, unsettledItems, isOvertimeOutdated } = payroll;
  return (
    <>
      {unsettledItems.length > 0 && (
        <Banner
          tone={unsettledItems.some((item) => item.blocksClosing) ? "warning" : "info"}
          message={describeUnsettledItems(payroll)}
          action={{
            label: t("payroll.notices.review"),
            onPress: () => navigation.navigate("PayrollReview", { month }),
          }}
        />
      )}
      {isOvertimeOutdated && (
        <Banner
          message={t("payroll.notices.overtimeOutdated", {
            month: formatDate(month, "month"),
            previousMonth: formatDate(addMonths(month, -1), "month"),
          })}
        />
      )}
    </>
  );
}

interface PreviousMonthNoticeProps {
  payroll: PayrollResponse;
  onView: (month: string) => void;
}

/** Leads from the current month to the previous one while that still has to be closed. */
export function PreviousMonthNotice({ payroll, onView }: PreviousMonthNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { month, closedAt, totalMinutes } = payroll;
  if (closedAt || totalMinutes === 0) return null;
  return (
    <Banner
      tone="info"
      icon={Calendar}
      message={t("payroll.notices.previousMonthOpen", { month: formatDate(month, "month") })}
      action={{ label: t("payroll.notices.view"), onPress: () => onView(month) }}
    />
  );
}
