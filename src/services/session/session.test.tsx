import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { useStore } from "zustand";

import { getQueryCacheKey } from "../../api/queryPersistence";
import { Button, Text } from "../../components";
import {
  createErrorResponse,
  createMe,
  createUser,
  getButton,
  getSocket,
  mockApi,
  renderScreen,
  setOnline,
  TEST_TOKEN,
} from "../../testing";
import { getUserStoreKey } from "../storage/userStore";
import { useUserStore } from "../storage/UserStoreProvider";
import { useCurrentUser } from "./AccountProvider";
import { useSessionState } from "./SessionProvider";

const queueDefinition = { name: "testQueue", version: 1, initialData: 0 };
const secondUser = createUser({ id: "user-2", displayName: "Omar Diaz" });

function AccountProbe() {
  const { signOut } = useSessionState();
  const store = useUserStore(queueDefinition);
  const queuedCount = useStore(store, (state) => state.data);
  return (
    <>
      <Text>{useCurrentUser().displayName}</Text>
      <Text>{`${queuedCount} queued`}</Text>
      <Button label="Enqueue" onPress={() => store.update((count) => count + 1)} />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

function SessionProbe() {
  const { session, hasExpired, startSession } = useSessionState();
  if (session) return <AccountProbe />;
  return (
    <>
      <Text>{hasExpired ? "Expired" : "Signed out"}</Text>
      <Button
        label="Sign in as Omar"
        onPress={() => startSession({ token: "second-token", user: secondUser }, "password")}
      />
    </>
  );
}

const renderSession = () => renderScreen(<SessionProbe />);
const invalidateAccount = () =>
  act(() => getSocket().receiveEvent("data:changed", { tags: ["me"] }));

it("starts offline from the persisted cache", async () => {
  const { restart } = await renderSession();
  await setOnline(false);

  await restart();

  expect(screen.getByText("Mina Kim")).toBeOnTheScreen();
});

it("keeps a query persisted after its refetch fails", async () => {
  const { restart } = await renderSession();
  const requests = mockApi("GET /me", createErrorResponse(403, "forbidden"));
  invalidateAccount();
  await waitFor(() => expect(requests).toHaveLength(1));
  await setOnline(false);

  await restart();

  expect(screen.getByText("Mina Kim")).toBeOnTheScreen();
});

it("refetches restored data after a restart", async () => {
  const { restart } = await renderSession();
  mockApi("GET /me", createMe({ user: createUser({ displayName: "Mina Park" }) }));

  await restart();

  expect(await screen.findByText("Mina Park")).toBeOnTheScreen();
});

it("ends an expired session and keeps the user's stores", async () => {
  const { user, adapters } = await renderSession();
  await user.press(getButton("Enqueue"));
  mockApi("GET /me", createErrorResponse(401, "unauthenticated"));

  invalidateAccount();

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
  expect(adapters.secureStorage.items.size).toBe(0);
  expect(await AsyncStorage.getItem(getUserStoreKey("testQueue", "user-1"))).toContain('"data":1');
});

it("ends the session when the server closes the socket of a revoked token", async () => {
  await renderSession();
  mockApi("GET /me", createErrorResponse(401, "unauthenticated"));

  act(() => getSocket().dropConnection("io server disconnect"));

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
});

it("clears cached data and closes the socket at sign-out", async () => {
  mockApi("POST /auth/signout");
  const { user } = await renderSession();

  await user.press(getButton("Sign out"));

  await screen.findByText("Signed out");
  expect((await AsyncStorage.getItem(getQueryCacheKey("user-1"))) ?? "").not.toContain("Mina");
  expect(getSocket().connected).toBe(false);
});

it("removes the user's notifications from the system tray at sign-out", async () => {
  const { user, adapters } = await renderSession();

  await user.press(getButton("Sign out"));

  await waitFor(() => expect(adapters.notifications.dismissAllCount).toBe(1));
});

it("signs out offline and revokes the token when the network returns", async () => {
  const requests = mockApi("POST /auth/signout");
  const { user, adapters } = await renderSession();
  await setOnline(false);
  await user.press(getButton("Sign out"));
  await screen.findByText("Signed out");

  await setOnline(true);

  await waitFor(() => expect(adapters.secureStorage.items.size).toBe(0));
  expect(requests[0]?.headers.authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

it("gives the next user none of the previous user's data", async () => {
  mockApi("POST /auth/signout");
  const { user } = await renderSession();
  await user.press(getButton("Enqueue"));
  await user.press(getButton("Sign out"));
  mockApi("GET /me", createMe({ user: secondUser }));

  await user.press(await screen.findByRole("button", { name: "Sign in as Omar" }));

  expect(await screen.findByText("Omar Diaz")).toBeOnTheScreen();
  expect(screen.getByText("0 queued")).toBeOnTheScreen();
  expect(getSocket().token).toBe("second-token");
});
