import { dehydrate, MutationObserver, onlineManager } from "@tanstack/react-query";

import { createQueryClient } from "./queryClient";
import { createPersistOptions, MAX_CACHE_LENGTH, serializeCache } from "./queryPersistence";

function listPersistedKeys(queryClient) {
  const clientState = dehydrate(queryClient, createPersistOptions("user-1").dehydrateOptions);
  const text = serializeCache({ buster: "", timestamp: 0, clientState });
  return JSON.parse(text).clientState.queries.map(({ queryKey }) => queryKey[0]);
}

it("invalidates only the tags that a mutation names", async () => {
  const queryClient = createQueryClient();
  const keys = [[{ tags: ["me"] }], [{ tags: ["attendance"] }], ["untagged"]];
  keys.forEach((key) => queryClient.setQueryData(key, {}));
  const options = { mutationFn: async () => ({}), meta: { invalidateTags: ["me", "chat"] } };

  await new MutationObserver(queryClient, options).mutate();

  const flags = keys.map((key) => queryClient.getQueryState(key).isInvalidated);
  expect(flags).toEqual([true, false, false]);
});

it("fails a mutation offline instead of pausing it", async () => {
  onlineManager.setOnline(false);
  const options = { mutationFn: () => Promise.reject(new Error("unreachable")) };

  const result = new MutationObserver(createQueryClient(), options).mutate();

  await expect(result).rejects.toThrow("unreachable");
});

it("drops the oldest queries that exceed the size limit", () => {
  const queryClient = createQueryClient();
  const data = "x".repeat(MAX_CACHE_LENGTH * 0.4);
  ["oldest", "older", "newest"].forEach((key, index) =>
    queryClient.setQueryData([key], data, { updatedAt: index + 1 }),
  );

  expect(listPersistedKeys(queryClient)).toEqual(["newest", "older"]);
});

it("does not persist a query that opts out", async () => {
  const queryClient = createQueryClient();

  await queryClient.fetchQuery({ queryKey: ["large"], queryFn: () => 1, meta: { persist: false } });

  expect(listPersistedKeys(queryClient)).toEqual([]);
});
