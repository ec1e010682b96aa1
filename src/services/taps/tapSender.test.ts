import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { setApiUrl } from "../../api/client";
import { API_URL, createErrorResponse, createNetworkError, mockApi } from "../../testing";
import {
  createTap,
  createTapResponse,
  createTime,
  getTapBodies,
} from "../../testing/attendanceFactories";
import { createUserStore } from "../storage/userStore";
import { TAP_QUEUE_STORE } from "./tapQueue";
import { startTapSender } from "./tapSender";

const START_TAP = createTap("in", createTime("09:00"));
const END_TAP = createTap("out", createTime("17:00"));

let stopSender;

beforeAll(() => setApiUrl(API_URL));
afterEach(() => stopSender());

/** Starts a sender on the stored queue, as a cold start does, after adding `taps` to it. */
async function startSender(taps, options = {}) {
  const store = createUserStore(TAP_QUEUE_STORE, "user-1");
  await store.update((queue) => ({ ...queue, pending: [...queue.pending, ...taps] }));
  const callbacks = { refreshState: async () => {}, onNotRecorded: () => {} };
  stopSender = startTapSender({ store, token: "token-1", ...callbacks, ...options });
  return store;
}

async function waitUntilSent(store) {
  await waitFor(() => expect(store.getState().data.pending).toEqual([]));
  return store.getState().data;
}

/** Answers the first request with `firstReply`, and records every later tap. */
function mockFirstReply(firstReply) {
  const requests = mockApi("POST /attendance/tap", () =>
    requests.length === 1 ? firstReply : createTapResponse(),
  );
  return requests;
}

it("sends taps in order, each to its workplace, with the time the request left", async () => {
  const requests = mockApi("POST /attendance/tap", createTapResponse());
  const startedAt = Date.now();

  await waitUntilSent(await startSender([START_TAP, { ...END_TAP, workplaceId: "workplace-2" }]));

  expect(requests).toMatchObject([
    { query: { workplaceId: "workplace-1" }, body: { deviceTime: START_TAP.deviceTime } },
    { query: { workplaceId: "workplace-2" }, headers: { authorization: "Bearer token-1" } },
  ]);
  expect(Date.parse(getTapBodies(requests)[0].deviceSentTime)).toBeGreaterThanOrEqual(startedAt);
});

it.each([
  ["a network error", createNetworkError()],
  ["a 503", createErrorResponse(503, "service_unavailable")],
  ["a 401", createErrorResponse(401, "unauthenticated")],
  ["a 429", createErrorResponse(429, "rate_limited", { details: { retryAfterSeconds: "1" } })],
  ["a Wi-Fi login page", new Response("<html>Sign in to Wi-Fi</html>")],
])("repeats the tap before the next one after %s", async (_name, failure) => {
  const requests = mockFirstReply(failure);

  const { recorded } = await waitUntilSent(await startSender([START_TAP, END_TAP]));

  const keys = getTapBodies(requests).map((body) => body.idempotencyKey);
  expect(keys).toEqual([START_TAP, START_TAP, END_TAP].map((tap) => tap.idempotencyKey));
  expect(recorded).toHaveLength(2);
});

it("skips the retry delay when the network returns", async () => {
  const details = { retryAfterSeconds: "3600" };
  const requests = mockFirstReply(createErrorResponse(429, "rate_limited", { details }));
  await startSender([START_TAP]);

  await waitFor(() => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    expect(requests).toHaveLength(2);
  });
});

it.each([
  ["a refusal", createErrorResponse(403, "membership_inactive"), ["membership_inactive"]],
  ["an ignored tap", createTapResponse({ outcome: "ignored" }), ["ignored"]],
  ["a conflict", createTapResponse({ outcome: "conflict" }), []],
])("reports %s and goes on to the next tap", async (_name, reply, expectedReasons) => {
  mockFirstReply(reply);
  const onNotRecorded = jest.fn();

  const queue = await waitUntilSent(await startSender([START_TAP, END_TAP], { onNotRecorded }));

  expect(onNotRecorded.mock.calls).toEqual([[START_TAP]]);
  expect(queue.rejected.map((tap) => tap.reason)).toEqual(expectedReasons);
  expect(queue.recorded).toMatchObject([{ type: "out" }]);
});

it("repeats a tap whose request was in flight when the app closed", async () => {
  const requests = mockFirstReply(new Promise(() => {}));
  await startSender([START_TAP]);
  await waitFor(() => expect(requests).toHaveLength(1));
  stopSender();

  await waitUntilSent(await startSender([]));

  expect(getTapBodies(requests)[1].idempotencyKey).toBe(START_TAP.idempotencyKey);
});

it("repeats a tap whose acknowledgement could not be stored", async () => {
  const requests = mockApi("POST /attendance/tap", createTapResponse());
  const store = await startSender([START_TAP]);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

  const { recorded } = await waitUntilSent(store);

  expect([requests.length, recorded.length]).toEqual([2, 1]);
});

it("sends no further tap once it is stopped", async () => {
  const requests = mockApi("POST /attendance/tap", () => {
    stopSender();
    return createTapResponse();
  });
  const store = await startSender([START_TAP, END_TAP]);

  await waitFor(() => expect(store.getState().data.recorded).toHaveLength(1));

  expect((await store.load()).pending).toEqual([END_TAP]);
  expect(requests).toHaveLength(1);
});
