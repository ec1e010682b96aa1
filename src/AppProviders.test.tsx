import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { AppProviders } from "./AppProviders";
import { getUserStoreKey } from "./services/storage/userStore";
import { useUserStore } from "./services/storage/UserStoreProvider";
import { renderRoot } from "./testing/render";

const QUEUE_STORE = { name: "testQueue", version: 1, initialData: [] };

/** Mounts the providers with their default stores, as an Android activity does. */
async function mountActivity() {
  let store;
  function StoreProbe() {
    store = useUserStore(QUEUE_STORE);
    return null;
  }
  const createRoot = ({ adapters, apiUrl }) => (
    <AppProviders adapters={adapters} apiUrl={apiUrl}>
      <StoreProbe />
    </AppProviders>
  );
  await renderRoot(createRoot, () => store?.getState().status === "ready", {});
  return store;
}

it("keeps new entries when a writer from before a remount finishes late", async () => {
  const earlierStore = await mountActivity();
  screen.unmount();
  const store = await mountActivity();

  await store.update((entries) => [...entries, "new"]);
  await earlierStore.update((entries) => [...entries, "late"]);

  const text = await AsyncStorage.getItem(getUserStoreKey(QUEUE_STORE.name, "user-1"));
  expect(JSON.parse(text).data).toEqual(["new", "late"]);
});
