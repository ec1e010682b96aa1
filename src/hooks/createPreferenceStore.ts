import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type Mutate, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface PreferenceState<Value> {
  preference: Value | "system";
  /** True once the stored preference has been read, or reading it has failed. */
  isRestored: boolean;
  setPreference: (preference: Value | "system") => void;
}

type PreferenceStore<Value> = UseBoundStore<
  Mutate<StoreApi<PreferenceState<Value>>, [["zustand/persist", unknown]]>
>;

/** Creates the hook for an override of a system setting, kept on the phone under `storageKey`. */
export function createPreferenceStore<Value>(storageKey: string): PreferenceStore<Value> {
  const usePreference: PreferenceStore<Value> = create<PreferenceState<Value>>()(
    persist<PreferenceState<Value>, [], [], unknown>(
      (set) => ({
        preference: "system",
        isRestored: false,
        setPreference: (preference) => set({ preference }),
      }),
      {
        name: storageKey,
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ preference }) => ({ preference }),
        onRehydrateStorage: () => () => usePreference.setState({ isRestored: true }),
      },
    ),
  );
  return usePreference;
}
