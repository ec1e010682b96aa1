// The photos of documents that are not uploaded yet. They survive a restart and a sign-out.
import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";

import type { Photo, PhotoPicker } from "../../../device";
import type { UserStore, UserStoreDefinition } from "../../../services/storage/userStore";
import { useUserStore } from "../../../services/storage/UserStoreProvider";

export const MAX_PAGE_COUNT = 5;

export interface DraftPage {
  photo: Photo;
  /** Set once the server has the photo, so that a retry skips it. */
  mediaKey: string | null;
}

export interface Draft {
  pages: DraftPage[];
  expiresAt: string | null;
  /** Changes with each edit, because the server would answer the old key with the old content. */
  idempotencyKey: string;
}

export interface DraftData {
  draftsByTypeId: Record<string, Draft>;
}

export type DraftStore = UserStore<DraftData>;

export const DRAFT_STORE: UserStoreDefinition<DraftData> = {
  name: "documentDrafts",
  version: 1,
  initialData: { draftsByTypeId: {} },
};

const EMPTY_DRAFT: Draft = { pages: [], expiresAt: null, idempotencyKey: "" };

export function getDraft(data: DraftData, typeId: string): Draft {
  return data.draftsByTypeId[typeId] ?? EMPTY_DRAFT;
}

export function useDraft(typeId: string): Draft {
  return useStore(useUserStore(DRAFT_STORE), ({ data }) => getDraft(data, typeId));
}

export function updateDraft(
  store: DraftStore,
  typeId: string,
  getChanges: (draft: Draft) => Partial<Draft>,
): Promise<void> {
  return store.update((data) => {
    const draft = getDraft(data, typeId);
    const updatedDraft = { ...draft, idempotencyKey: randomUUID(), ...getChanges(draft) };
    return { ...data, draftsByTypeId: { ...data.draftsByTypeId, [typeId]: updatedDraft } };
  });
}

export function addPages(store: DraftStore, typeId: string, photos: Photo[]): Promise<void> {
  const newPages = photos.map((photo) => ({ photo, mediaKey: null }));
  return updateDraft(store, typeId, ({ pages }) => ({
    pages: [...pages, ...newPages].slice(0, MAX_PAGE_COUNT),
  }));
}

/** Removes the draft, and then the files of its photos. */
export async function deleteDraft(
  store: DraftStore,
  typeId: string,
  photoPicker: PhotoPicker,
): Promise<void> {
  const { pages } = getDraft(await store.load(), typeId);
  await store.update((data) => ({
    ...data,
    draftsByTypeId: Object.fromEntries(
      Object.entries(data.draftsByTypeId).filter(([id]) => id !== typeId),
    ),
  }));
  await Promise.all(pages.map(({ photo }) => photoPicker.deletePhoto(photo)));
}
