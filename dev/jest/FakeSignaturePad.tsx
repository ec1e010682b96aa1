import { useImperativeHandle, useRef, type ReactNode } from "react";
import { Pressable } from "react-native";

import type { SignaturePadProps } from "../../src/device";

export const FAKE_SIGNATURE_PNG = "data:image/png;base64,c2lnbmF0dXJl";

/** A press on the pad draws one stroke. */
export function FakeSignaturePad({
  ref,
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactNode {
  const hasStroke = useRef(false);

  useImperativeHandle(ref, () => ({
    clear: () => {
      hasStroke.current = false;
    },
    readPng: async () => (hasStroke.current ? FAKE_SIGNATURE_PNG : null),
  }));

  function drawStroke(): void {
    onStrokeStart?.();
    hasStroke.current = true;
    onStrokeEnd?.();
  }

  return <Pressable accessibilityLabel={accessibilityLabel} onPress={drawStroke} />;
}
