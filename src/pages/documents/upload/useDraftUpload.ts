import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { hasErrorCode } from "../../../api/ApiError";
import { createDocument } from "../../../api/generated/sdk.gen";
import { invalidateTags } from "../../../api/queryClient";
import { playHaptic } from "../../../components";
import { useDevice, type Photo } from "../../../device";
import { useUploadImage } from "../../../services/media";
import { useSession } from "../../../services/session/SessionProvider";
import { useUserStore } from "../../../services/storage/UserStoreProvider";
import { DOCUMENT_TAGS } from "../queries";
import { deleteDraft, DRAFT_STORE, getDraft, updateDraft } from "./drafts";

/** The fraction of a page's bytes that is sent, or "failed". */
export type PageProgress = number | "failed";

export interface DraftUpload {
  startUpload: () => void;
  clearError: () => void;
  /** Also true for an upload that started before the screen was opened again. */
  isUploading: boolean;
  error: unknown;
  progressByFileName: Partial<Record<string, PageProgress>>;
}

/** Uploads the pages that the server lacks, submits the document, and deletes the draft. */
export function useDraftUpload(typeId: string, onSuccess: () => void): DraftUpload {
  const store = useUserStore(DRAFT_STORE);
  const queryClient = useQueryClient();
  const uploadImage = useUploadImage();
  const { photoPicker } = useDevice();
  const { token } = useSession();
  const [progressByFileName, setProgressByFileName] = useState<DraftUpload["progressByFileName"]>(
    {},
  );

  async function uploadPage(photo: Photo): Promise<void> {
    const setProgress = (progress: PageProgress): void =>
      setProgressByFileName((current) => ({ ...current, [photo.fileName]: progress }));
    try {
      const fileUri = photoPicker.getPhotoUri(photo);
      const { key } = await uploadImage({ fileUri, onProgress: setProgress });
      await updateDraft(store, typeId, ({ pages }) => ({
        pages: pages.map((page) =>
          page.photo.fileName === photo.fileName ? { photo, mediaKey: key } : page,
        ),
      }));
    } catch (error) {
      setProgress("failed");
      throw error;
    }
  }

  /** One at a time, so that a slow connection completes some pages before a timeout. */
  async function uploadMissingPages(): Promise<void> {
    setProgressByFileName({});
    const errors: unknown[] = [];
    for (const { photo, mediaKey } of getDraft(await store.load(), typeId).pages) {
      if (mediaKey === null) await uploadPage(photo).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  async function submitDraft(): Promise<void> {
    await uploadMissingPages();
    const { pages, expiresAt, idempotencyKey } = getDraft(await store.load(), typeId);
    const pageKeys = pages.flatMap(({ mediaKey }) => mediaKey ?? []);
    // The upload can outlast the session, and must not continue as the next user.
    await createDocument({ auth: token, body: { idempotencyKey, typeId, pageKeys, expiresAt } });
  }

  async function uploadDraft(): Promise<void> {
    try {
      await submitDraft();
    } catch (error) {
      // The stored keys are over 7 days old, or belong to a submission whose response was lost.
      if (!hasErrorCode(error, "not_found") && !hasErrorCode(error, "upload_already_attached")) {
        throw error;
      }
      await updateDraft(store, typeId, ({ pages }) => ({
        pages: pages.map(({ photo }) => ({ photo, mediaKey: null })),
      }));
      await submitDraft();
    }
    // Waiting for the refetch keeps the list from showing the old status after the success.
    await invalidateTags(queryClient, DOCUMENT_TAGS);
    await deleteDraft(store, typeId, photoPicker);
  }

  const mutationKey = ["uploadDocument", typeId];
  const { mutate, reset, error } = useMutation({
    mutationKey,
    mutationFn: uploadDraft,
    onSuccess,
    onError: () => playHaptic("error"),
  });

  return {
    startUpload: () => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutate();
    },
    clearError: reset,
    isUploading: useIsMutating({ mutationKey }) > 0,
    error,
    progressByFileName,
  };
}
