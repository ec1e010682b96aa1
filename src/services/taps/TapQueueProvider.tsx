import type { PropsWithChildren, ReactNode } from "react";

export function TapQueueProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
