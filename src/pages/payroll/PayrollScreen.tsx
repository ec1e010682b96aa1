import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { Wallet2 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { PayrollMemberResponse, PayrollResponse } from "../../api/generated/types.gen";
import { EmptyState, Header, ListScreen, SectionTitle } from "../../components";
import { useToday } from "../../services/taps/useClock";
import { addMonths, formatDate, formatMonth, getMonth } from "../../utils";
import { ExportButton } from "./ExportButton";
import { MemberPayRow } from "./MemberPayRow";
import { MonthClosing } from "./MonthClosing";
import { MonthNotices, PreviousMonthNotice } from "./MonthNotices";
import { SummaryCard } from "./SummaryCard";
import { usePayrollQuery } from "./usePayrollQuery";

type PayrollScreenProps = StaticScreenProps<{ month: string } | undefined>;

/** Highest pay first, after those who worked without a rate. A month without work lists nobody. */
function listMembers({ members, totalMinutes }: PayrollResponse): PayrollMemberResponse[] {
  if (totalMinutes === 0) return [];
  const getSortKey = (member: PayrollMemberResponse): number =>
    member.totalMinutes === 0 ? -1 : (member.estimatedPay ?? Number.MAX_SAFE_INTEGER);
  return [...members].sort((first, second) => getSortKey(second) - getSortKey(first));
}

export function PayrollScreen({ route: { params } }: PayrollScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMonth = getMonth(useToday());
  // A selection lasts until another screen navigates here with a month of its own.
  const [selection, setSelection] = useState({ params, month: params?.month });
  const month = (selection.params === params ? selection.month : params?.month) ?? currentMonth;
  const query = usePayrollQuery(month);
  // Also has the month ready for the selector's back arrow.
  const previousPayroll = usePayrollQuery(addMonths(month, -1)).data;
  const payroll = query.data;
  const members = payroll && listMembers(payroll);

  function selectMonth(nextMonth: string): void {
    setSelection({ params, month: nextMonth });
  }

  const status = payroll
    ? t(`payroll.status.${payroll.closedAt ? "closed" : "open"}`, { month: formatMonth(month) })
    : formatMonth(month);

  return (
    <ListScreen
      grouped
      header={
        <Header
          title={t("payroll.title")}
          status={status}
          trailing={payroll && payroll.totalMinutes > 0 && <ExportButton payroll={payroll} />}
        />
      }
      query={query}
      items={members}
      getKey={(member) => member.membershipId}
      renderItem={(member) => <MemberPayRow member={member} month={month} />}
      listHeader={
        <>
          <SummaryCard
            month={month}
            maxMonth={currentMonth}
            payroll={payroll}
            isLoading={query.isPending}
            onMonthChange={selectMonth}
          />
          {payroll && <MonthNotices payroll={payroll} />}
          {payroll && <MonthClosing key={month} payroll={payroll} />}
          {payroll?.closedAt && <ExportButton prominent payroll={payroll} />}
          {payroll && previousPayroll && month === currentMonth && (
            <PreviousMonthNotice payroll={previousPayroll} onView={selectMonth} />
          )}
          {members && members.length > 0 && (
            <SectionTitle title={t("payroll.members.count", { count: members.length })} />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={Wallet2}
          title={t("payroll.empty.title", { month: formatDate(month, "month") })}
          message={t("payroll.empty.message")}
          action={{
            variant: "tinted",
            label: t("payroll.empty.action"),
            onPress: () => navigation.navigate("Tabs", { screen: "Workers" }, { pop: true }),
          }}
        />
      }
    />
  );
}
