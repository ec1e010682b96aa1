import { QueryClient } from "@tanstack/react-query";

import { setApiUrl } from "../../api/client";
import { createSocket } from "../../api/socket";
import { API_URL } from "../../testing";
import { createMessage, createMessages, THREAD_ID } from "../../testing/chatFactories";
import { FakeChatServer } from "../../testing/FakeChatServer";
import { HistoryLoader } from "./HistoryLoader";
import { HistoryStore } from "./HistoryStore";

const LISTENERS = { onMerged: () => {}, onPhotoDeleted: () => {} };

async function loadHistory(server: FakeChatServer) {
  setApiUrl(API_URL);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const histories = new HistoryStore(queryClient, LISTENERS);
  const loader = new HistoryLoader(histories, createSocket(API_URL, "token").connect(), "token");
  await loader.catchUp(THREAD_ID);
  return { server, queryClient, histories, loader };
}

it("starts from the latest page", async () => {
  const { histories } = await loadHistory(new FakeChatServer(createMessages(1, 60)));

  expect(histories.get(THREAD_ID).messages).toEqual(createMessages(11, 60));
});

it.each([122, 450])("fills the gap between m1 and a live m%i, once each", async (last) => {
  const { server, histories, loader } = await loadHistory(new FakeChatServer(createMessages(1, 1)));
  server.messages = createMessages(1, last);
  histories.merge(THREAD_ID, [createMessage(last)]);

  await loader.catchUp(THREAD_ID);

  expect(histories.get(THREAD_ID).messages).toEqual(server.messages);
});

it("catches up when the ack of join is ahead of the history", async () => {
  const { server, histories, loader } = await loadHistory(new FakeChatServer(createMessages(1, 1)));
  server.messages = createMessages(1, 2);

  await loader.join(THREAD_ID);

  expect(histories.get(THREAD_ID).messages).toEqual(server.messages);
});

it("stops at a gap that the server cannot fill", async () => {
  const { histories, loader } = await loadHistory(new FakeChatServer(createMessages(1, 1)));
  histories.merge(THREAD_ID, [createMessage(5)]);

  await loader.catchUp(THREAD_ID);

  expect(histories.get(THREAD_ID).range).toEqual({ first: 1, last: 1 });
});

it("loads older pages past one that holds only comments", async () => {
  const comments = createMessages(2, 120).map((item) => ({ ...item, parentId: "message-1" }));
  const { histories, loader } = await loadHistory(
    new FakeChatServer([createMessage(1), ...comments]),
  );

  await loader.loadOlder(THREAD_ID);

  expect(histories.get(THREAD_ID).range).toEqual({ first: 1, last: 120 });
});

it("restores the last 100 messages from the query cache", async () => {
  const { queryClient, loader } = await loadHistory(new FakeChatServer(createMessages(1, 150)));
  await loader.loadOlder(THREAD_ID);
  await loader.loadOlder(THREAD_ID);

  const restored = new HistoryStore(queryClient, LISTENERS);

  expect(restored.get(THREAD_ID).messages).toEqual(createMessages(51, 150));
});
