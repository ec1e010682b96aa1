import { onlineManager } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { type StoreApi, useStore } from "zustand";

import { setApiUrl } from "../../api/client";
import { subscribeToDeviceState } from "../../api/deviceState";
import { useDevice } from "../../device";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { revokePendingToken } from "./revocation";
import { createSessionStore, type Session, type SessionState } from "./sessionStore";

const SessionContext = createContext<SessionState | null>(null);

type Props = PropsWithChildren<{ apiUrl: string }>;

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ apiUrl, children }: Props): ReactNode {
  const device = useDevice();
  const [store] = useState<StoreApi<SessionState>>(() => createSessionStore(device, apiUrl));
  const state = useStore(store);

  useEffect(() => {
    setApiUrl(apiUrl);
    if (!store.getState().isRestored) void store.getState().restoreSession();
  }, [store, apiUrl]);

  useEffect(() => subscribeToDeviceState(), []);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void revokePendingToken(device.secureStorage);
      }),
    [device.secureStorage],
  );

  return <SessionContext value={state}>{state.isRestored && children}</SessionContext>;
}

/** Returns the session, if any, with `startSession`, `signOut` and `selectWorkplace`. */
export function useSessionState(): SessionState {
  return useRequiredContext(SessionContext, "SessionProvider");
}

export function useSession(): Session {
  const { session } = useSessionState();
  if (!session) throw new Error("useSession must be called while a user is signed in");
  return session;
}
