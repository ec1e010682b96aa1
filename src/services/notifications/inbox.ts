import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";

import {
  listNotificationsInfiniteOptions,
  listNotificationsInfiniteQueryKey,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from "../../api/generated/@tanstack/react-query.gen";
import type { InboxResponse, NotificationResponse } from "../../api/generated/types.gen";
import { showErrorToast } from "../../components";

type CachedInbox = InfiniteData<InboxResponse>;
type Inbox = Omit<InboxResponse, "nextCursor">;

function mergePages({ pages }: CachedInbox): Inbox {
  return { items: pages.flatMap(({ items }) => items), unreadCount: pages[0]?.unreadCount ?? 0 };
}

export function useInboxQuery(): UseInfiniteQueryResult<Inbox, unknown> {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
  });
}

/** Returns undefined until the inbox has loaded once. */
export function useUnreadNotificationCount(): number | undefined {
  return useInboxQuery().data?.unreadCount;
}

export function refetchInbox(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listNotificationsInfiniteQueryKey() });
}

/** Marks the matching cached notifications read, ahead of the server. */
async function markCachedRead(
  queryClient: QueryClient,
  isMatch: (notification: NotificationResponse) => boolean,
): Promise<void> {
  const queryKey = listNotificationsInfiniteQueryKey();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<CachedInbox>(queryKey, (inbox) => {
    if (!inbox) return inbox;
    const markedCount = mergePages(inbox).items.filter(
      (item) => !item.isRead && isMatch(item),
    ).length;
    const pages = inbox.pages.map((page) => ({
      ...page,
      unreadCount: page.unreadCount - markedCount,
      items: page.items.map((item) => (isMatch(item) ? { ...item, isRead: true } : item)),
    }));
    return { ...inbox, pages };
  });
}

const MARK_READ_KEY = ["markNotificationRead"];

/** A call for a notification whose request is still pending is ignored. */
export function useMarkRead(): (notificationId: string) => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    ...markNotificationReadMutation(),
    mutationKey: MARK_READ_KEY,
    // Offline, the request waits for the network instead of failing.
    networkMode: "online",
    onMutate: ({ path }) => markCachedRead(queryClient, ({ id }) => id === path.notificationId),
    onSettled: () => refetchInbox(queryClient),
  });
  return (notificationId) => {
    const variables = { path: { notificationId } };
    const pendingCount = queryClient.isMutating({
      mutationKey: MARK_READ_KEY,
      predicate: ({ state }) => hashKey([state.variables]) === hashKey([variables]),
    });
    if (pendingCount === 0) mutate(variables);
  };
}

export function useMarkAllRead(): () => void {
  const queryClient = useQueryClient();
  const queryKey = listNotificationsInfiniteQueryKey();
  const { mutate } = useMutation({
    ...markAllNotificationsReadMutation(),
    async onMutate() {
      const previousInbox = queryClient.getQueryData<CachedInbox>(queryKey);
      await markCachedRead(queryClient, () => true);
      return previousInbox;
    },
    onError(error, _variables, previousInbox) {
      queryClient.setQueryData(queryKey, previousInbox);
      showErrorToast(error);
    },
    onSuccess: () => refetchInbox(queryClient),
  });
  return () => mutate({});
}
