import AsyncStorage from "@react-native-async-storage/async-storage";

import { createUserStore, getUserStoreKey } from "./userStore";

const definition = { name: "queue", version: 2, initialData: [] as string[] };
const key = getUserStoreKey("queue", "user-1");

const createQueue = (overrides = {}, userId = "user-1") =>
  createUserStore({ ...definition, ...overrides }, userId);
const appendItem = (item: string) => (items: string[]) => [...items, item];
const storeRecord = (version: number, data: unknown) =>
  AsyncStorage.setItem(key, JSON.stringify({ version, data }));

it("applies concurrent updates in call order, after the stored data", async () => {
  await storeRecord(2, ["a"]);
  const store = createQueue();

  await Promise.all([store.update(appendItem("b")), store.update(appendItem("c"))]);

  expect(await createQueue().load()).toEqual(["a", "b", "c"]);
});

it("keeps each user's data separate", async () => {
  await createQueue().update(appendItem("a"));

  expect(await createQueue({}, "user-2").load()).toEqual([]);
});

it("rejects a failed write and leaves it out of the state", async () => {
  const store = createQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));

  await expect(store.update(appendItem("a"))).rejects.toThrow("disk full");
  await store.update(appendItem("b"));

  expect(store.getState().data).toEqual(["b"]);
});

it("reads again before writing when the first read failed", async () => {
  await storeRecord(2, ["a"]);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("database locked"));
  const store = createQueue();

  await store.update(appendItem("b"));

  expect(store.getState()).toMatchObject({ status: "ready", data: ["a", "b"] });
});

it("never overwrites a newer format", async () => {
  await storeRecord(3, { items: ["a"] });
  const store = createQueue();

  await expect(store.update(appendItem("b"))).rejects.toThrow("format version 3");

  expect(store.getState().status).toBe("unreadable");
  expect(await AsyncStorage.getItem(key)).toContain('"version":3');
});

it("migrates an older format", async () => {
  await storeRecord(1, "a,b");

  const store = createQueue({ migrate: (text: string) => text.split(",") });

  expect(await store.load()).toEqual(["a", "b"]);
});

it("moves corrupt data to a backup key and accepts writes", async () => {
  await AsyncStorage.setItem(key, '{"version":2,"da');
  const store = createQueue();

  await store.update(appendItem("a"));

  const backupKey = (await AsyncStorage.getAllKeys()).find((name) => name.includes(":corrupt:"));
  expect(await AsyncStorage.getItem(backupKey!)).toBe('{"version":2,"da');
  expect(store.getState()).toMatchObject({ data: ["a"], hasCorruptBackup: true });
});
