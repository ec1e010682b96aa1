import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

// One system subscription serves every animated component.
const useMotionSettings = create(() => ({ isReduced: false }));

function setReduceMotion(isReduced: boolean): void {
  useMotionSettings.setState({ isReduced });
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
AccessibilityInfo.addEventListener("reduceMotionChanged", setReduceMotion);

/** Whether the user has asked the system to reduce motion. */
export function useReduceMotion(): boolean {
  return useMotionSettings((settings) => settings.isReduced);
}
