import { type PhotoPicker, useDevice } from "../../device";
import type { UserStoreDefinition } from "../storage/userStore";
import { useUserStore } from "../storage/UserStoreProvider";

/** The draft that picked photos are for. */
export type PhotoTarget =
  | { type: "document"; typeId: string }
  | { type: "message"; threadId: string; parentId: string | null };

/** Holds the target while the picker is open, since Android may kill the app behind it. */
export const PHOTO_TARGET_STORE: UserStoreDefinition<PhotoTarget | null> = {
  name: "photoTarget",
  version: 1,
  initialData: null,
};

/** Returns `pickPhotos` for `target`. `usePhotoRecovery` completes a call that never settles. */
export function usePickPhotos(target: PhotoTarget): PhotoPicker["pickPhotos"] {
  const { photoPicker } = useDevice();
  const store = useUserStore(PHOTO_TARGET_STORE);

  function storeTarget(value: PhotoTarget | null): Promise<void> {
    // A failed write disables only the recovery, so it must not block the picker.
    return store.update(() => value).catch(() => undefined);
  }

  return async (options) => {
    await storeTarget(target);
    try {
      return await photoPicker.pickPhotos(options);
    } finally {
      void storeTarget(null);
    }
  };
}
