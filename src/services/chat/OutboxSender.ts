import { createStore } from "zustand";

import { ApiError } from "../../api/ApiError";
import { getErrorMessage } from "../../api/errors";
import type { MessageResponse, SendRequest } from "../../api/generated/types.gen";
import type { Photo } from "../../device";
import type { UserStore } from "../storage/userStore";
import { findNextEntry, isDelivered, type OutboxEntry, removeEntry, updateEntry } from "./outbox";

export interface OutboxTransport {
  /** Resolves with the media key. */
  uploadPhoto: (photo: Photo, onProgress: (fraction: number) => void) => Promise<string>;
  sendMessage: (request: SendRequest) => Promise<void>;
  deletePhoto: (photo: Photo) => Promise<void>;
}

interface SenderState {
  /** The threads whose last attempt failed. Their entries wait for the next one. */
  isStalledByThreadId: Record<string, boolean>;
  uploadProgressByKey: Record<string, number>;
}

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends the outbox one message at a time per thread, so that messages keep their order. */
export class OutboxSender {
  readonly state = createStore<SenderState>(() => ({
    isStalledByThreadId: {},
    uploadProgressByKey: {},
  }));
  private readonly activeThreadIds = new Set<string>();
  private isRunning = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    readonly store: UserStore<OutboxEntry[]>,
    private readonly transport: OutboxTransport,
  ) {}

  /** Sends until the returned function is called. */
  start(): () => void {
    this.isRunning = true;
    void this.flush();
    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
    };
  }

  /** Resolves once `entries` are stored on the phone, and rejects if they could not be. */
  async enqueue(entries: OutboxEntry[]): Promise<void> {
    await this.store.update((stored) => [...stored, ...entries]);
    void this.flush();
  }

  async retry({ idempotencyKey }: OutboxEntry): Promise<void> {
    await this.store.update((stored) => updateEntry(stored, idempotencyKey, { refusal: null }));
    void this.flush();
  }

  async remove({ idempotencyKey, photo }: OutboxEntry): Promise<void> {
    await this.store.update((stored) => removeEntry(stored, idempotencyKey));
    if (photo) await this.transport.deletePhoto(photo);
  }

  /** Removes the entries that `messages` confirm, whether or not their acks arrived. */
  async removeDelivered(messages: MessageResponse[]): Promise<void> {
    const delivered = this.store.getState().data.filter((entry) => isDelivered(entry, messages));
    // An entry that stays after a failed write is sent again, which its key makes harmless.
    await Promise.allSettled(delivered.map((entry) => this.remove(entry)));
  }

  /** Attempts every thread now. Never rejects: a failure stalls its thread and is retried. */
  async flush(): Promise<void> {
    const entries = await this.store.load().catch(() => []);
    const threadIds = new Set(entries.map((entry) => entry.threadId));
    await Promise.all([...threadIds].map((threadId) => this.flushThread(threadId)));
  }

  private async flushThread(threadId: string): Promise<void> {
    if (this.activeThreadIds.has(threadId)) return;
    this.activeThreadIds.add(threadId);
    this.setStalled(threadId, false);
    try {
      while (this.isRunning) {
        const entry = findNextEntry(this.store.getState().data, threadId);
        if (!entry) break;
        await this.sendEntry(entry);
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch (error) {
      this.setStalled(threadId, true);
      this.scheduleRetry(error instanceof ApiError ? error.retryAfterSeconds : undefined);
    } finally {
      this.activeThreadIds.delete(threadId);
    }
  }

  /** Rejects only for a failure that a later attempt may not meet. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { idempotencyKey, threadId, parentId, text } = entry;
    try {
      const photoKey = await this.getPhotoKey(entry);
      // The user can discard an entry during its upload.
      if (!this.store.getState().data.some((item) => item.idempotencyKey === idempotencyKey))
        return;
      await this.transport.sendMessage({ idempotencyKey, threadId, parentId, text, photoKey });
    } catch (error) {
      if (!(error instanceof ApiError) || error.isRetryable) throw error;
      // The upload may have expired, so Retry uploads the photo again.
      const changes = { refusal: getErrorMessage(error), photoKey: null };
      return this.store.update((stored) => updateEntry(stored, idempotencyKey, changes));
    }
    await this.remove(entry);
  }

  private async getPhotoKey(entry: OutboxEntry): Promise<string | null> {
    const { idempotencyKey, photo } = entry;
    if (!photo || entry.photoKey) return entry.photoKey;
    const photoKey = await this.transport.uploadPhoto(photo, (fraction) =>
      this.state.setState(({ uploadProgressByKey }) => ({
        uploadProgressByKey: { ...uploadProgressByKey, [idempotencyKey]: fraction },
      })),
    );
    await this.store.update((stored) => updateEntry(stored, idempotencyKey, { photoKey }));
    return photoKey;
  }

  private setStalled(threadId: string, isStalled: boolean): void {
    this.state.setState(({ isStalledByThreadId }) => ({
      isStalledByThreadId: { ...isStalledByThreadId, [threadId]: isStalled },
    }));
  }

  private scheduleRetry(retryAfterSeconds = 0): void {
    if (!this.isRunning) return;
    clearTimeout(this.retryTimer);
    const delayMs = Math.max(this.retryDelayMs, retryAfterSeconds * 1000);
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
