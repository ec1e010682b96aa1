import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";

export interface UserStoreDefinition<Data> {
  /** Part of the storage key. Changing it abandons the stored data. */
  name: string;
  /** The format version of `Data`, from 1. */
  version: number;
  initialData: Data;
  /** Converts data that an older `version` stored. Required once `version` exceeds 1. */
  migrate?: (storedData: unknown, storedVersion: number) => Data;
}

export interface UserStoreState<Data> {
  /** `unreadable`: the read failed or the format is unknown; `update` rejects until a read works. */
  status: "loading" | "ready" | "unreadable";
  data: Data;
  /** Corrupt data was found at load and moved to a backup key; `data` started over. */
  hasCorruptBackup: boolean;
}

export interface UserStore<Data> extends Pick<
  StoreApi<UserStoreState<Data>>,
  "getState" | "getInitialState" | "subscribe"
> {
  /** Resolves with the stored data, after any earlier `update`. Rejects if it is unreadable. */
  load: () => Promise<Data>;
  /**
   * Stores `transform(data)` and then publishes it. Updates run in call order. If the write fails,
   * the promise rejects and the state is unchanged.
   */
  update: (transform: (data: Data) => Data) => Promise<void>;
}

interface StoredRecord {
  version: number;
  data: unknown;
}

export function getUserStoreKey(name: string, userId: string): string {
  return `userStore:${userId}:${name}`;
}

function parseRecord(text: string): StoredRecord | null {
  try {
    const record = JSON.parse(text) as StoredRecord;
    return Number.isInteger(record.version) && "data" in record ? record : null;
  } catch {
    return null;
  }
}

/** Creates the store for data that must survive a restart and a sign-out, such as a queue. */
export function createUserStore<Data>(
  { name, version, initialData, migrate }: UserStoreDefinition<Data>,
  userId: string,
): UserStore<Data> {
  const key = getUserStoreKey(name, userId);
  const { setState, ...store } = createStore<UserStoreState<Data>>(() => ({
    status: "loading",
    data: initialData,
    hasCorruptBackup: false,
  }));
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readStoredData(): Promise<Data> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return initialData;

    const record = parseRecord(text);
    if (record === null) {
      // No release could read this, so refusing writes would disable the feature for good.
      await AsyncStorage.setItem(`${key}:corrupt:${Date.now()}`, text);
      await AsyncStorage.removeItem(key);
      setState({ hasCorruptBackup: true });
      return initialData;
    }
    if (record.version === version) return record.data as Data;
    if (record.version < version && migrate) return migrate(record.data, record.version);
    throw new Error(`${key} has format version ${record.version}; expected ${version}`);
  }

  async function getData(): Promise<Data> {
    if (store.getState().status !== "ready") {
      try {
        setState({ data: await readStoredData(), status: "ready" });
      } catch (error) {
        setState({ status: "unreadable" });
        throw error;
      }
    }
    return store.getState().data;
  }

  async function writeData(transform: (data: Data) => Data): Promise<void> {
    const data = transform(await getData());
    await AsyncStorage.setItem(key, JSON.stringify({ version, data }));
    setState({ data });
  }

  // A failure of this first read is reported through `status`.
  enqueueOperation(getData).catch(() => undefined);

  return {
    ...store,
    load: () => enqueueOperation(getData),
    update: (transform) => enqueueOperation(() => writeData(transform)),
  };
}
