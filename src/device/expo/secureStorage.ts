import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "../interfaces/secureStorage";

// Readable while the screen is locked, so that a queued tap can still sync, and never restored to
// another phone from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives an uninstall. An item without its AsyncStorage marker predates one. */
function getMarkerKey(key: string): string {
  return `secureItem:${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const isFromThisInstallation = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    if (isFromThisInstallation) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await AsyncStorage.setItem(getMarkerKey(key), "1");
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
