import { useEffect } from "react";
import { useStore } from "zustand";

import { useDevice, type PhotoPicker } from "../../../device";
import { openScreen } from "../../../routes/navigation";
import { useUserStore } from "../../../services/storage/UserStoreProvider";
import { addPages, DRAFT_STORE, setPickerTarget, type DraftStore } from "./drafts";
import { reportWriteFailure } from "./useDraftEditor";

async function recoverPhotos(store: DraftStore, photoPicker: PhotoPicker): Promise<void> {
  const { pickerTarget } = await store.load();
  if (!pickerTarget) return;
  const { typeId, workplaceId } = pickerTarget;
  const photos = await photoPicker.recoverPendingPhotos();
  await setPickerTarget(store, null);
  if (photos.length === 0) return;
  await addPages(store, typeId, photos);
  openScreen({ name: "AddDocument", params: { typeId } }, workplaceId);
}

/** After Android killed the app behind the camera, adds the photo to its draft and opens that. */
export function useDraftRecovery(): void {
  const store = useUserStore(DRAFT_STORE);
  const isReady = useStore(store, ({ status }) => status === "ready");
  const { photoPicker } = useDevice();
  useEffect(() => {
    if (isReady) reportWriteFailure(recoverPhotos(store, photoPicker));
  }, [isReady, store, photoPicker]);
}
