import { MutationCache, onlineManager, QueryClient, type QueryKey } from "@tanstack/react-query";

import { ApiError } from "./ApiError";

declare module "@tanstack/react-query" {
  interface Register {
    /** `invalidateTags`: the OpenAPI tags whose queries are stale once the mutation succeeds. */
    mutationMeta: { invalidateTags?: readonly string[] };
    /** `persist: false` keeps the query out of the phone's storage. */
    queryMeta: { persist?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 300;

export function hasAnyTag([key]: QueryKey, tags: readonly string[]): boolean {
  const queryTags = (key as { tags?: readonly string[] } | undefined)?.tags ?? [];
  return queryTags.some((tag) => tags.includes(tag));
}

/** Refetches the queries of every operation that has one of the OpenAPI `tags`. */
export function invalidateTags(queryClient: QueryClient, tags: readonly string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => hasAnyTag(queryKey, tags),
  });
}

/** Retries a dropped connection or a server fault once. A timeout is shown instead of doubled. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !onlineManager.isOnline() || !(error instanceof ApiError)) return false;
  return error.kind === "network" || (error.status ?? 0) >= 500;
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // "always" makes an offline call fail at once. The default would pause it behind a spinner.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the persisted cache, which has its own size limit.
        gcTime: Infinity,
        retry: shouldRetryQuery,
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, { meta }) => {
        if (meta?.invalidateTags) void invalidateTags(queryClient, meta.invalidateTags);
      },
    }),
  });
  return queryClient;
}
