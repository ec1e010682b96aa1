import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import { withdrawCorrection } from "../../api/generated/sdk.gen";
import type { CorrectionResponse } from "../../api/generated/types.gen";
import { ConfirmSheet, TextLink } from "../../components";
import { useSettleCorrection } from "./useSettleCorrection";

export function WithdrawLink({ correction }: { correction: CorrectionResponse }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const settleCorrection = useSettleCorrection();
  const withdrawal = useMutation({
    mutationFn: () =>
      settleCorrection(withdrawCorrection({ path: { correctionId: correction.id } })),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <TextLink label={t("corrections.withdrawal.action")} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t("corrections.withdrawal.title")}
        message={t(
          `corrections.withdrawal.${correction.wasShiftOpen ? "wasOpenMessage" : "message"}`,
        )}
        confirmLabel={t("corrections.withdrawal.confirm")}
        busy={withdrawal.isPending}
        error={withdrawal.isError ? getErrorMessage(withdrawal.error) : null}
        onConfirm={withdrawal.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
