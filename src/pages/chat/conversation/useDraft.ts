import { useRef, useState } from "react";
import { useStore } from "zustand";

import { useChat } from "../../../services/chat/ChatContext";
import { type Draft, EMPTY_DRAFT, putDraft } from "../../../services/chat/drafts";

/** A draft that changes on screen at once and is stored on the phone after each change. */
export function useDraft(key: string): [Draft, (transform: (draft: Draft) => Draft) => void] {
  const { drafts } = useChat();
  const storedDraft = useStore(drafts, (state) => state.data[key] ?? EMPTY_DRAFT);
  const [editedDraft, setEditedDraft] = useState<Draft | null>(null);
  // A photo picker or a failed send reports back after later edits.
  const latestDraft = useRef<Draft | null>(null);

  function updateDraft(transform: (draft: Draft) => Draft): void {
    const draft = transform(latestDraft.current ?? storedDraft);
    latestDraft.current = draft;
    setEditedDraft(draft);
    // The text stays on screen if the write fails, and sending it reports the failure.
    drafts.update((stored) => putDraft(stored, key, draft)).catch(() => undefined);
  }

  return [editedDraft ?? storedDraft, updateDraft];
}
