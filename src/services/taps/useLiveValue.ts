import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 1000;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns a value that depends on the time, and re-renders the caller only when it changes. */
export function useLiveValue<Value extends string | number | boolean>(
  getValue: () => Value,
): Value {
  return useSyncExternalStore(subscribeToTime, getValue);
}
