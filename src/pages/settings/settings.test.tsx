import { screen, waitFor } from "@testing-library/react-native";

import { createUserStore } from "../../services/storage/userStore";
import { parseClockTime, TAP_QUEUE_STORE } from "../../services/taps/tapQueue";
import {
  createErrorResponse,
  createMe,
  createNetworkError,
  createUser,
  enterText,
  getButton,
  mockApi,
  setOnline,
  TEST_TOKEN,
} from "../../testing";
import { renderApp } from "../../testing/renderApp";

async function openSettingsRow(name: RegExp, me = createMe()) {
  const result = await renderApp({
    me,
    destination: { name: "Tabs", params: { screen: "Settings" } },
  });
  await result.user.press(getButton(name));
  return result;
}

it("shows a changed name after saving the profile", async () => {
  const { user } = await openSettingsRow(/^Profile/);
  const renamed = createMe({ user: createUser({ displayName: "Mina Park" }) });
  mockApi("PATCH /me", renamed);
  mockApi("GET /me", renamed);

  await enterText("Full name", "Mina Park");
  await user.press(getButton("Save"));

  expect(await screen.findByRole("heading", { name: "Mina Park" })).toBeOnTheScreen();
});

it("keeps the chosen appearance", async () => {
  const { user } = await openSettingsRow(/^Appearance/);

  await user.press(screen.getByRole("radio", { name: "Dark" }));
  await user.press(getButton("Back"));

  expect(getButton(/^Appearance/)).toHaveTextContent(/Dark/);
});

it("is reachable without a workplace", async () => {
  const { user } = await renderApp({ me: createMe({ memberships: [] }) });

  await user.press(getButton("Settings"));

  expect(getButton("Sign out")).toBeOnTheScreen();
});

it("warns about an unsynced tap before signing out", async () => {
  const deviceTime = new Date().toISOString();
  const time = parseClockTime(deviceTime);
  const tap = { idempotencyKey: "key-1", workplaceId: "workplace-1", type: "in", deviceTime, time };
  await createUserStore(TAP_QUEUE_STORE, "user-1").update((queue) => ({
    ...queue,
    pending: [tap],
  }));
  mockApi("POST /attendance/tap", createNetworkError());

  await openSettingsRow(/^Sign out$/);

  expect(await screen.findByText("1 clock tap hasn’t synced yet")).toBeOnTheScreen();
});

describe("Password", () => {
  async function submitPasswordChange(password: string) {
    const { user } = await openSettingsRow(/^Password/);
    await enterText("Current password", "old password");
    await enterText("New password", password);
    await user.press(getButton("Save password"));
  }

  async function confirmIdentity(buttonName: string, me = createMe()) {
    mockApi("POST /auth/code/request");
    mockApi("POST /auth/code/verify", { token: "verified-token", user: me.user });
    const { user } = await openSettingsRow(/^Password/, me);
    await user.press(getButton(buttonName));
    await screen.findByLabelText("6-digit code");
    await enterText("6-digit code", "123456");
    await screen.findByLabelText("New password");
    return user;
  }

  it("changes with the current password", async () => {
    const requests = mockApi("PUT /me/password");

    await submitPasswordChange("new password");

    expect(await screen.findByText("Password saved")).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({
      currentPassword: "old password",
      password: "new password",
    });
  });

  it("counts the minimum length in code points", async () => {
    await submitPasswordChange("🔑🔑🔑🔑");

    expect(await screen.findByText("Use at least 8 characters.")).toBeOnTheScreen();
  });

  it("reports a wrong current password under its field", async () => {
    const fieldErrors = { currentPassword: "wrong_password" };
    mockApi("PUT /me/password", createErrorResponse(422, "wrong_password", { fieldErrors }));

    await submitPasswordChange("new password");

    expect(await screen.findByText("That isn’t your current password.")).toBeOnTheScreen();
  });

  it("resets with the session that a one-time code started", async () => {
    const requests = mockApi("PUT /me/password");
    const user = await confirmIdentity("Forgot it? Email me a code");

    await enterText("New password", "new password");
    await user.press(getButton("Save password"));

    await screen.findByText("Password saved");
    expect(requests[0]?.headers.authorization).toBe("Bearer verified-token");
  });

  it("revokes the session that the code sign-in replaced", async () => {
    const requests = mockApi("POST /auth/signout");

    await confirmIdentity("Forgot it? Email me a code");

    await waitFor(() => expect(requests[0]?.headers.authorization).toBe(`Bearer ${TEST_TOKEN}`));
  });

  it("asks for a new code when the first password is set too late", async () => {
    mockApi("PUT /me/password", createErrorResponse(403, "reauthentication_required"));
    const me = createMe({ user: createUser({ hasPassword: false }) });
    const user = await confirmIdentity("Email me a code", me);

    await enterText("New password", "new password");
    await user.press(getButton("Save password"));

    expect(await screen.findByText("First, confirm it’s you")).toBeOnTheScreen();
  });
});

describe("Sign out everywhere", () => {
  const getConfirmButton = () =>
    screen.getAllByRole("button", { name: "Sign out everywhere" }).at(-1)!;

  it("revokes every session and returns to Sign-in", async () => {
    const requests = mockApi("POST /auth/signout-everywhere");
    const { user } = await openSettingsRow(/^Sign out everywhere/);

    await user.press(getConfirmButton());

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it("fails offline and leaves the user signed in", async () => {
    const { user, adapters } = await openSettingsRow(/^Sign out everywhere/);
    await setOnline(false);

    await user.press(getConfirmButton());

    expect(await screen.findByText(/Can’t reach Daymark/)).toBeOnTheScreen();
    expect(adapters.secureStorage.items.has("session")).toBe(true);
  });
});
