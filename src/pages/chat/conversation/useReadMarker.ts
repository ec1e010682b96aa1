import { useIsFocused } from "@react-navigation/native";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";

import type { ThreadResponse } from "../../../api/generated/types.gen";
import { useSocketEvent } from "../../../api/SocketProvider";
import { useChat } from "../../../services/chat/ChatContext";
import { useThreadHistory } from "../../../services/chat/hooks";
import { cacheReadMarker } from "../../../services/chat/threadListCache";
import { useMembership } from "../../../services/session/AccountProvider";
import { getReadableSequenceNumber } from "./timeline";

function useIsVisible(): boolean {
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}

/**
 * Marks messages read while the end of the conversation is on screen. Returns the positions that
 * `buildTimeline` needs, which stay put as the marker moves.
 */
export function useReadMarker(
  thread: ThreadResponse,
  parentId: string | null,
  isAtEnd: boolean,
): { unreadAfter: number; dividerAfter: number } {
  const queryClient = useQueryClient();
  const { readMarkers } = useChat();
  const { id: ownId } = useMembership();
  const { id: threadId, readSequenceNumber: marker } = thread;
  const { messages, range } = useThreadHistory(threadId);
  const isReading = useIsVisible() && isAtEnd;
  const [unreadAfter] = useState(marker);
  const [dividerAfter, setDividerAfter] = useState(marker);
  const upTo = parentId
    ? getReadableSequenceNumber(messages, { marker, ownId, parentId })
    : (range?.last ?? 0);

  useEffect(() => {
    if (!isReading || upTo <= marker) return;
    cacheReadMarker(queryClient, threadId, upTo);
    void readMarkers.send(threadId, upTo);
  }, [isReading, upTo, marker, threadId, queryClient, readMarkers]);

  // A message that arrives before the user's eyes needs no divider.
  useSocketEvent("message:new", (message) => {
    if (message.threadId !== threadId || !isReading) return;
    const { sequenceNumber } = message;
    setDividerAfter((current) => (current === sequenceNumber - 1 ? sequenceNumber : current));
  });

  return { unreadAfter, dividerAfter };
}
