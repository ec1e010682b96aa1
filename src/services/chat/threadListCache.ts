// Keeps the cached thread lists and unread counts current without a request per message: in a
// channel of 200, a refetch would turn each message into 400 requests.
import type { QueryClient, QueryKey } from "@tanstack/react-query";

import {
  getUnreadCountsQueryKey,
  listThreadsQueryKey,
} from "../../api/generated/@tanstack/react-query.gen";
import type {
  ListThreadsResponse,
  MessageResponse,
  ThreadResponse,
  UnreadCountsResponse,
} from "../../api/generated/types.gen";

export function findCachedThread(
  queryClient: QueryClient,
  threadId: string,
): ThreadResponse | undefined {
  return queryClient
    .getQueriesData<ListThreadsResponse>({ queryKey: listThreadsQueryKey() })
    .flatMap(([, list]) => list?.items ?? [])
    .find((thread) => thread.id === threadId);
}

function listQueryKeys(): QueryKey[] {
  return [listThreadsQueryKey(), getUnreadCountsQueryKey()];
}

export function refetchThreadLists(queryClient: QueryClient): void {
  listQueryKeys().forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

/** Returns the thread unless a response, which may predate an event, is about to replace it. */
function findSettledThread(queryClient: QueryClient, threadId: string): ThreadResponse | undefined {
  const isFetching = listQueryKeys().some((queryKey) => queryClient.isFetching({ queryKey }) > 0);
  return isFetching ? undefined : findCachedThread(queryClient, threadId);
}

/** Adds or replaces `thread` in its list, and moves the unread counts by the difference. */
export function cacheThread(queryClient: QueryClient, thread: ThreadResponse): void {
  const { id, workplaceId } = thread;
  const change = thread.unreadCount - (findCachedThread(queryClient, id)?.unreadCount ?? 0);
  queryClient.setQueryData<ListThreadsResponse>(
    listThreadsQueryKey({ query: { workplaceId } }),
    (list) => list && { ...list, items: [...list.items.filter((item) => item.id !== id), thread] },
  );
  queryClient.setQueryData<UnreadCountsResponse>(getUnreadCountsQueryKey(), (counts) => {
    if (!counts) return undefined;
    const workplaceCount = Math.max(0, (counts.byWorkplaceId[workplaceId] ?? 0) + change);
    return {
      total: Math.max(0, counts.total + change),
      byWorkplaceId: { ...counts.byWorkplaceId, [workplaceId]: workplaceCount },
    };
  });
}

function getLastSequenceNumber(thread: ThreadResponse): number {
  return thread.lastMessage?.sequenceNumber ?? 0;
}

/** Applies a thread's next message. After a gap, or during a fetch, the server is asked instead. */
export function cacheNewMessage(
  queryClient: QueryClient,
  message: MessageResponse,
  isOwn: boolean,
): void {
  const thread = findSettledThread(queryClient, message.threadId);
  if (!thread || message.sequenceNumber > getLastSequenceNumber(thread) + 1) {
    return refetchThreadLists(queryClient);
  }
  if (message.sequenceNumber <= getLastSequenceNumber(thread)) return;
  const isReadAtOnce = isOwn && thread.unreadCount === 0;
  cacheThread(queryClient, {
    ...thread,
    lastMessage: message,
    unreadCount: thread.unreadCount + (isOwn ? 0 : 1),
    readSequenceNumber: isReadAtOnce ? message.sequenceNumber : thread.readSequenceNumber,
  });
}

/** Clears the thread's unread count at once if `upTo` covers it. The server's event confirms it. */
export function cacheReadMarker(queryClient: QueryClient, threadId: string, upTo: number): void {
  const thread = findCachedThread(queryClient, threadId);
  if (thread && upTo >= getLastSequenceNumber(thread)) {
    cacheThread(queryClient, { ...thread, unreadCount: 0, readSequenceNumber: upTo });
  }
}

/** Applies the user's own `message:read` event, which may come from another of their phones. */
export function confirmReadMarker(queryClient: QueryClient, threadId: string, upTo: number): void {
  const thread = findSettledThread(queryClient, threadId);
  if (!thread || thread.readSequenceNumber < upTo) refetchThreadLists(queryClient);
}
