import { CloseCircle, Refresh2 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import {
  cancelDocumentResubmission,
  requestDocumentResubmission,
} from "../../../api/generated/sdk.gen";
import type { DocumentResponse } from "../../../api/generated/types.gen";
import {
  ConfirmSheet,
  FormTextField,
  MenuRow,
  showToast,
  useForm,
  showErrorToast,
} from "../../../components";
import { i18n } from "../../../i18n";
import { createTextSchema } from "../../../utils";
import { useDocumentMutation } from "../useDocumentMutation";

const MAX_NOTE_LENGTH = 300;

const validationSchema = object({
  note: createTextSchema({
    maxLength: MAX_NOTE_LENGTH,
    requiredMessage: () => i18n.t("documents.resubmission.noteRequired"),
  }),
});

interface ResubmissionRowProps {
  document: DocumentResponse;
  memberName: string;
}

export function ResubmissionRow({ document, memberName }: ResubmissionRowProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const path = { documentId: document.id };
  const cancellation = useDocumentMutation(() => cancelDocumentResubmission({ path }));
  const request = useDocumentMutation((note: string) =>
    requestDocumentResubmission({ path, body: { note } }),
  );
  const form = useForm({
    initialValues: { note: "" },
    validationSchema,
    async onSubmit({ note }, { resetForm }) {
      await request.mutateAsync(note);
      setIsAsking(false);
      resetForm();
      showToast({ type: "success", title: t("documents.resubmission.sent") });
    },
  });

  return (
    <>
      {document.resubmissionNote === null ? (
        <MenuRow
          icon={Refresh2}
          label={t("documents.resubmission.ask")}
          onPress={() => setIsAsking(true)}
        />
      ) : (
        <MenuRow
          icon={CloseCircle}
          label={t("documents.resubmission.cancel")}
          trailing={null}
          disabled={cancellation.isPending}
          onPress={() => cancellation.mutate(undefined, { onError: showErrorToast })}
        />
      )}
      <ConfirmSheet
        visible={isAsking}
        onClose={() => setIsAsking(false)}
        title={t("documents.resubmission.ask")}
        message={t("documents.resubmission.message", { name: memberName })}
        confirmLabel={t("documents.resubmission.send")}
        onConfirm={form.submit}
        busy={form.isSubmitting}
        error={form.submitError}
      >
        <FormTextField
          multiline
          form={form}
          name="note"
          label={t("documents.resubmission.note")}
          placeholder={t("documents.resubmission.placeholder")}
          characterLimit={MAX_NOTE_LENGTH}
        />
      </ConfirmSheet>
    </>
  );
}
