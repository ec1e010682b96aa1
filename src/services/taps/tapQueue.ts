// The stored form of the tap queue, and its transitions. Each returns a new queue.
import type { EventType, TapResponse } from "../../api/generated/types.gen";
import type { UserStoreDefinition } from "../storage/userStore";

/** A point in time on the server's clock. */
export interface ClockTime {
  /** Milliseconds since the epoch. */
  instant: number;
  /** The same time with the workplace's UTC offset, for display. */
  timestamp: string;
}

export interface Tap {
  idempotencyKey: string;
  workplaceId: string;
  type: EventType;
  /** The phone's clock at the tap, as an ISO timestamp. */
  deviceTime: string;
  /** An estimate while the tap is pending, and the server's effective time once it is recorded. */
  time: ClockTime;
}

export interface RejectedTap extends Tap {
  /** `ignored`, or the error code of the refusal. */
  reason: string;
}

export interface TapQueue {
  /** Not acknowledged yet, oldest first. */
  pending: Tap[];
  /** The latest acknowledged taps. They keep an older status response from undoing them. */
  recorded: Tap[];
  /** Ignored or refused taps, until the worker dismisses them. The server stores conflicts. */
  rejected: RejectedTap[];
}

export const TAP_QUEUE_STORE: UserStoreDefinition<TapQueue> = {
  name: "tapQueue",
  version: 1,
  initialData: { pending: [], recorded: [], rejected: [] },
};

const MAX_RECORDED_TAP_COUNT = 20;

export function parseClockTime(timestamp: string): ClockTime {
  return { instant: Date.parse(timestamp), timestamp };
}

/** Removes `tap` wherever it is, so that settling the same tap twice has no further effect. */
export function removeTap(queue: TapQueue, tap: Tap): TapQueue {
  const isOtherTap = ({ idempotencyKey }: Tap): boolean => idempotencyKey !== tap.idempotencyKey;
  return {
    pending: queue.pending.filter(isOtherTap),
    recorded: queue.recorded.filter(isOtherTap),
    rejected: queue.rejected.filter(isOtherTap),
  };
}

export function rejectTap(queue: TapQueue, tap: Tap, reason: string): TapQueue {
  const nextQueue = removeTap(queue, tap);
  return { ...nextQueue, rejected: [...nextQueue.rejected, { ...tap, reason }] };
}

export function acknowledgeTap(queue: TapQueue, tap: Tap, response: TapResponse): TapQueue {
  switch (response.outcome) {
    case "recorded": {
      const nextQueue = removeTap(queue, tap);
      const recordedTap = { ...tap, time: parseClockTime(response.effectiveTime) };
      const recorded = [...nextQueue.recorded, recordedTap].slice(-MAX_RECORDED_TAP_COUNT);
      return { ...nextQueue, recorded };
    }
    case "ignored":
      return rejectTap(queue, tap, "ignored");
    case "conflict":
      return removeTap(queue, tap);
    default:
      // A Wi-Fi login page can answer 200 in the server's place. The tap must stay queued.
      throw new Error(`The response to tap ${tap.idempotencyKey} has no known outcome`);
  }
}

export function filterByWorkplace(queue: TapQueue, workplaceId: string): TapQueue {
  const isInWorkplace = (tap: Tap): boolean => tap.workplaceId === workplaceId;
  return {
    pending: queue.pending.filter(isInWorkplace),
    recorded: queue.recorded.filter(isInWorkplace),
    rejected: queue.rejected.filter(isInWorkplace),
  };
}
