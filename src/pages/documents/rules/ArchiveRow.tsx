import { ArchiveBox, RotateLeft } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { archiveDocumentType, restoreDocumentType } from "../../../api/generated/sdk.gen";
import type { DocumentTypeResponse } from "../../../api/generated/types.gen";
import { ConfirmSheet, MenuRow, showToast, showErrorToast } from "../../../components";
import { useDocumentMutation } from "../useDocumentMutation";

/** Archives the rule after a confirmation, or restores an archived one. */
export function ArchiveRow({ type }: { type: DocumentTypeResponse }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const path = { typeId: type.id };
  const archiving = useDocumentMutation(() => archiveDocumentType({ path }));
  const restoring = useDocumentMutation(() => restoreDocumentType({ path }));

  function archiveRule(): void {
    archiving.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        showToast({ type: "success", title: t("documents.ruleForm.archivedToast") });
      },
    });
  }

  function restoreRule(): void {
    restoring.mutate(undefined, {
      onSuccess: () => showToast({ type: "success", title: t("documents.ruleForm.restoredToast") }),
      onError: showErrorToast,
    });
  }

  return (
    <>
      {type.isArchived ? (
        <MenuRow
          icon={RotateLeft}
          label={t("documents.ruleForm.restore")}
          description={t("documents.ruleForm.restoreDescription")}
          trailing={null}
          disabled={restoring.isPending}
          onPress={restoreRule}
        />
      ) : (
        <MenuRow
          destructive
          icon={ArchiveBox}
          label={t("documents.ruleForm.archive")}
          description={t("documents.ruleForm.archiveDescription")}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("documents.ruleForm.archiveTitle", { name: type.name })}
        message={t("documents.ruleForm.archiveMessage")}
        confirmLabel={t("documents.ruleForm.archiveConfirm")}
        onConfirm={archiveRule}
        busy={archiving.isPending}
        error={archiving.error && getErrorMessage(archiving.error)}
      />
    </>
  );
}
