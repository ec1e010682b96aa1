import { useMutation, useQueryClient } from "@tanstack/react-query";
import { Lock1 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import { closeMonth, reopenMonth } from "../../api/generated/sdk.gen";
import type { PayrollResponse } from "../../api/generated/types.gen";
import { invalidateTags } from "../../api/queryClient";
import {
  Banner,
  Button,
  ConfirmSheet,
  DividedRows,
  KeyValueRow,
  showToast,
} from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { formatDate, formatDuration, formatMoney, formatMonth } from "../../utils";

const REQUEST_BY_ACTION = { close: closeMonth, reopen: reopenMonth };

type MonthAction = keyof typeof REQUEST_BY_ACTION;

/** The button that closes a settled month, or the state of a closed one with its Reopen link. */
export function MonthClosing({ payroll }: { payroll: PayrollResponse }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { workplaceId, workplace } = useMembership();
  const { month, closedAt, hasEnded, totalMinutes, unsettledItems } = payroll;
  // The sheet keeps its action when the month's state changes under it.
  const [sheet, setSheet] = useState({ action: "close" as MonthAction, isVisible: false });
  const { action } = sheet;
  const monthName = formatDate(month, "month");
  const canClose =
    hasEnded && !closedAt && totalMinutes > 0 && !unsettledItems.some((item) => item.blocksClosing);

  const change = useMutation({
    mutationFn: () => REQUEST_BY_ACTION[action]({ query: { workplaceId }, body: { month } }),
    meta: { invalidateTags: ["attendance", "corrections", "memberships"] },
    onSuccess: () => {
      hideSheet();
      showToast({ title: t(`payroll.${action}.done`, { month: monthName }) });
    },
    // A refusal means that the summary on screen is out of date.
    onSettled: () => void invalidateTags(queryClient, ["payroll"]),
  });

  function showSheet(nextAction: MonthAction): void {
    change.reset();
    setSheet({ action: nextAction, isVisible: true });
  }

  function hideSheet(): void {
    setSheet({ action, isVisible: false });
  }

  return (
    <>
      {closedAt && (
        <Banner
          tone="success"
          icon={Lock1}
          message={t("payroll.reopen.closedOn", { date: formatDate(closedAt, "short") })}
          action={{ label: t("payroll.reopen.action"), onPress: () => showSheet("reopen") }}
        />
      )}
      {canClose && (
        <Button
          icon={Lock1}
          label={t("payroll.close.action", { month: monthName })}
          onPress={() => showSheet("close")}
        />
      )}
      <ConfirmSheet
        visible={sheet.isVisible}
        title={t(`payroll.${action}.title`, { month: formatMonth(month) })}
        message={t(`payroll.${action}.message`)}
        confirmLabel={t(`payroll.${action}.confirm`)}
        busy={change.isPending}
        error={change.isError ? getErrorMessage(change.error) : null}
        onConfirm={() => change.mutate()}
        onClose={hideSheet}
      >
        {action === "close" && (
          <DividedRows>
            <KeyValueRow
              label={t("payroll.summary.totalTime")}
              value={formatDuration(totalMinutes)}
            />
            <KeyValueRow
              label={t("payroll.summary.estimatedPay")}
              value={formatMoney(payroll.estimatedPay, workplace)}
            />
          </DividedRows>
        )}
      </ConfirmSheet>
    </>
  );
}
