import { AxiosError } from "axios";
import { HttpResponse } from "msw";

import { API_URL, createErrorResponse, createNetworkError, mockApi } from "../testing/mockServer";
import { ApiError, convertAxiosError, createServerError } from "./ApiError";
import { parseApiUrl } from "./apiUrl";
import { setApiCredentials, setApiUrl } from "./client";
import { getErrorMessage, getFieldErrors } from "./errors";
import { getMe } from "./generated/sdk.gen";

const onExpired = jest.fn();

function catchError(reply: Parameters<typeof mockApi>[1]): Promise<ApiError> {
  mockApi("GET /me", reply);
  return getMe().catch((error) => error);
}

beforeEach(() => {
  setApiUrl(API_URL);
  setApiCredentials({ token: "first-token", onExpired });
});

it("sends the token and the language, with an 8-second timeout", async () => {
  const requests = mockApi("GET /me", {});

  const { config } = await getMe();

  expect(requests[0]?.headers).toMatchObject({
    authorization: "Bearer first-token",
    "accept-language": "en",
  });
  expect(config).toMatchObject({ timeout: 8000, transitional: { clarifyTimeoutError: true } });
});

it("tags a failed connection as a network error", async () => {
  expect(await catchError(createNetworkError())).toMatchObject({
    kind: "network",
    isRetryable: true,
  });
});

it("tags an elapsed timeout", () => {
  const error = convertAxiosError(new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT));

  expect(error).toMatchObject({ kind: "timeout", isRetryable: true });
  expect(getErrorMessage(error)).toMatch(/taking too long/);
});

it("maps a plain-text 413", async () => {
  const error = await catchError(new HttpResponse("Content Too Large", { status: 413 }));

  expect(error).toMatchObject({ kind: "server", status: 413, isRetryable: false });
  expect(getErrorMessage(error)).toBe("That’s too large to send.");
});

it("reads Retry-After from a proxy's 429", async () => {
  const error = await catchError(
    new HttpResponse("", { status: 429, headers: { "Retry-After": "1" } }),
  );

  expect(getErrorMessage(error)).toBe("Too many attempts. Try again in 1 second.");
});

it("translates known and unknown field codes", async () => {
  const fieldErrors = { name: "too_long", currency: "code_of_a_newer_server" };

  const error = await catchError(createErrorResponse(422, "validation_failed", { fieldErrors }));

  expect(getFieldErrors(error)).toEqual({
    name: "That’s too long.",
    currency: expect.stringMatching(/doesn’t look right/),
  });
});

it.each([
  [401, "unauthenticated", true],
  [409, "conflict", false],
  [422, "validation_failed", false],
  [429, "rate_limited", true],
  [503, "service_unavailable", true],
  [undefined, "service_unavailable", true],
  [undefined, "not_found", false],
])("sets isRetryable for status %s with %s to %s", (status, code, expected) => {
  expect(createServerError({ code, message: code }, status).isRetryable).toBe(expected);
});

it("does not expire the session for a wrong code", async () => {
  await catchError(createErrorResponse(401, "invalid_code"));

  expect(onExpired).not.toHaveBeenCalled();
});

it("does not expire the session for an earlier token's late 401", async () => {
  await catchError(() => {
    setApiCredentials({ token: "second-token", onExpired });
    return createErrorResponse(401, "unauthenticated");
  });

  expect(onExpired).not.toHaveBeenCalled();
});

it.each([undefined, "", "api.example.com"])("names the setting when the URL is %p", (value) => {
  expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL");
});

it("removes the URL's trailing slash", () => {
  expect(parseApiUrl("https://api.example.com/")).toBe("https://api.example.com");
});
