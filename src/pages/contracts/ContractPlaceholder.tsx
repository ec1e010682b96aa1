import type { ReactNode } from "react";

import { Header, QueryState, Screen, SkeletonCards, type QueryLike } from "../../components";

/** The loading and error states of a screen whose `query` has no data yet. */
export function ContractPlaceholder({
  title,
  query,
}: {
  title: string;
  query: QueryLike<unknown>;
}): ReactNode {
  const skeleton = <SkeletonCards heights={[340, 120, 200]} />;
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryState>
    </Screen>
  );
}
