import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { SkeletonRows } from "./Skeleton";

/** The part of a query result, plain or infinite, that the kit reads. */
export interface QueryLike<Data> extends Pick<UseQueryResult, "isError" | "fetchStatus"> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  /** The loading state, in the layout of the content. Defaults to list rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data whenever it has any, even after a failed refetch. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError && query.fetchStatus !== "paused") return skeleton;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
