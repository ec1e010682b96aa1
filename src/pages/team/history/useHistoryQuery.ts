import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { listAuditEntriesInfiniteOptions } from "../../../api/generated/@tanstack/react-query.gen";
import type { AuditEntryResponse } from "../../../api/generated/types.gen";
import { useMembership } from "../../../services/session/AccountProvider";

/** The entries about one member, or without `membershipId` about the workplace, newest first. */
export function useHistoryQuery(
  membershipId: string | undefined,
): UseInfiniteQueryResult<AuditEntryResponse[], unknown> {
  const { workplaceId } = useMembership();
  return useInfiniteQuery({
    ...listAuditEntriesInfiniteOptions({ query: { workplaceId, membershipId } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Corrections, contracts and payroll add entries without invalidating this route's tag.
    staleTime: 0,
  });
}
