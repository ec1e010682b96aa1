import type { Socket } from "socket.io-client";

import { listComments, listMessages } from "../../api/generated/sdk.gen";
import type { ListMessagesData, ListMessagesResponse } from "../../api/generated/types.gen";
import { emitEvent } from "../../api/socket";
import { hasGap, hasOlderMessages, isBehind, replaceMembers, startRange } from "./history";
import type { HistoryStore } from "./HistoryStore";

const CATCH_UP_PAGE_SIZE = 200;

/** Fills a `HistoryStore` from the server. */
export class HistoryLoader {
  private readonly catchUps = new Map<string, Promise<void>>();

  constructor(
    private readonly histories: HistoryStore,
    private readonly socket: Socket,
    private readonly token: string,
  ) {}

  /** Fetches what follows the contiguous range. Concurrent calls for a thread share one run. */
  catchUp(threadId: string): Promise<void> {
    const catchUp =
      this.catchUps.get(threadId) ??
      this.fetchUntilCaughtUp(threadId).finally(() => this.catchUps.delete(threadId));
    this.catchUps.set(threadId, catchUp);
    return catchUp;
  }

  /** Fetches the members, their read markers, and the deletions that this phone may have missed. */
  async join(threadId: string): Promise<void> {
    const { messages } = this.histories.get(threadId);
    const first = messages[0]?.sequenceNumber ?? 0;
    const last = messages.at(-1)?.sequenceNumber ?? 0;
    const state = await emitEvent(this.socket, "join", { threadId, cachedRange: { first, last } });
    this.histories.merge(threadId, state.tombstones, (history) =>
      replaceMembers(history, state.members),
    );
    // A message sent after the last page but before the socket connected had no event.
    await this.catchUps.get(threadId);
    if (isBehind(this.histories.get(threadId), state.lastSequenceNumber)) {
      await this.catchUp(threadId);
    }
  }

  /** Fetches older pages until one adds a row to the thread: a page can be all comments. */
  async loadOlder(threadId: string): Promise<void> {
    while (hasOlderMessages(this.histories.get(threadId))) {
      const before = this.histories.get(threadId).range?.first;
      const { items } = await this.fetchPage(threadId, { before });
      this.histories.merge(threadId, items);
      if (items.length === 0 || items.some((message) => !message.parentId)) return;
    }
  }

  async loadComments(threadId: string, messageId: string): Promise<void> {
    let cursor: string | null = "0";
    while (cursor !== null) {
      const after: number = Number(cursor);
      const { data } = await listComments({
        auth: this.token,
        path: { messageId },
        query: { after },
      });
      this.histories.merge(threadId, [data.parent, ...data.items]);
      cursor = data.nextCursor;
    }
  }

  private async fetchUntilCaughtUp(threadId: string): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const { range } = this.histories.get(threadId);
      const wasGapKnown = range !== null && hasGap(this.histories.get(threadId));
      const query = range ? { after: range.last, limit: CATCH_UP_PAGE_SIZE } : {};
      const { items, nextCursor } = await this.fetchPage(threadId, query);
      this.histories.merge(threadId, items, range ? undefined : (held) => startRange(held, items));
      // An empty page for a known gap means that the server cannot fill it.
      if (wasGapKnown && items.length === 0) return;
      hasMore = (range !== null && nextCursor !== null) || hasGap(this.histories.get(threadId));
    }
  }

  private async fetchPage(
    threadId: string,
    query: ListMessagesData["query"],
  ): Promise<ListMessagesResponse> {
    return (await listMessages({ auth: this.token, path: { threadId }, query })).data;
  }
}
