// What the phone knows of one thread. Acks, live events and history pages all go through
// `mergeMessages`, so their order and their repetition do not matter.
import type {
  MessageResponse,
  ReadEvent,
  SequenceRange,
  ThreadMemberResponse,
} from "../../api/generated/types.gen";

export interface ThreadHistory {
  /** In sequence order. There can be gaps outside `range`. */
  messages: MessageResponse[];
  /** The sequence numbers that are held without a gap. Null until the first page arrives. */
  range: SequenceRange | null;
  members: ThreadMemberResponse[];
}

export const EMPTY_HISTORY: ThreadHistory = { messages: [], range: null, members: [] };

function extendRange(range: SequenceRange, held: Map<number, unknown>): SequenceRange {
  let { first, last } = range;
  while (held.has(first - 1)) first -= 1;
  while (held.has(last + 1)) last += 1;
  return { first, last };
}

/** Deletion is a message's only change, so a tombstone wins over any other copy. */
export function mergeMessages(history: ThreadHistory, incoming: MessageResponse[]): ThreadHistory {
  const held = new Map(history.messages.map((message) => [message.sequenceNumber, message]));
  for (const message of incoming) {
    if (message.deletedBy || !held.has(message.sequenceNumber)) {
      held.set(message.sequenceNumber, message);
    }
  }
  return {
    ...history,
    messages: [...held.values()].sort((left, right) => left.sequenceNumber - right.sequenceNumber),
    range: history.range && extendRange(history.range, held),
  };
}

/** Starts an empty range where `latestPage` begins. Merging the page then fills it. */
export function startRange(history: ThreadHistory, latestPage: MessageResponse[]): ThreadHistory {
  const first = latestPage[0]?.sequenceNumber ?? 1;
  return { ...history, range: { first, last: first - 1 } };
}

/** Whether a message up to `sequenceNumber` is missing after the contiguous range. */
export function isBehind({ range }: ThreadHistory, sequenceNumber: number): boolean {
  return range === null || range.last < sequenceNumber;
}

export function hasGap(history: ThreadHistory): boolean {
  return isBehind(history, history.messages.at(-1)?.sequenceNumber ?? 0);
}

export function hasOlderMessages({ range }: ThreadHistory): boolean {
  return range !== null && range.first > 1;
}

/** Leaves out the old messages that a comment view loaded apart from the range. */
export function listRecentMessages({ messages, range }: ThreadHistory): MessageResponse[] {
  return messages.filter((message) => message.sequenceNumber >= (range?.first ?? 1));
}

/** Keeps the last `maxCount` messages of the contiguous range. */
export function trimHistory(history: ThreadHistory, maxCount: number): ThreadHistory {
  if (!history.range) return { ...history, messages: [] };
  const { last } = history.range;
  const first = Math.max(history.range.first, last - maxCount + 1);
  const messages = history.messages.filter(
    ({ sequenceNumber }) => sequenceNumber >= first && sequenceNumber <= last,
  );
  return { ...history, messages, range: { first, last } };
}

/** Read markers only move forward, whichever of an event and an ack arrives first. */
export function advanceReadMarker(
  history: ThreadHistory,
  { membershipId, upTo }: Omit<ReadEvent, "threadId">,
): ThreadHistory {
  const members = history.members.map((member) =>
    member.membershipId === membershipId && member.readSequenceNumber < upTo
      ? { ...member, readSequenceNumber: upTo }
      : member,
  );
  return { ...history, members };
}

export function replaceMembers(
  history: ThreadHistory,
  members: ThreadMemberResponse[],
): ThreadHistory {
  const knownMarkers = new Map(
    history.members.map((member) => [member.membershipId, member.readSequenceNumber]),
  );
  return {
    ...history,
    members: members.map((member) => ({
      ...member,
      readSequenceNumber: Math.max(
        member.readSequenceNumber,
        knownMarkers.get(member.membershipId) ?? 0,
      ),
    })),
  };
}

/** The members other than its sender, split by whether they have read `message`. */
export function splitByReadState(
  members: ThreadMemberResponse[],
  message: MessageResponse,
): { readers: ThreadMemberResponse[]; nonReaders: ThreadMemberResponse[] } {
  const others = members.filter((member) => member.membershipId !== message.senderId);
  return {
    readers: others.filter((member) => member.readSequenceNumber >= message.sequenceNumber),
    nonReaders: others.filter((member) => member.readSequenceNumber < message.sequenceNumber),
  };
}
