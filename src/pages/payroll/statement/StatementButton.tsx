import { useMutation } from "@tanstack/react-query";
import { Export } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { getStatement } from "../../../api/generated/sdk.gen";
import { IconButton, showToast } from "../../../components";
import { useDevice } from "../../../device";
import { useMembership } from "../../../services/session/AccountProvider";
import { shortenForFileName } from "../../../utils/fileName";
import { renderStatement } from "./renderStatement";

interface StatementButtonProps {
  membershipId: string;
  month: string;
}

/** Shares a member's month as a PDF. The figures are fetched anew, since the PDF is dated. */
export function StatementButton({ membershipId, month }: StatementButtonProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { workplace } = useMembership();

  const share = useMutation({
    async mutationFn() {
      const { data: statement } = await getStatement({ query: { membershipId, month } });
      const name = shortenForFileName(statement.member.displayName);
      await sharing.shareHtmlAsPdf({
        html: renderStatement(statement, workplace),
        fileName: `${t("payroll.statement.fileName", { name, month })}.pdf`,
      });
    },
    onError: (error) =>
      showToast({
        type: "error",
        title: t("payroll.statement.failed"),
        message: getErrorMessage(error),
      }),
  });

  return (
    <IconButton
      icon={Export}
      label={t("payroll.statement.action")}
      busy={share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
