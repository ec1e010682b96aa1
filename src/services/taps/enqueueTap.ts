import { randomUUID } from "expo-crypto";

import type { AttendanceStatusResponse, EventType } from "../../api/generated/types.gen";
import { createTimestamp } from "../../utils";
import type { UserStore } from "../storage/userStore";
import { deriveClockState, getCooldownSeconds, getNextTapType } from "./clockState";
import { filterByWorkplace, type Tap, type TapQueue } from "./tapQueue";

export class DoubleTapError extends Error {
  constructor(
    readonly cooldownSeconds: number,
    /** The tap that is possible once the window ends. */
    readonly nextType: EventType,
  ) {
    super(`The double-tap window ends in ${cooldownSeconds} seconds`);
  }
}

interface TapInput {
  workplaceId: string;
  /** What the button offered when it was pressed. */
  type: EventType;
  status: AttendanceStatusResponse;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

/** Stores a tap made now. Rejects with DoubleTapError, or with the error of the storage. */
export async function enqueueTap(
  store: UserStore<TapQueue>,
  { workplaceId, type, status, clockOffsetMs }: TapInput,
): Promise<Tap> {
  const deviceTime = new Date();
  const instant = deviceTime.getTime() + clockOffsetMs;
  const tap = {
    idempotencyKey: randomUUID(),
    workplaceId,
    type,
    deviceTime: deviceTime.toISOString(),
    time: { instant, timestamp: createTimestamp(instant, status.utcOffsetMinutes) },
  };
  // Checked inside the update, where a press that is still being written is already visible.
  await store.update((queue) => {
    const state = deriveClockState(status, filterByWorkplace(queue, workplaceId));
    const cooldownSeconds = getCooldownSeconds(state, instant);
    if (cooldownSeconds > 0) throw new DoubleTapError(cooldownSeconds, getNextTapType(state));
    return { ...queue, pending: [...queue.pending, tap] };
  });
  return tap;
}
