import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { decideCorrection } from "../../api/generated/sdk.gen";
import type { CorrectionResponse } from "../../api/generated/types.gen";
import { ConfirmSheet, FormTextField, useForm } from "../../components";
import { i18n } from "../../i18n";
import { createTextSchema } from "../../utils";
import { MAX_TEXT_LENGTH } from "./correctionText";
import { TimeComparison } from "./TimeComparison";
import { useSettleCorrection } from "./useSettleCorrection";

const REJECTION_SCHEMA = object({
  reviewNote: createTextSchema({
    maxLength: MAX_TEXT_LENGTH,
    requiredMessage: () => i18n.t("corrections.decision.noteRequired"),
  }),
});

interface RejectSheetProps {
  visible: boolean;
  correction: CorrectionResponse;
  onClose: () => void;
}

/** The second step of a rejection. A typed note survives closing and reopening the sheet. */
export function RejectSheet({ visible, correction, onClose }: RejectSheetProps): ReactNode {
  const { t } = useTranslation();
  const settleCorrection = useSettleCorrection();
  const form = useForm({
    initialValues: { reviewNote: "" },
    validationSchema: REJECTION_SCHEMA,
    async onSubmit({ reviewNote }) {
      const path = { correctionId: correction.id };
      await settleCorrection(decideCorrection({ path, body: { status: "rejected", reviewNote } }));
      onClose();
    },
  });

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t("corrections.decision.rejectTitle")}
      message={t("corrections.decision.rejectMessage", { name: correction.displayName })}
      confirmLabel={t("corrections.decision.confirmReject")}
      busy={form.isSubmitting}
      error={form.submitError}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <TimeComparison correction={correction} />
      <FormTextField
        multiline
        form={form}
        name="reviewNote"
        label={t("corrections.decision.note")}
        placeholder={t("corrections.decision.notePlaceholder")}
        characterLimit={MAX_TEXT_LENGTH}
      />
    </ConfirmSheet>
  );
}
