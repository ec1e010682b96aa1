import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  createErrorResponse,
  createMe,
  createMembership,
  createWorkplace,
  getButton,
  mockApi,
  renderScreen,
  setOnline,
} from "../../testing";
import { createDeferred } from "../../testing/createDeferred";
import { createInbox, createNotification } from "../../testing/notificationFactories";
import { InboxScreen } from "./InboxScreen";

const TITLE = "February 2027 is closed";

async function renderInbox(items = [createNotification()], options = {}) {
  mockApi("GET /notifications", createInbox(items));
  const result = await renderScreen(<InboxScreen />, options);
  await screen.findByText(/unread|caught up/);
  return result;
}

it("groups notifications under one heading per workplace day", async () => {
  await renderInbox([
    createNotification({ id: "a", createdAt: "2025-03-03T23:50:00-05:00" }),
    createNotification({ id: "b", createdAt: "2025-03-03T00:10:00-05:00" }),
    createNotification({ id: "c", createdAt: "2025-03-02T09:15:00-05:00" }),
  ]);

  const headings = screen.getAllByRole("heading", { name: /2025/ });

  expect(headings.map(({ props }) => props.children)).toEqual(["Mar 3, 2025", "Mar 2, 2025"]);
});

it("tells a screen reader which notifications are unread", async () => {
  await renderInbox([createNotification(), createNotification({ id: "b", isRead: true })]);

  expect(screen.getAllByRole("button", { name: /^Unread, February/ })).toHaveLength(1);
  expect(screen.getByText("1 unread")).toBeOnTheScreen();
});

it("names the workplace for a user who has several", async () => {
  const workplace = createWorkplace({ id: "workplace-2" });
  const me = createMe({ memberships: [createMembership(), createMembership({ workplace })] });

  await renderInbox(undefined, { me });

  expect(screen.getByText(/Juniper Café/)).toBeOnTheScreen();
});

it("shows the empty state", async () => {
  await renderInbox([]);

  expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
});

it("offers Retry when the inbox fails to load", async () => {
  mockApi("GET /notifications", createErrorResponse(500, "internal_error"));
  const { user } = await renderScreen(<InboxScreen />);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockApi("GET /notifications", createInbox([createNotification()]));

  await user.press(retryButton);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  mockApi("GET /notifications", ({ query }) =>
    query.cursor === "a"
      ? createInbox([createNotification({ id: "b", title: "Older" })])
      : createInbox([createNotification({ id: "a" })], "a"),
  );
  await renderScreen(<InboxScreen />);
  await screen.findByText(TITLE);

  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");

  expect(await screen.findByText("Older")).toBeOnTheScreen();
});

it("shows the cached inbox after an offline restart", async () => {
  const { restart } = await renderInbox();
  await setOnline(false);

  await restart();

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it("marks all read before the server answers", async () => {
  const { user } = await renderInbox();
  const response = createDeferred<undefined>();
  const requests = mockApi("POST /notifications/read", () => response.promise);

  await user.press(screen.getByText("Mark all read"));

  expect(await screen.findByText("You’re all caught up")).toBeOnTheScreen();
  await waitFor(() => expect(requests).toHaveLength(1));
  await act(async () => response.resolve(undefined));
});

it("restores the unread count when Mark all read fails", async () => {
  const { user } = await renderInbox();
  await setOnline(false);

  await user.press(screen.getByText("Mark all read"));

  expect(await screen.findByText(/Can’t reach Daymark/)).toBeOnTheScreen();
  expect(await screen.findByText("1 unread")).toBeOnTheScreen();
});

it("asks for the system permission only after the user agrees", async () => {
  const { user, adapters } = await renderInbox();
  const allowButton = await screen.findByRole("button", { name: "Turn on" });
  expect(adapters.notifications.permission).toBe("undetermined");

  await user.press(allowButton);

  await waitFor(() => expect(allowButton).not.toBeOnTheScreen());
  expect(adapters.notifications.permission).toBe("granted");
});

it("keeps a dismissed permission prompt hidden after a restart", async () => {
  const { user, restart } = await renderInbox();
  await screen.findByText("Not now");
  await user.press(getButton("Not now"));

  await restart();

  await screen.findByText(TITLE);
  expect(screen.queryByText("Turn on")).not.toBeOnTheScreen();
});
