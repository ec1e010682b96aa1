import { screen, waitFor } from "@testing-library/react-native";

import { DRAFT_STORE } from "../../services/chat/drafts";
import { createUserStore } from "../../services/storage/userStore";
import { TAP_QUEUE_STORE } from "../../services/taps/tapQueue";
import {
  createMe,
  createNetworkError,
  createUser,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import {
  createStatus,
  createTap,
  createTime,
  mockAttendance,
} from "../../testing/attendanceFactories";
import { createDeletion, createLockedMe, REQUESTED_AT } from "../../testing/privacyFactories";
import { renderApp } from "../../testing/renderApp";
import { DRAFT_STORE as DOCUMENT_DRAFT_STORE } from "../documents/upload/drafts";
import { OwnClockCard } from "../home/clock/OwnClockCard";
import { HomeScreen } from "../home/HomeScreen";

const MESSAGE_DRAFTS = { "thread-1": { text: "See you", photos: [] } };

function openStore(definition) {
  return createUserStore(definition, createUser().id);
}

async function signOutAs(me) {
  const { user } = await renderApp({ me, destination: { name: "AccountSettings" } });
  await user.press(getButton("Sign out"));
  await screen.findByText("Sign out?");
  await user.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  await screen.findByRole("button", { name: "Sign in" });
}

beforeEach(() => {
  mockAttendance(createStatus());
  mockApi("GET /me/deletion", createDeletion({ requestedAt: REQUESTED_AT }));
});

it("shows the erasure date on Home, and no clock button", async () => {
  await renderScreen(<HomeScreen />, { me: createLockedMe() });

  expect(await screen.findByText(/^It will be erased on February 3, 2027/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start work" })).not.toBeOnTheScreen();
});

it("restores the clock button on Cancel", async () => {
  mockApi("DELETE /me/deletion", createDeletion());
  const { user } = await renderScreen(<HomeScreen />, { me: createLockedMe() });

  await user.press(getButton("Cancel deletion"));

  expect(await screen.findByRole("button", { name: "Start work" })).toBeOnTheScreen();
});

it("has no clock button in an admin's own row", async () => {
  await renderScreen(<OwnClockCard />, { me: createLockedMe() });

  expect(await screen.findByText("Locked")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start work" })).not.toBeOnTheScreen();
});

it("deletes the drafts at sign-out", async () => {
  await openStore(DRAFT_STORE).update(() => MESSAGE_DRAFTS);
  const draftsByTypeId = { "type-1": { pages: [] } };
  await openStore(DOCUMENT_DRAFT_STORE).update((data) => ({ ...data, draftsByTypeId }));

  await signOutAs(createLockedMe());

  await waitFor(async () => expect(await openStore(DRAFT_STORE).load()).toEqual({}));
  expect((await openStore(DOCUMENT_DRAFT_STORE).load()).draftsByTypeId).toEqual({});
});

it("keeps only the unsent taps at sign-out", async () => {
  mockApi("POST /attendance/tap", createNetworkError());
  const pending = [createTap("out", createTime("12:00"))];
  const recorded = [createTap("in", createTime("09:00"))];
  await openStore(TAP_QUEUE_STORE).update(() => ({ pending, recorded, rejected: [] }));

  await signOutAs(createLockedMe());

  const expected = { pending, recorded: [], rejected: [] };
  await waitFor(async () => expect(await openStore(TAP_QUEUE_STORE).load()).toEqual(expected));
});

it("keeps an unlocked account's drafts at sign-out", async () => {
  await openStore(DRAFT_STORE).update(() => MESSAGE_DRAFTS);

  await signOutAs(createMe());

  expect(await openStore(DRAFT_STORE).load()).toEqual(MESSAGE_DRAFTS);
});
