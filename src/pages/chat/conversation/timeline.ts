// Turns a history and the outbox into the rows of a conversation.
import type { MessageResponse } from "../../../api/generated/types.gen";
import type { UnsentMessage } from "../../../services/chat/hooks";
import { getMessageKey, isDelivered } from "../../../services/chat/outbox";
import { countMinutesBetween, getDate } from "../../../utils";

export type ChatMessage = MessageResponse | UnsentMessage;

export interface BubbleLayout {
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  commentCount: number;
}

export type TimelineRow = { key: string } & (
  | ({ type: "message"; message: ChatMessage } & BubbleLayout)
  /** A comment that must not be missed, since its parent may be far up the thread. */
  | { type: "comment"; message: ChatMessage; parentId: string }
  | { type: "day"; date: string }
  | { type: "unread" }
  | { type: "commentsStart"; commentCount: number }
);

interface TimelineInput {
  messages: MessageResponse[];
  unsentMessages: UnsentMessage[];
  ownId: string;
  /** The message whose comments are shown, or null for the thread itself. */
  parentId: string | null;
  /** The read marker when the screen opened. */
  unreadAfter: number;
  /** The "New" divider goes above the first message of another member after this number. */
  dividerAfter: number;
}

const MAX_GROUP_GAP_MINUTES = 5;

export function isUnsent(message: ChatMessage): message is UnsentMessage {
  return "hasFailed" in message;
}

export function isTombstone(message: ChatMessage): boolean {
  return !isUnsent(message) && message.deletedBy !== null;
}

export function isUnread(message: ChatMessage, ownId: string, marker: number): boolean {
  if (isUnsent(message) || isTombstone(message)) return false;
  return message.senderId !== ownId && message.sequenceNumber > marker;
}

function countComments(messages: ChatMessage[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { parentId } of messages.filter((message) => !isTombstone(message))) {
    if (parentId) counts.set(parentId, (counts.get(parentId) ?? 0) + 1);
  }
  return counts;
}

/** The last unread or failed comment on each message. */
function findNotableComments(messages: ChatMessage[], input: TimelineInput): Set<ChatMessage> {
  const notable = messages.filter((message) =>
    isUnsent(message) ? message.hasFailed : isUnread(message, input.ownId, input.unreadAfter),
  );
  const comments = notable.filter((message) => message.parentId);
  return new Set(new Map(comments.map((comment) => [comment.parentId, comment])).values());
}

function continuesGroup(previous: ChatMessage, message: ChatMessage): boolean {
  return (
    previous.senderId === message.senderId &&
    countMinutesBetween(previous.sentAt, message.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** The rows above the first comment of a comment view. */
function listParentRows(parent: MessageResponse, commentCount: number): TimelineRow[] {
  const date = getDate(parent.sentAt);
  const layout = { isFirstInGroup: true, isLastInGroup: true, commentCount: 0 };
  return [
    { type: "day", key: date, date },
    { type: "message", key: getMessageKey(parent), message: parent, ...layout },
    { type: "commentsStart", key: "commentsStart", commentCount },
  ];
}

/** Returns the rows, oldest first. */
export function buildTimeline(input: TimelineInput): TimelineRow[] {
  const { messages, unsentMessages, ownId, parentId, dividerAfter } = input;
  const all = [...messages, ...unsentMessages.filter((entry) => !isDelivered(entry, messages))];
  const commentCounts = countComments(all);
  const notableComments = parentId ? new Set() : findNotableComments(all, input);
  const shown = all.filter((item) => item.parentId === parentId || notableComments.has(item));
  const parent = messages.find(({ id }) => id === parentId);
  const firstUnread = shown.find((message) => isUnread(message, ownId, dividerAfter));

  const rows = parent ? listParentRows(parent, commentCounts.get(parent.id) ?? 0) : [];
  let latestDate = parent ? getDate(parent.sentAt) : "";
  for (const message of shown) {
    const key = getMessageKey(message);
    // An unsent message can be older than those above it, and must not repeat a day.
    if (getDate(message.sentAt) > latestDate) {
      latestDate = getDate(message.sentAt);
      rows.push({ type: "day", key: latestDate, date: latestDate });
    }
    if (message === firstUnread) rows.push({ type: "unread", key: "unread" });
    if (message.parentId && !parentId) {
      rows.push({ type: "comment", key, message, parentId: message.parentId });
      continue;
    }
    const previous = rows.at(-1);
    const isGrouped = previous?.type === "message" && continuesGroup(previous.message, message);
    if (isGrouped) previous.isLastInGroup = false;
    const commentCount = isUnsent(message) ? 0 : (commentCounts.get(message.id) ?? 0);
    const layout = { isFirstInGroup: !isGrouped, isLastInGroup: true, commentCount };
    rows.push({ type: "message", key, message, ...layout });
  }
  return rows;
}

/** How far a comment view can move the thread's marker without passing a message it lacks. */
export function getReadableSequenceNumber(
  messages: MessageResponse[],
  { marker, ownId, parentId }: { marker: number; ownId: string; parentId: string },
): number {
  let upTo = marker;
  for (const message of messages.filter(({ sequenceNumber }) => sequenceNumber > marker)) {
    const isShown = message.id === parentId || message.parentId === parentId;
    if (message.sequenceNumber !== upTo + 1) break;
    if (!isShown && isUnread(message, ownId, marker)) break;
    upTo = message.sequenceNumber;
  }
  return upTo;
}
