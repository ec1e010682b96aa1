import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { useIsSocketConnected } from "../../../api/SocketProvider";
import { useChat } from "../../../services/chat/ChatContext";

/**
 * Runs `load` as a query without data, which repeats it on each mount, reconnection, return to the
 * foreground and `data:changed` for chat.
 */
export function createSyncOptions(
  name: string,
  id: string,
  load: () => Promise<void>,
): UseQueryOptions<null> {
  return {
    queryKey: [{ tags: ["chat"], name, id }],
    queryFn: () => load().then(() => null),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  };
}

/** Keeps an open thread up to date. The result is the state of its catch-up. */
export function useThreadSync(threadId: string): UseQueryResult<null> {
  const { loader } = useChat();
  useQuery({
    ...createSyncOptions("join", threadId, () => loader.join(threadId)),
    enabled: useIsSocketConnected(),
  });
  return useQuery(createSyncOptions("catchUp", threadId, () => loader.catchUp(threadId)));
}
