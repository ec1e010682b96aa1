import { createPreferenceStore } from "../hooks/createPreferenceStore";
import type { ColorScheme } from "./colors";

/** The user's choice of light, dark or system appearance, kept on the phone. */
export const useAppearance = createPreferenceStore<ColorScheme>("daymark.appearance");
