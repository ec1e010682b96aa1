import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import type { SendRequest } from "../../api/generated/types.gen";
import {
  createMe,
  createMembership,
  createUser,
  FakeSocket,
  enterText,
  getButton,
  getSocket,
  renderScreen,
  setOnline,
} from "../../testing";
import { createMessage, createMessages, createTombstone } from "../../testing/chatFactories";
import { renderThread, sendText } from "../../testing/chatScreens";
import { FakeChatServer } from "../../testing/FakeChatServer";

const NOT_SENT = "Not sent · Retry";

it("shows a message as sending until its ack", async () => {
  new FakeChatServer();
  FakeSocket.setAckHandler("message:send", () => new Promise(() => {}));
  const { user } = await renderThread();

  await sendText(user, "Hello");

  expect(await screen.findByText("Sending…")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

it("shows one message after a lost ack and Retry", async () => {
  const server = new FakeChatServer();
  FakeSocket.setAckHandler("message:send", (request: SendRequest) => {
    const data = server.storeMessage(request);
    if (server.sendRequests.length === 1) throw new Error("ack timed out");
    return { data };
  });
  const { user } = await renderThread();
  await sendText(user, "Hello");

  await user.press(await screen.findByRole("button", { name: NOT_SENT }));

  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText("Hello")).toHaveLength(1);
  expect(server.messages).toHaveLength(1);
});

it("shows one sent message when its event arrives before its ack", async () => {
  const server = new FakeChatServer();
  FakeSocket.setAckHandler("message:send", (request: SendRequest) => {
    getSocket().receiveEvent("message:new", server.storeMessage(request));
    return new Promise(() => {});
  });
  const { user } = await renderThread();

  await sendText(user, "Hello");

  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText("Hello")).toHaveLength(1);
});

it("sends an unsent message after a restart", async () => {
  const server = new FakeChatServer();
  const { user, restart } = await renderThread();
  await setOnline(false);
  await sendText(user, "Hello");
  await restart();
  await screen.findByRole("button", { name: NOT_SENT });

  await setOnline(true);

  await screen.findByText(/· Sent$/);
  expect(server.messages).toMatchObject([{ text: "Hello" }]);
});

it("keeps an unsent message for its own user across an account switch", async () => {
  const server = new FakeChatServer();
  const { user } = await renderThread();
  await setOnline(false);
  await sendText(user, "Hello");
  screen.unmount();
  await setOnline(true);
  const otherMe = createMe({
    user: createUser({ id: "user-2" }),
    memberships: [createMembership({ id: "membership-3", userId: "user-2" })],
  });

  await renderThread({ me: otherMe });
  await screen.findByText("No messages yet");
  expect(server.sendRequests).toEqual([]);
  screen.unmount();
  await renderThread();

  await waitFor(() => expect(server.messages).toMatchObject([{ text: "Hello" }]));
});

it("returns the text to the composer if the outbox cannot be written", async () => {
  const server = new FakeChatServer();
  const { user } = await renderThread();
  await enterText("Message", "Hello");
  const setItem = jest.mocked(AsyncStorage.setItem);
  const writeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error("disk full"));

  await user.press(getButton("Send"));
  await screen
    .findByText(/^Couldn’t save that/)
    .finally(() => setItem.mockImplementation(writeItem));

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello");
  expect(server.sendRequests).toEqual([]);
});

it("shows the reason of a refusal and lets the user discard the message", async () => {
  new FakeChatServer();
  const error = { code: "recipient_inactive", message: "refused" };
  FakeSocket.setAckHandler("message:send", () => ({ error }));
  const { user } = await renderThread();
  await sendText(user, "Hello");
  await screen.findByText("This person is no longer a member.");

  await user.press(getButton(/Hello/));
  await user.press(getButton("Don’t send"));

  expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
});

it("fetches the missed messages when a live one reveals a gap", async () => {
  const server = new FakeChatServer(createMessages(1, 1));
  await renderThread();
  await screen.findByText("m1");
  server.messages = createMessages(1, 4);

  act(() => getSocket().receiveEvent("message:new", createMessage(4)));

  await screen.findByText("m2");
  expect(screen.getAllByText(/^m\d$/).map((text) => text.props.children[0])).toEqual([
    "m4",
    "m3",
    "m2",
    "m1",
  ]);
});

it("fetches the missed messages after a reconnection", async () => {
  const server = new FakeChatServer(createMessages(1, 1));
  await renderThread();
  await screen.findByText("m1");
  act(() => getSocket().dropConnection());
  server.messages = createMessages(1, 2);

  act(() => void getSocket().connect());

  expect(await screen.findByText("m2")).toBeOnTheScreen();
});

it("drops the cached text and photo of a message deleted while the app was closed", async () => {
  const message = createMessage(1, { photoKey: "media-1" });
  const server = new FakeChatServer([message]);
  const { adapters, restart } = await renderThread();
  await screen.findByText("m1");
  server.messages = [createTombstone(message)];

  await restart();

  await screen.findByText("Message deleted");
  expect(screen.queryByText("m1")).not.toBeOnTheScreen();
  expect(adapters.imageCache.removedKeys).toContain("media-1:thumbnail");
});

it("sends a read marker from an offline visit once connected", async () => {
  const server = new FakeChatServer(createMessages(1, 2));
  FakeSocket.isReachable = false;
  await renderThread();
  await screen.findByText("m2");

  FakeSocket.isReachable = true;
  act(() => void getSocket().connect());

  await waitFor(() => expect(server.readSequenceNumber).toBe(2));
});

it("sends a read marker from an offline visit after a restart", async () => {
  const server = new FakeChatServer(createMessages(1, 2));
  FakeSocket.isReachable = false;
  await renderThread();
  await screen.findByText("m2");
  screen.unmount();

  FakeSocket.isReachable = true;
  await renderScreen(<></>);

  await waitFor(() => expect(server.readSequenceNumber).toBe(2));
});
