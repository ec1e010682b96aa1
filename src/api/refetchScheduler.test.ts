import { QueryObserver } from "@tanstack/react-query";

import { createQueryClient, invalidateTags } from "./queryClient";
import {
  FIRST_REFETCH_DELAY_MS,
  REFETCH_INTERVAL_MS,
  startRefetchScheduler,
} from "./refetchScheduler";

const queryKey = [{ tags: ["attendance"] }];

/** Observes a cached query that responds with `server.tapCount` as of the start of its fetch. */
function observeQuery({ latencyMs = 10 } = {}) {
  const queryClient = createQueryClient();
  const server = { tapCount: 0 };
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, latencyMs, server.tapCount)),
  );
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: 0 }).subscribe(() => {});
  const scheduler = startRefetchScheduler(queryClient);

  async function recordTaps(count) {
    for (let index = 0; index < count; index++) {
      server.tapCount++;
      scheduler.markStale(["attendance"]);
      await jest.advanceTimersByTimeAsync(10);
    }
  }
  return { queryClient, queryFn, scheduler, recordTaps };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("refetches once per interval during a rush", async () => {
  const { queryFn, recordTaps } = observeQuery();

  await recordTaps(300);

  expect(queryFn).toHaveBeenCalledTimes(3);
});

it("shows new data during a rush in which responses are slower than the interval", async () => {
  const { queryClient, recordTaps } = observeQuery({ latencyMs: 2 * REFETCH_INTERVAL_MS });

  await recordTaps(300);

  expect(queryClient.getQueryData(queryKey)).toBeGreaterThan(0);
});

it("ends with the last change of a rush", async () => {
  const { queryClient, recordTaps } = observeQuery({ latencyMs: 500 });

  await recordTaps(30);
  await jest.advanceTimersByTimeAsync(3 * REFETCH_INTERVAL_MS);

  expect(queryClient.getQueryData(queryKey)).toBe(30);
});

it("does not repeat the refetch that follows the user's own write", async () => {
  const { queryClient, queryFn, recordTaps } = observeQuery();

  await recordTaps(1);
  void invalidateTags(queryClient, ["attendance"]);
  await jest.advanceTimersByTimeAsync(3 * REFETCH_INTERVAL_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it("leaves the queries of other tags alone", async () => {
  const { queryFn, scheduler } = observeQuery();

  scheduler.markStale(["chat"]);
  await jest.advanceTimersByTimeAsync(FIRST_REFETCH_DELAY_MS);

  expect(queryFn).not.toHaveBeenCalled();
});

it("refetches nothing after it is stopped", async () => {
  const { queryFn, scheduler, recordTaps } = observeQuery();

  await recordTaps(1);
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(FIRST_REFETCH_DELAY_MS);

  expect(queryFn).not.toHaveBeenCalled();
});
