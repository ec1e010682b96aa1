import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { Trash, Warning2 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import type { RequirementResponse } from "../../../api/generated/types.gen";
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  Header,
  IconButton,
  Screen,
  showToast,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { ExpiryField } from "../ExpiryField";
import { useRequirementsQuery } from "../queries";
import { UnavailableDocument } from "../UnavailableDocument";
import { DraftPages } from "./DraftPages";
import { MAX_PAGE_COUNT, useDraft } from "./drafts";
import { useDraftEditor } from "./useDraftEditor";
import { useDraftUpload, type DraftUpload } from "./useDraftUpload";

function DiscardButton({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t("documents.upload.discard.label")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("documents.upload.discard.title")}
        message={t("documents.upload.discard.message")}
        confirmLabel={t("documents.upload.discard.confirm")}
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
      />
    </>
  );
}

function UploadError({ upload }: { upload: DraftUpload }): ReactNode {
  const { t } = useTranslation();
  const count = Object.values(upload.progressByFileName).filter((item) => item === "failed").length;
  return (
    <Banner
      tone="danger"
      icon={Warning2}
      title={
        count > 0 ? t("documents.upload.failed", { count }) : t("documents.upload.notSubmitted")
      }
      message={getErrorMessage(upload.error)}
    />
  );
}

interface DraftFormProps {
  requirement: RequirementResponse;
  today: string;
}

/** Leaving needs no confirmation, because every edit is stored in the draft. */
function DraftForm({ requirement: { type, document }, today }: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pages, expiresAt } = useDraft(type.id);
  const editor = useDraftEditor(type.id);
  const upload = useDraftUpload(type.id, () => {
    showToast({ type: "success", title: t("documents.upload.succeeded", { name: type.name }) });
    if (navigation.isFocused()) navigation.goBack();
  });
  const hasPages = pages.length > 0;
  const hasFailed = upload.error !== null;

  function discardDraft(): void {
    upload.clearError();
    editor.discardDraft();
  }

  return (
    <Screen
      header={
        <Header
          title={type.name}
          status={t(hasPages ? "documents.upload.status" : "documents.upload.statusEmpty", {
            count: pages.length,
            max: MAX_PAGE_COUNT,
          })}
          trailing={hasPages && !upload.isUploading && <DiscardButton onDiscard={discardDraft} />}
        />
      }
      footer={
        <>
          {hasFailed && <UploadError upload={upload} />}
          <Button
            label={t(hasFailed ? "common.retry" : "documents.upload.submit")}
            disabled={!hasPages || editor.isPicking}
            busy={upload.isUploading}
            onPress={upload.startUpload}
          />
        </>
      }
    >
      {document?.resubmissionNote ? (
        <Banner
          tone="accent"
          title={t("documents.detail.resubmissionOwn")}
          message={document.resubmissionNote}
        />
      ) : null}
      <DraftPages pages={pages} editor={editor} upload={upload} />
      <Card>
        <ExpiryField
          value={expiresAt}
          onChange={editor.setExpiry}
          today={today}
          uploadDate={today}
          renewalDays={type.renewalDays}
          disabled={upload.isUploading}
        />
      </Card>
    </Screen>
  );
}

export function AddDocumentScreen({ route }: StaticScreenProps<{ typeId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useRequirementsQuery(useMembership().id);
  const requirement = query.data?.items.find(({ type }) => type.id === route.params.typeId);
  if (query.data && requirement && !requirement.type.isArchived) {
    return <DraftForm requirement={requirement} today={query.data.today} />;
  }
  return (
    <Screen header={<Header title={t("documents.untitled")} />}>
      <UnavailableDocument query={query} />
    </Screen>
  );
}
