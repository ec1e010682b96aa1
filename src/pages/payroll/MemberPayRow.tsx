import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PayrollMemberResponse } from "../../api/generated/types.gen";
import { Avatar, ListRow, Pill } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { formatDuration, formatMoney } from "../../utils";

interface MemberPayRowProps {
  member: PayrollMemberResponse;
  month: string;
}

export const MemberPayRow = memo(function MemberPayRow({
  member,
  month,
}: MemberPayRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workplace } = useMembership();
  const { membershipId, displayName, isActive, totalMinutes, estimatedPay, hourlyRates } = member;
  const hasWorked = totalMinutes > 0;

  function describeTime(): string {
    if (!hasWorked) return t("payroll.members.noShifts");
    const duration = formatDuration(totalMinutes);
    if (hourlyRates.length === 0) return duration;
    const minRate = formatMoney(Math.min(...hourlyRates), workplace);
    const maxRate = formatMoney(Math.max(...hourlyRates), workplace);
    const rate =
      minRate === maxRate ? minRate : t("payroll.members.rateRange", { minRate, maxRate });
    return t("payroll.members.timeAndRate", { duration, rate });
  }

  return (
    <ListRow
      leading={<Avatar name={displayName} tone={isActive ? undefined : "neutral"} />}
      title={isActive ? displayName : t("payroll.members.former", { name: displayName })}
      subtitle={describeTime()}
      value={hasWorked && estimatedPay !== null ? formatMoney(estimatedPay, workplace) : undefined}
      status={
        hasWorked &&
        estimatedPay === null && <Pill tone="warning" label={t("payroll.members.rateNotSet")} />
      }
      onPress={() => navigation.navigate("MemberRecords", { membershipId, month })}
    />
  );
});
