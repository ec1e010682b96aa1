import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  listCorrectionsInfiniteOptions,
  listCorrectionsInfiniteQueryKey,
  listMonthCorrectionsOptions,
  listMonthCorrectionsQueryKey,
} from "../../api/generated/@tanstack/react-query.gen";
import type { CorrectionPage, CorrectionResponse } from "../../api/generated/types.gen";
import { invalidateTags } from "../../api/queryClient";
import { useMembership } from "../../services/session/AccountProvider";
import { getMonth } from "../../utils";

export type CorrectionFilter = "pending" | "decided";

interface CorrectionList {
  items: CorrectionResponse[];
  pendingCount: number;
  decidableCount: number;
}

function mergePages({ pages }: InfiniteData<CorrectionPage>): CorrectionList {
  const { pendingCount = 0, decidableCount = 0 } = pages[0] ?? {};
  return { items: pages.flatMap((page) => page.items), pendingCount, decidableCount };
}

/** The workplace's requests for an admin, and their own for a worker. */
export function useCorrectionsQuery(
  status: CorrectionFilter,
): UseInfiniteQueryResult<CorrectionList, unknown> {
  const { workplaceId } = useMembership();
  return useInfiniteQuery({
    ...listCorrectionsInfiniteOptions({ query: { workplaceId, status } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}

/** One member's requests about `month`, oldest first. Records and Day detail share it. */
export function useMonthCorrectionsQuery(
  membershipId: string,
  month: string,
): UseQueryResult<CorrectionResponse[], unknown> {
  return useQuery({
    ...listMonthCorrectionsOptions({ query: { membershipId, month } }),
    select: (page) => page.items,
  });
}

export function refetchCorrections(queryClient: QueryClient): Promise<void> {
  return invalidateTags(queryClient, ["corrections", "attendance", "payroll"]);
}

/** Shows a filed or settled request at once, and refetches what it affects. */
export function storeCorrection(
  queryClient: QueryClient,
  workplaceId: string,
  correction: CorrectionResponse,
): void {
  const { id, membershipId, date, status } = correction;
  const isOther = (item: CorrectionResponse): boolean => item.id !== id;
  queryClient.setQueryData<{ items: CorrectionResponse[] }>(
    listMonthCorrectionsQueryKey({ query: { membershipId, month: getMonth(date) } }),
    (page) => page && { ...page, items: [...page.items.filter(isOther), correction] },
  );
  if (status !== "pending") {
    queryClient.setQueryData<InfiniteData<CorrectionPage>>(
      listCorrectionsInfiniteQueryKey({ query: { workplaceId, status: "pending" } }),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.filter(isOther) })),
        },
    );
  }
  void refetchCorrections(queryClient);
}
