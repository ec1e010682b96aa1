import { useMutation } from "@tanstack/react-query";
import { DocumentText, Export, Grid1 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ExportFormat, PayrollResponse } from "../../api/generated/types.gen";
import { ActionSheet, Button, IconButton, showToast } from "../../components";
import { useDevice } from "../../device";
import { useMembership } from "../../services/session/AccountProvider";
import { useSession } from "../../services/session/SessionProvider";
import { formatDate, formatMonth } from "../../utils";
import { shortenForFileName } from "../../utils/fileName";

const FORMATS = [
  { format: "xlsx", icon: Grid1 },
  { format: "csv", icon: DocumentText },
] as const;

interface ExportButtonProps {
  payroll: PayrollResponse;
  /** A full-width button in place of the header's icon. */
  prominent?: boolean;
}

export function ExportButton({ payroll, prominent = false }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { apiUrl, authHeaders } = useSession();
  const { workplaceId, workplace } = useMembership();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { month, closedAt } = payroll;
  const stem = t("payroll.export.fileName", { name: shortenForFileName(workplace.name), month });

  const share = useMutation({
    mutationFn: (format: ExportFormat) =>
      sharing.shareRemoteFile({
        url: `${apiUrl}/payroll/export?${new URLSearchParams({ workplaceId, month, format })}`,
        headers: authHeaders,
        fileName: `${stem}.${format}`,
      }),
    onError: () =>
      showToast({
        type: "error",
        title: t("payroll.export.failed"),
        message: t("payroll.export.failedHint"),
      }),
  });
  const buttonProps = {
    icon: Export,
    busy: share.isPending,
    onPress: () => setIsSheetVisible(true),
  };

  return (
    <>
      {prominent ? (
        <Button
          {...buttonProps}
          label={t("payroll.export.title", { month: formatDate(month, "month") })}
        />
      ) : (
        <IconButton {...buttonProps} label={t("payroll.export.action")} />
      )}
      <ActionSheet
        visible={isSheetVisible}
        title={t("payroll.export.title", { month: formatMonth(month) })}
        message={t(closedAt ? "payroll.export.closed" : "payroll.export.open")}
        actions={FORMATS.map(({ format, icon }) => ({
          icon,
          label: t(`payroll.export.${format}.label`),
          description: t(`payroll.export.${format}.description`),
          onPress: () => share.mutate(format),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
