import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import type { MessageResponse } from "../../api/generated/types.gen";
import { EMPTY_HISTORY, mergeMessages, type ThreadHistory, trimHistory } from "./history";

const CACHE_KEY = "chatHistory";
const MAX_CACHED_MESSAGE_COUNT = 100;

type HistoryByThreadId = Record<string, ThreadHistory | undefined>;

export interface HistoryListeners {
  onMerged: (messages: MessageResponse[]) => void;
  onPhotoDeleted: (photoKey: string) => void;
}

/**
 * The histories in memory. The end of each is copied to the query cache, which keeps it for
 * offline reading and drops it at sign-out.
 */
export class HistoryStore {
  readonly state: StoreApi<HistoryByThreadId>;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly listeners: HistoryListeners,
  ) {
    const cached = queryClient.getQueriesData<ThreadHistory>({ queryKey: [CACHE_KEY] });
    this.state = createStore(() =>
      Object.fromEntries(cached.map(([[, threadId], history]) => [String(threadId), history])),
    );
  }

  get(threadId: string): ThreadHistory {
    return this.state.getState()[threadId] ?? EMPTY_HISTORY;
  }

  update(threadId: string, transform: (history: ThreadHistory) => ThreadHistory): void {
    const history = transform(this.get(threadId));
    this.state.setState({ [threadId]: history });
    this.queryClient.setQueryData(
      [CACHE_KEY, threadId],
      trimHistory(history, MAX_CACHED_MESSAGE_COUNT),
    );
  }

  /** `prepare` changes the history in the same update, before `messages` are merged. */
  merge(
    threadId: string,
    messages: MessageResponse[],
    prepare = (history: ThreadHistory) => history,
  ): void {
    const deletedIds = new Set(messages.filter((item) => item.deletedBy).map(({ id }) => id));
    for (const { id, photoKey } of this.get(threadId).messages) {
      if (photoKey && deletedIds.has(id)) this.listeners.onPhotoDeleted(photoKey);
    }
    this.update(threadId, (history) => mergeMessages(prepare(history), messages));
    this.listeners.onMerged(messages);
  }
}
