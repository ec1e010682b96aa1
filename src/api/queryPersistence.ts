import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";

export type PersistOptions = PersistQueryClientProviderProps["persistOptions"];
type PersistedQuery = PersistedClient["clientState"]["queries"][number];

/** Increment when a response changes so that the app can no longer render its cached form. */
const CACHE_FORMAT_VERSION = "1";

/** Android cannot read a stored value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

export function getQueryCacheKey(userId: string): string {
  return `queryCache:${userId}`;
}

/** A restored query shows its last data, whatever its last refetch did, and is refetched on use. */
function resetQueryStatus(query: PersistedQuery): PersistedQuery {
  const status = { status: "success", error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...status, isInvalidated: true } };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache(cache: PersistedClient): string {
  const newestFirst = cache.clientState.queries
    .map(resetQueryStatus)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    totalLength += length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(userId: string): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: getQueryCacheKey(userId),
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    // A worker back from a month off must still reach Home without a connection.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}
