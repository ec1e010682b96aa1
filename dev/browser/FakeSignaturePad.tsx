import { useImperativeHandle, useRef, type PointerEvent, type ReactNode } from "react";

import type { SignaturePadProps } from "../../src/device";

const PIXEL_RATIO = 2;
const LINE_WIDTH = 2.5;

type CanvasPointerEvent = PointerEvent<HTMLCanvasElement>;

function extendStroke({ currentTarget, nativeEvent }: CanvasPointerEvent): void {
  const context = currentTarget.getContext("2d");
  context?.lineTo(nativeEvent.offsetX * PIXEL_RATIO, nativeEvent.offsetY * PIXEL_RATIO);
  context?.stroke();
}

export function FakeSignaturePad({
  ref,
  accessibilityLabel,
  inkColor,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const hasStroke = useRef(false);

  useImperativeHandle(ref, () => ({
    clear: () => {
      canvasRef.current?.getContext("2d")?.reset();
      hasStroke.current = false;
    },
    readPng: async () => (hasStroke.current ? (canvasRef.current?.toDataURL() ?? null) : null),
  }));

  function startStroke(event: CanvasPointerEvent): void {
    const canvas = event.currentTarget;
    if (!hasStroke.current) {
      // Resizing erases the canvas, so it is sized only while blank.
      canvas.width = canvas.clientWidth * PIXEL_RATIO;
      canvas.height = canvas.clientHeight * PIXEL_RATIO;
    }
    const context = canvas.getContext("2d");
    if (context) {
      context.strokeStyle = inkColor;
      context.lineWidth = LINE_WIDTH * PIXEL_RATIO;
      context.lineCap = context.lineJoin = "round";
      context.beginPath();
    }
    canvas.setPointerCapture(event.pointerId);
    hasStroke.current = true;
    extendStroke(event);
    onStrokeStart?.();
  }

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={accessibilityLabel}
      style={{ position: "absolute", inset: 0, width: "100%", height: "100%", touchAction: "none" }}
      onPointerDown={startStroke}
      onPointerMove={(event) => {
        if (event.currentTarget.hasPointerCapture(event.pointerId)) {
          extendStroke(event);
        }
      }}
      onLostPointerCapture={onStrokeEnd}
    />
  );
}
