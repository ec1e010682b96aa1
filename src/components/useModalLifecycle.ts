import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

/**
 * Dismisses the keyboard when a modal opens, and closes the modal when its screen loses focus. A
 * modal is its own window, so it would otherwise cover the screen that a notification opens.
 */
export function useModalLifecycle(isVisible: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);
  const closeModal = useEffectEvent(onClose);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  useEffect(() => {
    if (isVisible) return navigation?.addListener("blur", () => closeModal());
  }, [isVisible, navigation]);
}
