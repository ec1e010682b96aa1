import { act, screen } from "@testing-library/react-native";

import {
  createErrorResponse,
  createMe,
  createNetworkError,
  createUser,
  enterText,
  getButton,
  getSocket,
  mockApi,
} from "../../testing";
import { renderApp } from "../../testing/renderApp";

const signInResponse = { token: "new-token", user: createUser() };

async function submitPassword(email = "mina@example.com", password = "correct horse") {
  const result = await renderApp({ me: null });
  await enterText("Email", email);
  await enterText("Password", password);
  await result.user.press(getButton("Sign in"));
  return result;
}

async function requestCode(entryButtonName: string) {
  const requests = mockApi("POST /auth/code/request");
  const { user } = await renderApp({ me: null });
  await enterText("Email", "mina@example.com");
  await user.press(getButton(entryButtonName));
  await user.press(getButton("Email me a code"));
  await screen.findByLabelText("6-digit code");
  return { user, requests };
}

beforeEach(() => void mockApi("GET /me", createMe()));
afterEach(() => jest.restoreAllMocks());

describe("with a password", () => {
  it("trims the email but not the password, and opens the tabs", async () => {
    const requests = mockApi("POST /auth/signin", signInResponse);

    await submitPassword(" mina@example.com ", " correct horse ");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ email: "mina@example.com", password: " correct horse " });
  });

  it("reports invalid fields without a request", async () => {
    const requests = mockApi("POST /auth/signin", signInResponse);

    await submitPassword("mina", "");

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it("reports a wrong password and keeps the input", async () => {
    mockApi("POST /auth/signin", createErrorResponse(401, "invalid_credentials"));

    await submitPassword();

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
  });

  it("says how long a throttled user must wait", async () => {
    const details = { retryAfterSeconds: "840" };
    mockApi("POST /auth/signin", createErrorResponse(429, "rate_limited", { details }));

    await submitPassword();

    expect(await screen.findByText(/Try again in 14 minutes/)).toBeOnTheScreen();
  });

  it("signs in on Retry after a network error", async () => {
    mockApi("POST /auth/signin", createNetworkError());
    const { user } = await submitPassword();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockApi("POST /auth/signin", signInResponse);

    await user.press(retryButton);

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  it("offers Retry when the account fails to load after sign-in", async () => {
    mockApi("POST /auth/signin", signInResponse);
    mockApi("GET /me", createNetworkError());
    const { user } = await submitPassword();
    await screen.findByText("Couldn’t load your account");
    mockApi("GET /me", createMe());

    await user.press(getButton("Retry"));

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});

describe("with a one-time code", () => {
  it("submits a pasted code without its separators", async () => {
    const requests = mockApi("POST /auth/code/verify", signInResponse);
    await requestCode("Email me a code instead");

    await enterText("6-digit code", "123 - 456");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ email: "mina@example.com", code: "123456" });
  });

  it("submits a wrong code once, although more digits are typed", async () => {
    const fieldErrors = { code: "invalid_code" };
    const requests = mockApi(
      "POST /auth/code/verify",
      createErrorResponse(401, "invalid_code", { fieldErrors }),
    );
    await requestCode("Email me a code instead");
    await enterText("6-digit code", "111111");
    await screen.findByText(/code is wrong or has expired/);

    await enterText("6-digit code", "1111112");

    expect(screen.getByText(/code is wrong or has expired/)).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it("allows a resend only after 30 seconds", async () => {
    const { user, requests } = await requestCode("Email me a code instead");
    expect(screen.getByRole("button", { name: /Send a new code in/ })).toBeDisabled();
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30_000);

    await user.press(await screen.findByRole("button", { name: "Send a new code" }));

    expect(await screen.findByRole("button", { name: "Send a new code in 30s" })).toBeDisabled();
    expect(requests).toHaveLength(2);
  });

  it("accepts an earlier code without requesting another", async () => {
    const requests = mockApi("POST /auth/code/request");
    const { user } = await renderApp({ me: null });
    await enterText("Email", "mina@example.com");
    await user.press(getButton("Email me a code instead"));

    await user.press(getButton("I already have a code"));

    expect(screen.getByLabelText("6-digit code")).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it("asks a new user for a name before the workplace picker", async () => {
    mockApi("POST /auth/code/verify", signInResponse);
    mockApi("GET /me", createMe({ user: createUser({ displayName: "" }), memberships: [] }));
    mockApi("PATCH /me", createMe({ memberships: [] }));
    const { user } = await requestCode("Create an account");
    await enterText("6-digit code", "123456");
    await screen.findByText("What’s your name?");
    mockApi("GET /me", createMe({ memberships: [] }));

    await enterText("Full name", "Mina Kim");
    await user.press(getButton("Continue"));

    expect(await screen.findByText("You’re not in a workplace yet")).toBeOnTheScreen();
  });

  it("asks only for a new password after Forgot password", async () => {
    mockApi("POST /auth/code/verify", signInResponse);
    await requestCode("Forgot password?");

    await enterText("6-digit code", "123456");

    expect(await screen.findByLabelText("New password")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Current password")).toBeNull();
  });
});

it("explains an expired session on Sign-in", async () => {
  await renderApp();
  mockApi("GET /me", createErrorResponse(401, "unauthenticated"));

  act(() => getSocket().receiveEvent("data:changed", { tags: ["me"] }));

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
