import { type ReactNode, useEffect, useEffectEvent } from "react";

import { useDevice } from "../../device";
import { DRAFT_STORE as MESSAGE_DRAFT_STORE } from "../../services/chat/drafts";
import { useUserStore } from "../../services/storage/UserStoreProvider";
import { TAP_QUEUE_STORE } from "../../services/taps/tapQueue";
import { deleteDraft, DRAFT_STORE as DOCUMENT_DRAFT_STORE } from "../documents/upload/drafts";
import { useIsAccountLocked } from "./queries";

/**
 * Deletes a locked account's drafts and acknowledged taps when its session ends, by sign-out or
 * by erasure. Unsent taps and messages stay, because the user can still cancel the deletion.
 */
export function LocalDataCleaner(): ReactNode {
  const { photoPicker } = useDevice();
  const isLocked = useIsAccountLocked();
  const tapQueue = useUserStore(TAP_QUEUE_STORE);
  const messageDrafts = useUserStore(MESSAGE_DRAFT_STORE);
  const documentDrafts = useUserStore(DOCUMENT_DRAFT_STORE);

  async function deleteMessageDrafts(): Promise<void> {
    const drafts = Object.values(await messageDrafts.load());
    const photos = drafts.flatMap((draft) => draft?.photos ?? []);
    await messageDrafts.update(() => MESSAGE_DRAFT_STORE.initialData);
    await Promise.all(photos.map((photo) => photoPicker.deletePhoto(photo)));
  }

  async function deleteDocumentDrafts(): Promise<void> {
    const typeIds = Object.keys((await documentDrafts.load()).draftsByTypeId);
    await Promise.all(typeIds.map((typeId) => deleteDraft(documentDrafts, typeId, photoPicker)));
  }

  const handleSessionEnd = useEffectEvent(() => {
    if (!isLocked) return;
    // One failing step must not keep the others from running.
    void Promise.allSettled([
      tapQueue.update(({ pending }) => ({ ...TAP_QUEUE_STORE.initialData, pending })),
      deleteMessageDrafts(),
      deleteDocumentDrafts(),
    ]);
  });

  useEffect(() => () => handleSessionEnd(), []);
  return null;
}
