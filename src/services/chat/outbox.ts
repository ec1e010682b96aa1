// The messages that the server has not confirmed, in the order they were written.
import type { MessageResponse } from "../../api/generated/types.gen";
import type { Photo } from "../../device";
import type { UserStoreDefinition } from "../storage/userStore";

export interface OutboxEntry {
  idempotencyKey: string;
  threadId: string;
  parentId: string | null;
  /** The sender's membership. */
  senderId: string;
  text: string;
  photo: Photo | null;
  /** Set once `photo` is uploaded, so that a retry does not upload it again. */
  photoKey: string | null;
  /** By the phone's clock. The server assigns the real time. */
  sentAt: string;
  /** The user's text for the server's refusal. Such an entry waits for Retry and blocks nothing. */
  refusal: string | null;
}

export const OUTBOX_STORE: UserStoreDefinition<OutboxEntry[]> = {
  name: "chatOutbox",
  version: 1,
  initialData: [],
};

export function findNextEntry(entries: OutboxEntry[], threadId: string): OutboxEntry | undefined {
  return entries.find((entry) => entry.threadId === threadId && entry.refusal === null);
}

export function updateEntry(
  entries: OutboxEntry[],
  idempotencyKey: string,
  changes: Partial<OutboxEntry>,
): OutboxEntry[] {
  return entries.map((entry) =>
    entry.idempotencyKey === idempotencyKey ? { ...entry, ...changes } : entry,
  );
}

export function removeEntry(entries: OutboxEntry[], idempotencyKey: string): OutboxEntry[] {
  return entries.filter((entry) => entry.idempotencyKey !== idempotencyKey);
}

/** The same for an entry and for the message that it becomes. */
export function getMessageKey(message: OutboxEntry | MessageResponse): string {
  return `${message.senderId}:${message.idempotencyKey}`;
}

/** Whether the server has stored `entry`, as an ack, an event or a history page shows. */
export function isDelivered(entry: OutboxEntry, messages: MessageResponse[]): boolean {
  return messages.some(
    ({ idempotencyKey, senderId }) =>
      idempotencyKey === entry.idempotencyKey && senderId === entry.senderId,
  );
}
