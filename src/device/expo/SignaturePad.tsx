import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";

import type { SignaturePadProps } from "../interfaces/signaturePad";

/** Reduces the library's page, which is inline HTML and needs no network, to a bare canvas. */
const BARE_CANVAS_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer, img { display: none; }
`;

export function SignaturePad({
  ref,
  accessibilityLabel,
  inkColor,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);
  const pendingReads = useRef<((png: string | null) => void)[]>([]);

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current?.clearSignature(),
    readPng: () =>
      new Promise((resolve) => {
        pendingReads.current.push(resolve);
        canvas.current?.readSignature();
      }),
  }));

  function resolveReads(png: string | null): void {
    pendingReads.current.splice(0).forEach((resolve) => resolve(png));
  }

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      // The page reports no end for a stroke that a scroll or a system gesture takes over.
      onTouchEnd={onStrokeEnd}
      onTouchCancel={onStrokeEnd}
      style={styles.pad}
    >
      <SignatureCanvas
        ref={canvas}
        penColor={inkColor}
        minWidth={1}
        maxWidth={3}
        webStyle={BARE_CANVAS_CSS}
        webviewContainerStyle={styles.webView}
        // Keeps a surrounding Android ScrollView from taking over a vertical stroke.
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        webviewProps={{ startInLoadingState: false, accessibilityLabel }}
        loadingOverlayProps={{ activityIndicatorProps: { color: inkColor } }}
        onBegin={onStrokeStart}
        onEnd={onStrokeEnd}
        onOK={resolveReads}
        onEmpty={() => resolveReads(null)}
        // A page that is loading drops the read request, and is blank once loaded.
        onLoadEnd={() => resolveReads(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
  webView: { backgroundColor: "transparent" },
});
