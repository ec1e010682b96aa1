import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import {
  getUnreadCountsOptions,
  listThreadsOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import type {
  ListThreadsResponse,
  ThreadResponse,
  UnreadCountsResponse,
} from "../../api/generated/types.gen";
import { useAccount } from "../session/AccountProvider";
import { useChat } from "./ChatContext";
import { EMPTY_HISTORY, type ThreadHistory } from "./history";
import type { OutboxEntry } from "./outbox";

export interface UnsentMessage extends OutboxEntry {
  hasFailed: boolean;
}

const NO_UNREAD_MESSAGES: UnreadCountsResponse = { total: 0, byWorkplaceId: {} };

function getActivityTime({ lastMessage }: ThreadResponse): number {
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}

/** The channel first, then by latest message. Live events change the order between fetches. */
function sortThreads({ items }: ListThreadsResponse): ThreadResponse[] {
  return [...items].sort(
    (left, right) =>
      Number(right.type === "channel") - Number(left.type === "channel") ||
      getActivityTime(right) - getActivityTime(left),
  );
}

/**
 * The threads of the selected workplace, fetched again if the cached list lacks `expectedThreadId`.
 * The query is disabled without an active membership.
 */
export function useThreadsQuery(
  expectedThreadId?: string,
): UseQueryResult<ThreadResponse[], unknown> {
  const { membership } = useAccount();
  return useQuery({
    ...listThreadsOptions({ query: { workplaceId: membership?.workplaceId } }),
    enabled: membership?.active === true,
    select: sortThreads,
    refetchOnMount: ({ state }) =>
      !expectedThreadId || state.data?.items.some(({ id }) => id === expectedThreadId) || "always",
  });
}

/** Unread messages over all of the user's workplaces. */
export function useUnreadCounts(): UnreadCountsResponse {
  return useQuery(getUnreadCountsOptions()).data ?? NO_UNREAD_MESSAGES;
}

export function useThreadHistory(threadId: string): ThreadHistory {
  return useStore(useChat().histories.state, (state) => state[threadId] ?? EMPTY_HISTORY);
}

export function useUnsentMessages(threadId: string): UnsentMessage[] {
  const { outbox } = useChat();
  const entries = useStore(outbox.store, (state) => state.data);
  const isStalled = useStore(outbox.state, (state) => state.isStalledByThreadId[threadId] ?? false);
  return useMemo(
    () =>
      entries
        .filter((entry) => entry.threadId === threadId)
        .map((entry) => ({ ...entry, hasFailed: isStalled || entry.refusal !== null })),
    [entries, isStalled, threadId],
  );
}

/** Leaves out the messages to workplaces that the user has left, which can never be sent. */
export function useUnsentMessageCount(): number {
  const { memberships } = useAccount();
  const entries = useStore(useChat().outbox.store, (state) => state.data);
  const activeIds = memberships.filter(({ active }) => active).map(({ id }) => id);
  return entries.filter((entry) => activeIds.includes(entry.senderId)).length;
}
