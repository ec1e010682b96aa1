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
