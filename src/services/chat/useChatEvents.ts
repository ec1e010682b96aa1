import "./socketEvents";

import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useSocketEvent } from "../../api/SocketProvider";
import { useAccount } from "../session/AccountProvider";
import type { Chat } from "./ChatContext";
import { advanceReadMarker, hasGap, isBehind } from "./history";
import { useThreadsQuery } from "./hooks";
import { cacheNewMessage, confirmReadMarker, refetchThreadLists } from "./threadListCache";

const PREFETCHED_THREAD_COUNT = 10;

/** A failure needs no report: the thread's screen catches up again, and shows its own error. */
function catchUpInBackground({ loader }: Chat, threadId: string): void {
  loader.catchUp(threadId).catch(() => undefined);
}

/** Applies the server's events to the histories, the thread lists and the outbox. */
export function useChatEvents(chat: Chat): void {
  const { histories, outbox, readMarkers } = chat;
  const queryClient = useQueryClient();
  const { memberships } = useAccount();

  function isOwnMembership(membershipId: string | null): boolean {
    return memberships.some(({ id }) => id === membershipId);
  }

  useSocketEvent("connect", () => {
    void outbox.flush();
    void readMarkers.flush();
    // Also at the first connection: the lists may have been fetched before it.
    refetchThreadLists(queryClient);
  });

  useSocketEvent("message:new", (message) => {
    histories.merge(message.threadId, [message]);
    cacheNewMessage(queryClient, message, isOwnMembership(message.senderId));
    if (hasGap(histories.get(message.threadId))) catchUpInBackground(chat, message.threadId);
  });

  useSocketEvent("message:deleted", (tombstone) => {
    histories.merge(tombstone.threadId, [tombstone]);
    refetchThreadLists(queryClient);
  });

  useSocketEvent("message:read", (event) => {
    histories.update(event.threadId, (history) => advanceReadMarker(history, event));
    if (isOwnMembership(event.membershipId)) {
      confirmReadMarker(queryClient, event.threadId, event.upTo);
    }
  });
}

/** Keeps the most recent threads up to date, so that they open at once and can be read offline. */
export function useHistoryPrefetch(chat: Chat): void {
  const { data: threads } = useThreadsQuery();

  useEffect(() => {
    for (const { id, lastMessage } of threads?.slice(0, PREFETCHED_THREAD_COUNT) ?? []) {
      if (isBehind(chat.histories.get(id), lastMessage?.sequenceNumber ?? 0)) {
        catchUpInBackground(chat, id);
      }
    }
  }, [chat, threads]);
}
