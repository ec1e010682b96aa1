import {
  createMessage,
  createMessages,
  createOutboxEntry,
  createTombstone,
  OWN_ID,
} from "../../../testing/chatFactories";
import { buildTimeline, getReadableSequenceNumber } from "./timeline";

const PARENT_ID = "message-1";

function buildRows(input: Partial<Parameters<typeof buildTimeline>[0]>) {
  const markers = { unreadAfter: Infinity, dividerAfter: Infinity };
  const defaults = { messages: [], unsentMessages: [], ownId: OWN_ID, parentId: null, ...markers };
  return buildTimeline({ ...defaults, ...input });
}

function describeRows(input: Parameters<typeof buildRows>[0]) {
  return buildRows(input).map((row) => (row.type === "message" ? row.message.text : row.type));
}

function createComment(sequenceNumber: number) {
  return createMessage(sequenceNumber, { parentId: PARENT_ID });
}

it("separates days by the workplace's date", () => {
  const messages = [
    createMessage(1, { sentAt: "2027-01-13T23:59:00-05:00" }),
    createMessage(2, { sentAt: "2027-01-14T00:01:00-05:00" }),
  ];

  expect(describeRows({ messages })).toEqual(["day", "m1", "day", "m2"]);
});

it("groups one sender's messages that are under five minutes apart", () => {
  const messages = [
    ...createMessages(1, 2),
    createMessage(3, { sentAt: "2027-01-13T09:05:00-05:00" }),
    createMessage(4, { sentAt: "2027-01-13T09:05:00-05:00", senderId: OWN_ID }),
  ];

  expect(buildRows({ messages }).slice(1)).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
  ]);
});

it("puts the divider above the first unread message of another member", () => {
  const messages = [createMessage(1), createMessage(2, { senderId: OWN_ID }), createMessage(3)];

  expect(describeRows({ messages, dividerAfter: 1 })).toEqual(["day", "m1", "m2", "unread", "m3"]);
});

it("counts comments, without deleted ones, instead of listing them", () => {
  const messages = [createMessage(1), createComment(2), createTombstone(createComment(3))];

  expect(buildRows({ messages }).slice(1)).toMatchObject([{ commentCount: 1 }]);
});

it("shows only the last unread comment on a message", () => {
  const messages = [createMessage(1), createComment(2), createComment(3)];

  expect(buildRows({ messages, unreadAfter: 1 }).slice(2)).toMatchObject([
    { type: "comment", message: { text: "m3" } },
  ]);
});

it("shows a comment that failed to send", () => {
  const unsentMessages = [{ ...createOutboxEntry("a", { parentId: PARENT_ID }), hasFailed: true }];

  expect(describeRows({ unsentMessages })).toEqual(["day", "comment"]);
});

it("lists the parent and its comments in a comment view", () => {
  const messages = [...createMessages(1, 2), createComment(3)];

  expect(describeRows({ messages, parentId: PARENT_ID })).toEqual([
    "day",
    "m1",
    "commentsStart",
    "m3",
  ]);
});

it("hides an outbox entry that the history already holds", () => {
  const messages = [createMessage(1, { idempotencyKey: "key-a", senderId: OWN_ID })];
  const unsentMessages = [{ ...createOutboxEntry("a"), hasFailed: false }];

  expect(describeRows({ messages, unsentMessages })).toEqual(["day", "m1"]);
});

it.each([
  ["an unread message of the thread", [createComment(2), createMessage(3), createComment(4)]],
  ["a gap", [createComment(2), createComment(4)]],
])("does not let a comment view read past %s", (_name, messages) => {
  const position = { marker: 1, ownId: OWN_ID, parentId: PARENT_ID };

  expect(getReadableSequenceNumber(messages, position)).toBe(2);
});
