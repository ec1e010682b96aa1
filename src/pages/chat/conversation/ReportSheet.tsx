import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { reportMessage } from "../../../api/generated/sdk.gen";
import {
  FormError,
  FormTextField,
  Sheet,
  showToast,
  SubmitButton,
  useForm,
} from "../../../components";
import { createTextSchema } from "../../../utils";
import type { MessageSheetProps } from "./ConversationContext";
import { MessageQuote } from "./MessageQuote";

const REPORT_SCHEMA = object({ note: createTextSchema({ maxLength: 500 }) });

export function ReportSheet({ message, visible, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { note: "" },
    validationSchema: REPORT_SCHEMA,
    async onSubmit(body, { resetForm }) {
      await reportMessage({ path: { messageId: message.id }, body });
      resetForm();
      onClose();
      showToast({ title: t("chat.report.sent") });
    },
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t("chat.report.title")}
      message={t("chat.report.message")}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={t("chat.report.submit")} />
        </>
      }
    >
      <MessageQuote message={message} />
      <FormTextField form={form} name="note" label={t("chat.report.note")} multiline />
    </Sheet>
  );
}
