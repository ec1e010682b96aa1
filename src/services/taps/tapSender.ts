import { focusManager, onlineManager } from "@tanstack/react-query";

import { ApiError } from "../../api/ApiError";
import { recordTap } from "../../api/generated/sdk.gen";
import type { TapResponse } from "../../api/generated/types.gen";
import type { UserStore } from "../storage/userStore";
import { acknowledgeTap, rejectTap, type Tap, type TapQueue } from "./tapQueue";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface TapSenderOptions {
  store: UserStore<TapQueue>;
  /** The session of the store's user. No request is sent with any other. */
  token: string;
  /** Refetches the server's attendance state. */
  refreshState: () => Promise<void>;
  /** Called after a tap was ignored, refused or stored as a conflict. */
  onNotRecorded: (tap: Tap) => void;
}

/** Returns the response or the refusal. Rejects if the same request may succeed later. */
async function postTap(tap: Tap, token: string): Promise<TapResponse | ApiError> {
  try {
    const { data } = await recordTap({
      auth: token,
      query: { workplaceId: tap.workplaceId },
      body: {
        idempotencyKey: tap.idempotencyKey,
        expectedType: tap.type,
        deviceTime: tap.deviceTime,
        deviceSentTime: new Date().toISOString(),
      },
    });
    return data;
  } catch (error) {
    if (error instanceof ApiError && !error.isRetryable) return error;
    throw error;
  }
}

async function sendTap(tap: Tap, options: TapSenderOptions): Promise<void> {
  const { store, token, refreshState, onNotRecorded } = options;
  const result = await postTap(tap, token);
  const settleTap = (queue: TapQueue): TapQueue =>
    result instanceof ApiError
      ? rejectTap(queue, tap, result.code ?? "unknown")
      : acknowledgeTap(queue, tap, result);

  if (!(result instanceof ApiError) && result.outcome === "recorded") {
    await store.update(settleTap);
    void refreshState();
  } else {
    // The cached state may be what made the tap wrong, so the button must not fall back to it.
    await refreshState();
    await store.update(settleTap);
    onNotRecorded(tap);
  }
}

function getRetryDelay(error: unknown, failureCount: number): number {
  if (error instanceof ApiError && error.retryAfterSeconds) return error.retryAfterSeconds * 1000;
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/**
 * Sends the pending taps one at a time, in order, until the returned function is called. A tap
 * leaves the queue only once its outcome is stored, so any interruption ends in a repeated
 * request, which the idempotency key makes harmless.
 */
export function startTapSender(options: TapSenderOptions): () => void {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadNextTap(): Promise<Tap | undefined> {
    const { pending } = await options.store.load();
    return isStopped ? undefined : pending[0];
  }

  async function sendPendingTaps(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let tap = await loadNextTap(); tap; tap = await loadNextTap()) {
        await sendTap(tap, options);
        failureCount = 0;
      }
    } catch (error) {
      if (!isStopped) retryTimer = setTimeout(triggerSend, getRetryDelay(error, failureCount++));
    } finally {
      isSending = false;
    }
  }

  function triggerSend(): void {
    void sendPendingTaps();
  }

  const unsubscribeFunctions = [options.store, onlineManager, focusManager].map((source) =>
    source.subscribe(triggerSend),
  );
  triggerSend();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
