import type { Ref } from "react";

export interface SignaturePadHandle {
  clear(): void;
  /** Returns the drawing as a PNG data URL with a transparent background, or null when blank. */
  readPng(): Promise<string | null>;
}

/** The pad is transparent and fills its parent, which draws the frame and the baseline. */
export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  inkColor: string;
  onStrokeStart?: () => void;
  /** May be called more than once for a stroke. */
  onStrokeEnd?: () => void;
}
