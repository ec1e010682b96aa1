import { useState } from "react";

import { showToast } from "../../../components";
import { useDevice, type Photo } from "../../../device";
import { i18n } from "../../../i18n";
import { useUserStore } from "../../../services/storage/UserStoreProvider";
import { addPages, deleteDraft, DRAFT_STORE, updateDraft } from "./drafts";

export interface DraftEditor {
  typeId: string;
  /** Picked photos are not in the draft yet, so an upload would leave them out. */
  isPicking: boolean;
  setIsPicking: (isPicking: boolean) => void;
  addPhotos: (photos: Photo[]) => void;
  movePhoto: (photo: Photo, newIndex: number) => void;
  removePhoto: (photo: Photo) => void;
  setExpiry: (expiresAt: string | null) => void;
  discardDraft: () => void;
}

function reportWriteFailure(write: Promise<unknown>): void {
  write.catch(() => showToast({ type: "error", title: i18n.t("documents.draftSaveFailed") }));
}

/** The edits of the draft of `typeId`. Each is stored at once, and a failed write is shown. */
export function useDraftEditor(typeId: string): DraftEditor {
  const { photoPicker } = useDevice();
  const store = useUserStore(DRAFT_STORE);
  const [isPicking, setIsPicking] = useState(false);

  function movePhoto({ fileName }: Photo, newIndex: number): Promise<void> {
    return updateDraft(store, typeId, ({ pages }) => {
      const movedPages = pages.filter(({ photo }) => photo.fileName === fileName);
      const otherPages = pages.filter(({ photo }) => photo.fileName !== fileName);
      return {
        pages: [...otherPages.slice(0, newIndex), ...movedPages, ...otherPages.slice(newIndex)],
      };
    });
  }

  async function removePhoto(removedPhoto: Photo): Promise<void> {
    await updateDraft(store, typeId, ({ pages }) => ({
      pages: pages.filter(({ photo }) => photo.fileName !== removedPhoto.fileName),
    }));
    await photoPicker.deletePhoto(removedPhoto);
  }

  return {
    typeId,
    isPicking,
    setIsPicking,
    addPhotos: (photos) => reportWriteFailure(addPages(store, typeId, photos)),
    movePhoto: (photo, newIndex) => reportWriteFailure(movePhoto(photo, newIndex)),
    removePhoto: (photo) => reportWriteFailure(removePhoto(photo)),
    setExpiry: (expiresAt) => reportWriteFailure(updateDraft(store, typeId, () => ({ expiresAt }))),
    discardDraft: () => reportWriteFailure(deleteDraft(store, typeId, photoPicker)),
  };
}
