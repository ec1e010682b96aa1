import type { Photo } from "../../device";
import type { UserStoreDefinition } from "../storage/userStore";

export interface Draft {
  text: string;
  photos: Photo[];
}

/** By the id of the thread, or of the message that the draft comments on. */
export type Drafts = Record<string, Draft | undefined>;

export const EMPTY_DRAFT: Draft = { text: "", photos: [] };

export const DRAFT_STORE: UserStoreDefinition<Drafts> = {
  name: "chatDrafts",
  version: 1,
  initialData: {},
};

export function isDraftEmpty({ text, photos }: Draft): boolean {
  return text.trim() === "" && photos.length === 0;
}

export function putDraft(drafts: Drafts, key: string, draft: Draft): Drafts {
  return { ...drafts, [key]: isDraftEmpty(draft) ? undefined : draft };
}

export function joinDrafts(first: Draft, second: Draft): Draft {
  return {
    text: [first.text, second.text].filter(Boolean).join("\n"),
    photos: [...first.photos, ...second.photos],
  };
}

export function addDraftPhotos(drafts: Drafts, key: string, photos: Photo[]): Drafts {
  return putDraft(drafts, key, joinDrafts(drafts[key] ?? EMPTY_DRAFT, { text: "", photos }));
}

/** A message holds one photo, so each photo is its own message and the last one has the text. */
export function splitDraft({ text, photos }: Draft): { text: string; photo: Photo | null }[] {
  const leadingMessages = photos.slice(0, -1).map((photo) => ({ text: "", photo }));
  return [...leadingMessages, { text: text.trim(), photo: photos.at(-1) ?? null }];
}
