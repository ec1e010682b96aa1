import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

const mockKeychain = new Map();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

beforeEach(() => mockKeychain.clear());

it("stores an item for this device only", async () => {
  await secureStorage.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("returns null for a missing item", async () => {
  expect(await secureStorage.getItem("session")).toBeNull();
});

it("deletes a removed item", async () => {
  await secureStorage.removeItem("session");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("session", expect.anything());
});

it("returns a stored item", async () => {
  await secureStorage.setItem("session", "token");

  expect(await secureStorage.getItem("session")).toBe("token");
});

it("discards an item that the keychain kept from an earlier installation", async () => {
  await secureStorage.setItem("session", "token");
  await AsyncStorage.clear();

  expect(await secureStorage.getItem("session")).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
