import type { Query, QueryClient } from "@tanstack/react-query";

import { hasAnyTag } from "./queryClient";

/** The event of the user's own write precedes its response, after which the app refetches anyway. */
export const FIRST_REFETCH_DELAY_MS = 100;
export const REFETCH_INTERVAL_MS = 1000;

export interface RefetchScheduler {
  /** Schedules a refetch of the operations that have one of the OpenAPI `tags`. */
  markStale: (tags: readonly string[]) => void;
  stop: () => void;
}

/**
 * Refetches in batches, and starts one only after the previous one has settled. Invalidating on
 * each `data:changed` would send a request per tap of a rush, and cancel each with the next.
 */
export function startRefetchScheduler(queryClient: QueryClient): RefetchScheduler {
  const queryCache = queryClient.getQueryCache();
  let staleQueries = new Set<Query>();
  /** Set from the first event until a batch finds nothing to refetch. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function refetchBatch(): Promise<void> {
    const batch = staleQueries;
    if (batch.size === 0) {
      timer = undefined;
      return;
    }
    staleQueries = new Set();
    await queryClient.invalidateQueries({ predicate: (query) => batch.has(query) });
    if (!isStopped) timer = setTimeout(() => void refetchBatch(), REFETCH_INTERVAL_MS);
  }

  // A fetch that starts after the event includes the change, unless it only adds a page.
  const unsubscribe = queryCache.subscribe((event) => {
    if (event.type === "updated" && event.action.type === "fetch" && !event.action.meta) {
      staleQueries.delete(event.query);
    }
  });

  return {
    markStale(tags) {
      for (const query of queryCache.getAll()) {
        if (hasAnyTag(query.queryKey, tags)) staleQueries.add(query);
      }
      timer ??= setTimeout(() => void refetchBatch(), FIRST_REFETCH_DELAY_MS);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
