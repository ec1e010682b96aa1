import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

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
