import { useEffect, useRef, type ReactNode } from "react";
import { View, type ModalProps } from "react-native";

/** Like React Native's Modal mock, but it calls `onDismiss` once hidden, as iOS does. */
export function FakeModal({ visible = true, onDismiss, ...props }: ModalProps): ReactNode {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible ? <View {...props} /> : null;
}
