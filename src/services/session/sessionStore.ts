import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import { setApiCredentials } from "../../api/client";
import type { SignInResponse } from "../../api/generated/types.gen";
import { createQueryClient } from "../../api/queryClient";
import { createPersistOptions, type PersistOptions } from "../../api/queryPersistence";
import type { DeviceAdapters } from "../../device";
import { PENDING_REVOCATION_KEY, revokePendingToken } from "./revocation";
import { readSession, SESSION_KEY, type StoredSession, writeSession } from "./sessionStorage";

export interface Session extends StoredSession {
  apiUrl: string;
  /** For requests that bypass the generated client: uploads, downloads and images. */
  authHeaders: Record<string, string>;
  /** When a one-time code started this session, if it did so since the app was launched. */
  codeVerifiedAt: number | null;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The server ended the last session; the user did not sign out on this phone. */
  hasExpired: boolean;
  restoreSession: () => Promise<void>;
  /** While signed in, this replaces the same user's session, as a password reset does. */
  startSession: (response: SignInResponse, method: "password" | "code") => Promise<void>;
  /** Works offline. Clears cached data, and leaves the user's stores (queues, drafts) alone. */
  signOut: () => Promise<void>;
  selectWorkplace: (workplaceId: string) => void;
}

export function createSessionStore(device: DeviceAdapters, apiUrl: string): StoreApi<SessionState> {
  const { secureStorage } = device;

  return createStore<SessionState>((setState, getState) => {
    function activateSession(stored: StoredSession, codeVerifiedAt: number | null): void {
      const session = {
        ...stored,
        apiUrl,
        codeVerifiedAt,
        authHeaders: { Authorization: `Bearer ${stored.token}` },
        queryClient: createQueryClient(),
        persistOptions: createPersistOptions(stored.userId),
      };
      setApiCredentials({
        token: stored.token,
        onExpired: () => void endSession(session, { hasExpired: true }),
      });
      setState({ session, hasExpired: false });
    }

    async function endSession(session: Session, reason: { hasExpired: boolean }): Promise<void> {
      setApiCredentials(null);
      setState({ session: null, ...reason });
      session.queryClient.clear();
      // One failing step must not keep the others from running.
      await Promise.allSettled([
        secureStorage.removeItem(SESSION_KEY),
        session.persistOptions.persister.removeClient(),
        device.imageCache.clear(),
        device.sharing.deleteLocalCopies(),
        device.notifications.setBadgeCount(0),
        device.notifications.dismissAll(),
      ]);
    }

    return {
      isRestored: false,
      session: null,
      hasExpired: false,

      async restoreSession() {
        const stored = await readSession(secureStorage);
        if (stored) activateSession(stored, null);
        setState({ isRestored: true });
        await revokePendingToken(secureStorage);
      },

      async startSession({ token, user }, method) {
        const previous = getState().session;
        const stored = { token, userId: user.id, workplaceId: previous?.workplaceId ?? null };
        await writeSession(secureStorage, stored);
        if (previous) await secureStorage.setItem(PENDING_REVOCATION_KEY, previous.token);
        activateSession(stored, method === "code" ? Date.now() : null);
        void revokePendingToken(secureStorage);
      },

      async signOut() {
        const { session } = getState();
        if (!session) return;
        await secureStorage.setItem(PENDING_REVOCATION_KEY, session.token);
        await endSession(session, { hasExpired: false });
        void revokePendingToken(secureStorage);
      },

      selectWorkplace(workplaceId) {
        const { session } = getState();
        if (!session) return;
        setState({ session: { ...session, workplaceId } });
        const { token, userId } = session;
        // If this write fails, the next launch only opens the previous workplace.
        writeSession(secureStorage, { token, userId, workplaceId }).catch(() => undefined);
      },
    };
  });
}
