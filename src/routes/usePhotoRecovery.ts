import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../components";
import { type Photo, useDevice } from "../device";
import { addPages, DRAFT_STORE } from "../pages/documents/upload/drafts";
import { useChat } from "../services/chat/ChatContext";
import { addDraftPhotos } from "../services/chat/drafts";
import { PHOTO_TARGET_STORE, type PhotoTarget } from "../services/media";
import { useUserStore } from "../services/storage/UserStoreProvider";
import { openScreen } from "./navigation";

/** After Android killed the app behind the picker, adds the photos to their draft and opens it. */
export function usePhotoRecovery(): void {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const targetStore = useUserStore(PHOTO_TARGET_STORE);
  const documentDrafts = useUserStore(DRAFT_STORE);
  const chatDrafts = useChat().drafts;

  async function deliverPhotos(target: PhotoTarget, photos: Photo[]): Promise<void> {
    if (target.type === "document") {
      await addPages(documentDrafts, target.typeId, photos);
      return openScreen({ name: "AddDocument", params: { typeId: target.typeId } });
    }
    const { threadId, parentId } = target;
    await chatDrafts.update((drafts) => addDraftPhotos(drafts, parentId ?? threadId, photos));
    openScreen(
      parentId
        ? { name: "Comments", params: { threadId, messageId: parentId } }
        : { name: "Thread", params: { threadId } },
    );
  }

  const recoverPhotos = useEffectEvent(async () => {
    const target = await targetStore.load().catch(() => null);
    if (!target) return;
    try {
      await targetStore.update(() => null);
      const photos = await photoPicker.recoverPendingPhotos();
      if (photos.length > 0) await deliverPhotos(target, photos);
    } catch {
      showToast({ type: "error", title: t("photos.source.galleryFailed") });
    }
  });

  useEffect(() => void recoverPhotos(), []);
}
