import type { SecureStorage } from "../../device/interfaces/secureStorage";

export const SESSION_KEY = "session";

export interface StoredSession {
  token: string;
  userId: string;
  /** The selected workplace, or null before the user has chosen one. */
  workplaceId: string | null;
}

/** Returns null when there is no session or it cannot be decrypted, as after a backup restore. */
export async function readSession(storage: SecureStorage): Promise<StoredSession | null> {
  try {
    const text = await storage.getItem(SESSION_KEY);
    return text === null ? null : (JSON.parse(text) as StoredSession);
  } catch {
    return null;
  }
}

export function writeSession(storage: SecureStorage, session: StoredSession): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}
