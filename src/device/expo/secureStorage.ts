import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "../interfaces/secureStorage";

// Readable while the screen is locked, so that a queued tap can still sync, and never restored to
// another phone from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
