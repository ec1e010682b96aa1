import { onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

type LoadStatus = "loading" | "loaded" | "failed";

/** Tracks one image. A failed image returns to `loading` when the phone comes back online. */
export function useLoadStatus(): [LoadStatus, (status: LoadStatus) => void] {
  const [status, setStatus] = useState<LoadStatus>("loading");

  useEffect(() => {
    if (status !== "failed") return;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) setStatus("loading");
    });
  }, [status]);

  return [status, setStatus];
}
