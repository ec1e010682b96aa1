import { act, screen } from "@testing-library/react-native";

import {
  createMembership,
  enterText,
  getButton,
  getSocket,
  mockApi,
  renderScreen,
} from "../../testing";
import {
  createMessage,
  createMessages,
  createThread,
  OWN_ID,
  THREAD_ID,
} from "../../testing/chatFactories";
import { FakeChatServer } from "../../testing/FakeChatServer";
import { MessagesScreen } from "./MessagesScreen";
import { MessagesTile } from "./MessagesTile";
import { NewMessageScreen } from "./NewMessageScreen";

function findThreadRow(name: RegExp) {
  return screen.findByRole("button", { name });
}

it("lists a thread with its unread count and last message", async () => {
  new FakeChatServer(createMessages(1, 2));

  await renderScreen(<MessagesScreen />);

  expect(await findThreadRow(/^Juniper Café, 2 unread, Jun Lee: m2/)).toBeOnTheScreen();
});

it("opens a thread from its row", async () => {
  new FakeChatServer(createMessages(1, 2));
  const { user, navigationActions } = await renderScreen(<MessagesScreen />);

  await user.press(await findThreadRow(/^Juniper Café/));

  expect(navigationActions).toMatchObject([
    { payload: { name: "Thread", params: { threadId: THREAD_ID } } },
  ]);
});

it("applies a live message to the list without a request", async () => {
  const server = new FakeChatServer(createMessages(1, 1));
  await renderScreen(<MessagesScreen />);
  await findThreadRow(/1 unread/);
  const requests = mockApi("GET /threads", { items: [server.getThread()], nextCursor: null });

  act(() => getSocket().receiveEvent("message:new", createMessage(2)));

  await findThreadRow(/2 unread, Jun Lee: m2/);
  expect(requests).toEqual([]);
});

it("clears the count that the user's other phone has read", async () => {
  const server = new FakeChatServer(createMessages(1, 2));
  await renderScreen(<MessagesTile />);
  await screen.findByText("2 unread");
  server.readSequenceNumber = 2;

  const event = { threadId: THREAD_ID, membershipId: OWN_ID, upTo: 2 };
  act(() => getSocket().receiveEvent("message:read", event));

  expect(await screen.findByText("All read")).toBeOnTheScreen();
});

it.each([
  ["an unmuted", false, 1],
  ["a muted", true, 0],
])("counts a message in %s thread, with a banner to match", async (_name, isMuted, bannerCount) => {
  const server = new FakeChatServer(createMessages(1, 1), { isMuted });
  await renderScreen(<MessagesTile />);
  await screen.findByText("1 unread");
  server.messages = createMessages(1, 2);

  act(() => getSocket().receiveEvent("message:new", createMessage(2)));

  await screen.findByText("2 unread");
  expect(screen.queryAllByText("Jun Lee: m2")).toHaveLength(bannerCount);
});

it("hides a direct thread that has no content", async () => {
  const items = [createThread(), createThread({ id: "direct", type: "direct", title: "Jun Lee" })];
  mockApi("GET /threads", { items, nextCursor: null });

  await renderScreen(<MessagesScreen />);

  await screen.findByText("Talk one to one");
  expect(screen.queryByText("Jun Lee")).not.toBeOnTheScreen();
});

it("starts a direct thread with a colleague found by search", async () => {
  const items = [
    createMembership(),
    createMembership({ id: "jose", displayName: "José Kim" }),
    createMembership({ id: "former", displayName: "Leo Kim", active: false }),
    createMembership({ id: "tom", displayName: "Tom Novak" }),
  ];
  mockApi("GET /memberships", { items, nextCursor: null });
  const requests = mockApi("POST /threads", createThread({ id: "direct", type: "direct" }));
  const { user, navigationActions } = await renderScreen(<NewMessageScreen />);
  await screen.findByText("Tom Novak");

  await enterText("Search colleagues", "kim");
  await user.press(getButton(/Kim|Novak/));

  expect(requests).toMatchObject([{ body: { membershipId: "jose" } }]);
  expect(navigationActions).toMatchObject([{ payload: { params: { threadId: "direct" } } }]);
});
