import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import {
  createAdminMe,
  createErrorResponse,
  createMe,
  createMembership,
  createUser,
  enterText,
  getButton,
  getSocket,
  mockApi,
  renderScreen,
} from "../../testing";
import {
  COLLEAGUE_ID,
  createMessage,
  createMessages,
  createThread,
  createTombstone,
  OWN_ID,
  THREAD_ID,
} from "../../testing/chatFactories";
import { renderThread, sendText } from "../../testing/chatScreens";
import { FakeChatServer } from "../../testing/FakeChatServer";
import { CommentsScreen } from "./CommentsScreen";
import { ThreadScreen } from "./ThreadScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const OWN_MESSAGE = createMessage(1, { senderId: OWN_ID });

async function openActions(message = createMessage(1), options = {}) {
  new FakeChatServer([message]);
  const result = await renderThread(options);
  await result.user.press(await screen.findByRole("button", { name: /m1$/ }));
  return result;
}

function receiveMessage(server: FakeChatServer) {
  const message = createMessage(server.messages.length + 1);
  server.messages.push(message);
  act(() => getSocket().receiveEvent("message:new", message));
}

it("marks the thread read and keeps the New divider", async () => {
  const server = new FakeChatServer(createMessages(1, 2));

  await renderThread();

  await waitFor(() => expect(server.readSequenceNumber).toBe(2));
  expect(screen.getByText("New")).toBeOnTheScreen();
});

it("adds no divider for a message that arrives on screen", async () => {
  const server = new FakeChatServer();
  await renderThread();
  await screen.findByText("No messages yet");

  receiveMessage(server);

  await waitFor(() => expect(server.readSequenceNumber).toBe(1));
  expect(screen.queryByText("New")).not.toBeOnTheScreen();
});

it("leaves a message unread while the user is scrolled up", async () => {
  const server = new FakeChatServer(createMessages(1, 1));
  await renderThread();
  const size = { width: 390, height: 600 };
  fireEvent.scroll(await screen.findByText("m1"), {
    nativeEvent: { contentOffset: { y: 500 }, contentSize: size, layoutMeasurement: size },
  });

  receiveMessage(server);

  expect(await screen.findByLabelText("Go to the latest message, 1 new")).toBeOnTheScreen();
  expect(server.readSequenceNumber).toBe(1);
});

it("shows who has read a message as they read it", async () => {
  new FakeChatServer([OWN_MESSAGE]);
  const { user } = await renderThread();
  await screen.findByText(/2 members/);

  const event = { threadId: THREAD_ID, membershipId: COLLEAGUE_ID, upTo: 1 };
  act(() => getSocket().receiveEvent("message:read", event));
  await user.press(await screen.findByRole("button", { name: /Read by 1/ }));

  expect(screen.getByRole("heading", { name: "Read by 1" })).toBeOnTheScreen();
  expect(screen.getByText("Jun Lee")).toBeOnTheScreen();
});

it("keeps a draft across a restart", async () => {
  new FakeChatServer();
  const { restart } = await renderThread();
  await enterText("Message", "Half a thou");

  await restart();

  expect(await screen.findByDisplayValue("Half a thou")).toBeOnTheScreen();
});

it("keeps text over the limit and says by how much", async () => {
  new FakeChatServer();
  await renderThread();

  await enterText("Message", "😀".repeat(4002));

  expect(screen.getByText("2 characters too long")).toBeOnTheScreen();
  expect(getButton("Send")).toBeDisabled();
});

it("sends each photo as a message, with the text on the last", async () => {
  const server = new FakeChatServer();
  const { user, adapters } = await renderThread();
  adapters.photoPicker.selectionCount = 2;
  await user.press(getButton("Add a photo"));
  await user.press(getButton("Choose from your photos"));
  await screen.findByLabelText("Remove Photo 2");

  await sendText(user, "Before and after");

  await waitFor(() => expect(adapters.photoPicker.storedPhotos).toEqual([]));
  expect(server.messages).toMatchObject([
    { photoKey: "media-1", text: "" },
    { photoKey: "media-2", text: "Before and after" },
  ]);
});

it("opens a link", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  new FakeChatServer([createMessage(1, { text: "See www.example.com." })]);
  const { user } = await renderThread();

  await user.press(await screen.findByText("www.example.com"));

  expect(openUrl).toHaveBeenCalledWith("https://www.example.com");
});

it("copies a message", async () => {
  const { user } = await openActions();

  await user.press(getButton("Copy text"));

  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("m1");
});

it("deletes the user's own message after a confirmation", async () => {
  mockApi("DELETE /messages/:id", createTombstone(OWN_MESSAGE));
  const { user } = await openActions(OWN_MESSAGE);

  await user.press(getButton("Delete for everyone"));
  await user.press(await screen.findByRole("button", { name: "Delete" }));

  expect(await screen.findByText("Message deleted")).toBeOnTheScreen();
});

it.each([
  ["a worker", createMe(), 0],
  ["an admin", createAdminMe(), 1],
])("offers %s the removal of a colleague's message by role", async (_name, me, expectedCount) => {
  await openActions(createMessage(1), { me });

  expect(screen.queryAllByText("Remove from the channel")).toHaveLength(expectedCount);
});

it("reports a message with a note", async () => {
  const requests = mockApi("POST /messages/:id/report");
  const { user } = await openActions();
  await user.press(getButton("Report"));

  await user.paste(await screen.findByLabelText(/What’s wrong/), "Rude");
  await user.press(getButton("Send report"));

  await screen.findByText("Report sent");
  expect(requests).toMatchObject([{ params: { id: "message-1" }, body: { note: "Rude" } }]);
});

it("mutes the thread", async () => {
  new FakeChatServer();
  mockApi("PATCH /threads/:id", ({ body }) => createThread(body as object));
  const { user } = await renderThread();

  await user.press(getButton("Mute"));

  expect(await screen.findByRole("button", { name: "Unmute" })).toBeOnTheScreen();
});

it("shows a failed load as an error, not as an empty thread", async () => {
  new FakeChatServer();
  mockApi("GET /threads/:id/messages", createErrorResponse(422, "invalid"));

  await renderThread();

  expect(await screen.findByText("Couldn’t load this")).toBeOnTheScreen();
});

it("keeps cached messages and offers Retry when the catch-up fails", async () => {
  new FakeChatServer(createMessages(1, 1));
  const { restart } = await renderThread();
  await screen.findByText("m1");
  mockApi("GET /threads/:id/messages", createErrorResponse(422, "invalid"));

  await restart();

  await screen.findByText("Couldn’t check for new messages.");
  expect(screen.getByText("m1")).toBeOnTheScreen();
});

it("has no composer for a colleague who has left", async () => {
  new FakeChatServer([], { type: "direct", title: "Leo Marsh", isReadOnly: true });

  await renderThread();

  expect(screen.getByText(/^Leo Marsh is no longer a member/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

it("has no composer during a deletion request", async () => {
  new FakeChatServer();
  const user = createUser({ deletionRequestedAt: "2027-01-13T09:00:00Z" });

  await renderThread({ me: createMe({ user }) });

  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

it("says so when the thread is not one of the user's", async () => {
  new FakeChatServer();

  await renderScreen(<ThreadScreen route={{ params: { threadId: "other" } }} />);

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
});

it("tells a former member that they cannot read messages", async () => {
  const me = createMe({ memberships: [createMembership({ active: false })] });

  await renderScreen(<ThreadScreen route={{ params: { threadId: THREAD_ID } }} />, { me });

  expect(screen.getByText("Messages are for current members")).toBeOnTheScreen();
});

it("sends a comment on a message that is older than the loaded history", async () => {
  const server = new FakeChatServer(createMessages(1, 60));
  mockApi("GET /messages/:id/comments", { parent: createMessage(1), items: [], nextCursor: null });
  const params = { threadId: THREAD_ID, messageId: "message-1" };
  const { user } = await renderScreen(<CommentsScreen route={{ params }} />);
  await screen.findByText("No comments yet");

  await sendText(user, "Agreed", "Comment");

  await screen.findByText("1 comment");
  expect(server.sendRequests).toMatchObject([{ parentId: "message-1", text: "Agreed" }]);
});
