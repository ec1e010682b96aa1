import type { MessageResponse, ThreadResponse } from "../api/generated/types.gen";
import type { OutboxEntry } from "../services/chat/outbox";

/** The membership of `createMe`'s user. */
export const OWN_ID = "membership-1";
export const COLLEAGUE_ID = "membership-2";
export const THREAD_ID = "thread-1";

/** A message of Jun Lee, whose text is "m<sequenceNumber>". */
export function createMessage(
  sequenceNumber: number,
  overrides: Partial<MessageResponse> = {},
): MessageResponse {
  return {
    id: `message-${sequenceNumber}`,
    threadId: THREAD_ID,
    sequenceNumber,
    idempotencyKey: `key-${sequenceNumber}`,
    senderId: COLLEAGUE_ID,
    senderName: "Jun Lee",
    parentId: null,
    text: `m${sequenceNumber}`,
    photoKey: null,
    photoAspectRatio: null,
    sentAt: "2027-01-13T09:00:00-05:00",
    deletedBy: null,
    ...overrides,
  };
}

export function createMessages(first: number, last: number): MessageResponse[] {
  return Array.from({ length: last - first + 1 }, (_, index) => createMessage(first + index));
}

export function createTombstone(message: MessageResponse): MessageResponse {
  return { ...message, text: "", photoKey: null, deletedBy: "sender" };
}

export function createThread(overrides: Partial<ThreadResponse> = {}): ThreadResponse {
  return {
    id: THREAD_ID,
    workplaceId: "workplace-1",
    type: "channel",
    title: "Juniper Café",
    peerId: null,
    isReadOnly: false,
    isMuted: false,
    unreadCount: 0,
    readSequenceNumber: 0,
    lastMessage: null,
    ...overrides,
  };
}

export function createOutboxEntry(text: string, overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    idempotencyKey: `key-${text}`,
    threadId: THREAD_ID,
    parentId: null,
    senderId: OWN_ID,
    text,
    photo: null,
    photoKey: null,
    sentAt: "2027-01-13T09:00:00-05:00",
    refusal: null,
    ...overrides,
  };
}
