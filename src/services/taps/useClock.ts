import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { getAttendanceStatusOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { AttendanceStatusResponse } from "../../api/generated/types.gen";
import type { QueryLike } from "../../components";
import { getToday } from "../../utils";
import { useMembership } from "../session/AccountProvider";
import { useUserStore } from "../storage/UserStoreProvider";
import { type ClockState, deriveClockState, getNextTapType, getWorkplaceDate } from "./clockState";
import { enqueueTap } from "./enqueueTap";
import { filterByWorkplace, type Tap, TAP_QUEUE_STORE, type TapQueue } from "./tapQueue";
import { useLiveValue } from "./useLiveValue";

export interface Clock {
  state: ClockState;
  pendingTaps: Tap[];
  /** The server's time in milliseconds, however the phone's clock is set. */
  getNow: () => number;
  /** Starts or ends work. Resolves once the tap is stored on the phone; see `enqueueTap`. */
  submitTap: () => Promise<Tap>;
}

interface StatusQuery {
  query: UseQueryResult<AttendanceStatusResponse, unknown>;
  clockOffsetMs: number;
}

function useStatusQuery(): StatusQuery {
  const { workplaceId } = useMembership();
  const query = useQuery(getAttendanceStatusOptions({ query: { workplaceId } }));
  const clockOffsetMs = query.data ? Date.parse(query.data.serverTime) - query.dataUpdatedAt : 0;
  return { query, clockOffsetMs };
}

/** Returns the user's queued taps at the selected workplace. */
export function useTapQueue(): TapQueue {
  const { workplaceId } = useMembership();
  const queue = useStore(useUserStore(TAP_QUEUE_STORE), ({ data }) => data);
  return filterByWorkplace(queue, workplaceId);
}

/** Returns the selected workplace's date, and re-renders the caller at its midnight. */
export function useToday(): string {
  const { workplace } = useMembership();
  const { query, clockOffsetMs } = useStatusQuery();
  const status = query.data;
  return useLiveValue(() =>
    status
      ? getWorkplaceDate(status, Date.now() + clockOffsetMs)
      : getToday(workplace.utcOffsetMinutes),
  );
}

/** Returns the user's clock at the selected workplace, once its status and the queue are loaded. */
export function useClockQuery(): QueryLike<Clock> {
  const { workplaceId } = useMembership();
  const { query, clockOffsetMs } = useStatusQuery();
  const store = useUserStore(TAP_QUEUE_STORE);
  const isQueueLoading = useStore(store, ({ status }) => status === "loading");
  const queue = useTapQueue();
  const { data: status, error, isError, fetchStatus, refetch } = query;
  if (!status || isQueueLoading) {
    return { data: undefined, error, isError: isError && !status, fetchStatus, refetch };
  }

  const state = deriveClockState(status, queue);
  const type = getNextTapType(state);
  const clock: Clock = {
    state,
    pendingTaps: queue.pending,
    getNow: () => Date.now() + clockOffsetMs,
    submitTap: () => enqueueTap(store, { workplaceId, type, status, clockOffsetMs }),
  };
  return { data: clock, error, isError, fetchStatus, refetch };
}
