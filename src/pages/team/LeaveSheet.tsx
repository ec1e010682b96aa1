import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import {
  getAttendanceStatusOptions,
  leaveWorkplaceMutation,
} from "../../api/generated/@tanstack/react-query.gen";
import { Banner, ConfirmSheet, showToast, type SheetProps } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";

export function LeaveSheet({
  visible,
  onClose,
}: Pick<SheetProps, "visible" | "onClose">): ReactNode {
  const { t } = useTranslation();
  const { workplaceId, workplace } = useMembership();
  const { name } = workplace;
  const { data: status } = useQuery({
    ...getAttendanceStatusOptions({ query: { workplaceId } }),
    enabled: visible,
  });
  const departure = useMutation({
    ...leaveWorkplaceMutation(),
    meta: { invalidateTags: ["me"] },
    onSuccess: () => {
      onClose();
      showToast({ title: t("team.leave.done", { name }) });
    },
  });

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t("team.leave.title", { name })}
      message={t("team.leave.message")}
      confirmLabel={t("team.leave.confirm")}
      busy={departure.isPending}
      error={departure.isError ? getErrorMessage(departure.error) : null}
      onConfirm={() => departure.mutate({ query: { workplaceId } })}
      onClose={() => {
        departure.reset();
        onClose();
      }}
    >
      {status?.openShift && <Banner message={t("team.leave.openShiftWarning")} />}
    </ConfirmSheet>
  );
}
