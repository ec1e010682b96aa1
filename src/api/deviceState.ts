import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

function updateOnlineState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/**
 * Feeds the phone's network and foreground state to `onlineManager` and `focusManager`, which the
 * rest of the app subscribes to. Returns the unsubscribe function.
 */
export function subscribeToDeviceState(): () => void {
  void getNetworkStateAsync().then(updateOnlineState);
  const networkSubscription = addNetworkStateListener(updateOnlineState);
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // Network changes are not delivered to a suspended app.
    if (state === "active") void getNetworkStateAsync().then(updateOnlineState);
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
