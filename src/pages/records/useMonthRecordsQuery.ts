import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { getMonthRecordsOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { MonthRecordsResponse } from "../../api/generated/types.gen";
import { useMembership } from "../../services/session/AccountProvider";
import type { Tap } from "../../services/taps/tapQueue";
import { useTapQueue } from "../../services/taps/useClock";
import { addMonths } from "../../utils";

/** Home, Records and Day detail share this query, so each opens on data that is already there. */
export function useMonthRecordsQuery(
  membershipId: string,
  month: string,
): UseQueryResult<MonthRecordsResponse, unknown> {
  return useQuery(getMonthRecordsOptions({ query: { membershipId, month } }));
}

export function usePrefetchAdjacentMonths(
  membershipId: string,
  month: string,
  maxMonth: string,
): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const adjacentMonth of [addMonths(month, -1), addMonths(month, 1)]) {
      if (adjacentMonth > maxMonth) continue;
      const query = { membershipId, month: adjacentMonth };
      void queryClient.prefetchQuery(getMonthRecordsOptions({ query }));
    }
  }, [queryClient, membershipId, month, maxMonth]);
}

/** Returns this phone's unsynced taps in `period`, a month or a date, if the member is the user. */
export function usePendingTaps(membershipId: string, period: string): Tap[] {
  const { pending } = useTapQueue();
  if (useMembership().id !== membershipId) return [];
  return pending.filter((tap) => tap.time.timestamp.startsWith(period));
}
