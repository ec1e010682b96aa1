import { useQueries } from "@tanstack/react-query";
import { useStore } from "zustand";

import { getAttendanceStatusOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { MembershipResponse } from "../../api/generated/types.gen";
import { useAccount } from "../session/AccountProvider";
import { useUserStore } from "../storage/UserStoreProvider";
import { deriveClockState } from "./clockState";
import { type ClockTime, filterByWorkplace, TAP_QUEUE_STORE } from "./tapQueue";

export interface OpenShift {
  membership: MembershipResponse;
  startedAt: ClockTime;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

/**
 * Returns the user's open shifts at every workplace, unsynced taps included, the latest first.
 * Returns undefined while an empty list could be wrong.
 */
export function useOpenShifts(): OpenShift[] | undefined {
  const memberships = useAccount().memberships.filter(({ active }) => active);
  const queue = useStore(useUserStore(TAP_QUEUE_STORE));
  const statusQueries = useQueries({
    queries: memberships.map(({ workplaceId }) =>
      getAttendanceStatusOptions({ query: { workplaceId } }),
    ),
  });
  if (queue.status === "loading") return undefined;

  const openShifts = memberships.flatMap((membership, index) => {
    const query = statusQueries[index];
    if (!query?.data) return [];
    const taps = filterByWorkplace(queue.data, membership.workplaceId);
    const { startedAt } = deriveClockState(query.data, taps);
    const clockOffsetMs = Date.parse(query.data.serverTime) - query.dataUpdatedAt;
    return startedAt ? { membership, startedAt, clockOffsetMs } : [];
  });
  if (openShifts.length === 0 && statusQueries.some((query) => query.isPending)) return undefined;
  return openShifts.sort((left, right) => right.startedAt.instant - left.startedAt.instant);
}
