import { createMessage, createMessages, createTombstone } from "../../testing/chatFactories";
import {
  advanceReadMarker,
  EMPTY_HISTORY,
  hasGap,
  hasOlderMessages,
  listRecentMessages,
  mergeMessages,
  replaceMembers,
  splitByReadState,
  startRange,
  trimHistory,
} from "./history";

function createHistory(first: number, last: number) {
  const page = createMessages(first, last);
  return mergeMessages(startRange(EMPTY_HISTORY, page), page);
}

function createMember(membershipId: string, readSequenceNumber: number) {
  return { membershipId, displayName: membershipId, readSequenceNumber };
}

it("keeps repeated and unordered messages once each, in order", () => {
  const incoming = [3, 2, 3, 1].map((sequenceNumber) => createMessage(sequenceNumber));

  expect(mergeMessages(createHistory(1, 1), incoming).messages).toEqual(createMessages(1, 3));
});

it("stops the range at a gap", () => {
  const history = mergeMessages(createHistory(1, 2), [createMessage(5)]);

  expect(history.range).toEqual({ first: 1, last: 2 });
  expect(hasGap(history)).toBe(true);
});

it("extends the range over earlier arrivals once the gap is filled", () => {
  const history = mergeMessages(createHistory(1, 2), [createMessage(5)]);

  expect(mergeMessages(history, createMessages(3, 4)).range).toEqual({ first: 1, last: 5 });
});

it("has a gap until the first page arrives, even with a live message", () => {
  expect(hasGap(mergeMessages(EMPTY_HISTORY, [createMessage(1)]))).toBe(true);
});

it("has no gap after the empty page of an empty thread", () => {
  expect(hasGap(startRange(EMPTY_HISTORY, []))).toBe(false);
});

it("has older messages until the range reaches the first", () => {
  const history = createHistory(3, 4);

  expect(hasOlderMessages(history)).toBe(true);
  expect(hasOlderMessages(mergeMessages(history, createMessages(1, 2)))).toBe(false);
});

it("does not restore a tombstone from a stale page", () => {
  const tombstone = createTombstone(createMessage(1));
  const history = mergeMessages(createHistory(1, 1), [tombstone]);

  expect(mergeMessages(history, [createMessage(1)]).messages).toEqual([tombstone]);
});

it("leaves messages below the range out of the recent ones", () => {
  const history = mergeMessages(createHistory(10, 11), [createMessage(2)]);

  expect(listRecentMessages(history)).toEqual(createMessages(10, 11));
});

it("trims to the end of the contiguous range", () => {
  const history = mergeMessages(createHistory(1, 5), [createMessage(9)]);

  expect(trimHistory(history, 2)).toEqual(createHistory(4, 5));
});

it("ignores a stale read event", () => {
  const history = replaceMembers(EMPTY_HISTORY, [createMember("jun", 5)]);

  expect(advanceReadMarker(history, { membershipId: "jun", upTo: 2 })).toEqual(history);
});

it("keeps a marker that is ahead of a join ack", () => {
  const history = replaceMembers(EMPTY_HISTORY, [createMember("jun", 5), createMember("leo", 1)]);

  expect(replaceMembers(history, [createMember("jun", 3)]).members).toEqual([
    createMember("jun", 5),
  ]);
});

it("counts the sender as neither reader nor non-reader", () => {
  const members = [createMember("jun", 2), createMember("dana", 2), createMember("tom", 1)];

  expect(splitByReadState(members, createMessage(2, { senderId: "jun" }))).toEqual({
    readers: [createMember("dana", 2)],
    nonReaders: [createMember("tom", 1)],
  });
});
