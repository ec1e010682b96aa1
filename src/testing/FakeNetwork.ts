import type { NetworkState } from "expo-network";

type Listener = (state: NetworkState) => void;

/** Replaces expo-network. Tests change it through `setOnline` in ./render. */
export class FakeNetwork {
  isConnected = true;
  private readonly listeners = new Set<Listener>();

  getNetworkStateAsync = async (): Promise<NetworkState> => ({ isConnected: this.isConnected });

  addNetworkStateListener = (listener: Listener): { remove: () => void } => {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  };

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener({ isConnected }));
  }
}

export const fakeNetwork = new FakeNetwork();
