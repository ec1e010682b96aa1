import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { ColorScheme } from "./colors";

export type AppearancePreference = ColorScheme | "system";

interface AppearanceState {
  preference: AppearancePreference;
  /** True once the stored preference has been read, or reading it has failed. */
  isRestored: boolean;
  setPreference: (preference: AppearancePreference) => void;
}

/** The user's choice of light, dark or system appearance, kept on the phone. */
export const useAppearance = create<AppearanceState>()(
  persist(
    (set) => ({
      preference: "system",
      isRestored: false,
      setPreference: (preference) => set({ preference }),
    }),
    {
      name: "daymark.appearance",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ preference }) => ({ preference }),
      onRehydrateStorage: () => markRestored,
    },
  ),
);

function markRestored(): void {
  useAppearance.setState({ isRestored: true });
}
