import { screen } from "@testing-library/react-native";

import { navigationRef } from "../../routes/navigation";
import { OUTBOX_STORE } from "../../services/chat/outbox";
import { createUserStore } from "../../services/storage/userStore";
import { TAP_QUEUE_STORE } from "../../services/taps/tapQueue";
import {
  createAdminMe,
  createErrorResponse,
  createMe,
  createMembership,
  createNetworkError,
  createUser,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import { createTap, createTime } from "../../testing/attendanceFactories";
import { createDeletion, createLockedMe, REQUESTED_AT } from "../../testing/privacyFactories";
import { renderApp } from "../../testing/renderApp";
import { DeletionScreen } from "./DeletionScreen";

async function renderDeletion(deletion = createDeletion(), options = {}) {
  mockApi("GET /me/deletion", deletion);
  const result = await renderScreen(<DeletionScreen />, options);
  await screen.findByText("Erased on February 3, 2027");
  return result;
}

async function confirmDeletion(user) {
  await user.press(getButton("Delete my account"));
  await user.press(await screen.findByRole("button", { name: "Request deletion" }));
}

it("says until when each workplace keeps the work records", async () => {
  await renderDeletion();

  expect(screen.getByText("Until February 2, 2032")).toBeOnTheScreen();
});

it("sends nothing before the confirmation", async () => {
  const requests = mockApi("POST /me/deletion", createDeletion({ requestedAt: REQUESTED_AT }));
  const { user } = await renderDeletion();

  await user.press(getButton("Delete my account"));

  expect(await screen.findByText("Delete your account?")).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it("shows the locked state after the confirmation", async () => {
  mockApi("POST /me/deletion", createDeletion({ requestedAt: REQUESTED_AT }));
  const { user } = await renderDeletion();

  await confirmDeletion(user);

  expect(await screen.findByText(/^It will be erased on February 3, 2027/)).toBeOnTheScreen();
});

it("explains a refusal in the sheet", async () => {
  mockApi("POST /me/deletion", createErrorResponse(409, "deletion_blocked"));
  const { user } = await renderDeletion();

  await confirmDeletion(user);

  expect(await screen.findByText(/^You have an open shift/)).toBeOnTheScreen();
});

it("stays locked when cancelling fails", async () => {
  mockApi("DELETE /me/deletion", createNetworkError());
  const deletion = createDeletion({ requestedAt: REQUESTED_AT });
  const { user } = await renderDeletion(deletion, { me: createLockedMe() });

  await user.press(getButton("Cancel deletion"));

  expect(await screen.findByText("Couldn’t cancel the deletion")).toBeOnTheScreen();
  expect(screen.getByText("Your account is locked")).toBeOnTheScreen();
});

it("is blocked by a queued tap", async () => {
  mockApi("POST /attendance/tap", createNetworkError());
  const pending = [createTap("in", createTime("09:00"))];
  await createUserStore(TAP_QUEUE_STORE, createUser().id).update((data) => ({ ...data, pending }));

  await renderDeletion();

  expect(screen.getByText("1 clock tap hasn’t synced yet")).toBeOnTheScreen();
  expect(getButton("Delete my account")).toBeDisabled();
});

it("is blocked by an unsent message", async () => {
  const entry = { senderId: createMembership().id, threadId: "thread-1", refusal: "Refused" };
  await createUserStore(OUTBOX_STORE, createUser().id).update(() => [entry]);

  await renderDeletion();

  expect(screen.getByText("1 message hasn’t been sent")).toBeOnTheScreen();
  expect(getButton("Delete my account")).toBeDisabled();
});

it.each([
  ["Home", /End your shift/, { openShiftDate: "2027-01-20" }, createMe()],
  [
    "DayDetail",
    /End your shift/,
    { openShiftDate: "2027-01-20" },
    createMe({ memberships: [createMembership({ active: false })] }),
  ],
  ["Workers", /Make someone else a manager/, { needsHandover: true }, createAdminMe()],
])("opens %s from the blocker %s", async (expectedRoute, name, workplace, me) => {
  mockApi("GET /me/deletion", createDeletion({}, workplace));
  const { user } = await renderApp({ me, destination: { name: "Deletion" } });

  await user.press(await screen.findByRole("button", { name }));

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});
