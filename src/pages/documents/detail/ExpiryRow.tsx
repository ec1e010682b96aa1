import { CalendarEdit } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { correctDocumentExpiry } from "../../../api/generated/sdk.gen";
import type { DocumentResponse } from "../../../api/generated/types.gen";
import { ConfirmSheet, MenuRow, showToast } from "../../../components";
import { getDate } from "../../../utils";
import { ExpiryField } from "../ExpiryField";
import { useDocumentMutation } from "../useDocumentMutation";

interface ExpiryRowProps {
  document: DocumentResponse;
  renewalDays: number | null;
  today: string;
}

export function ExpiryRow({ document, renewalDays, today }: ExpiryRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [expiresAt, setExpiresAt] = useState(document.expiresAt);
  const correction = useDocumentMutation(() =>
    correctDocumentExpiry({ path: { documentId: document.id }, body: { expiresAt } }),
  );

  function startEditing(): void {
    correction.reset();
    setExpiresAt(document.expiresAt);
    setIsEditing(true);
  }

  function finishEditing(): void {
    setIsEditing(false);
    showToast({ type: "success", title: t("common.saved") });
  }

  return (
    <>
      <MenuRow icon={CalendarEdit} label={t("documents.expiry.change")} onPress={startEditing} />
      <ConfirmSheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t("documents.expiry.change")}
        confirmLabel={t("common.save")}
        onConfirm={() => correction.mutate(undefined, { onSuccess: finishEditing })}
        busy={correction.isPending}
        error={correction.error && getErrorMessage(correction.error)}
      >
        <ExpiryField
          value={expiresAt}
          onChange={setExpiresAt}
          today={today}
          uploadDate={getDate(document.uploadedAt)}
          renewalDays={renewalDays}
        />
      </ConfirmSheet>
    </>
  );
}
