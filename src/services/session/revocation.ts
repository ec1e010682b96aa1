import { ApiError } from "../../api/ApiError";
import { signOut } from "../../api/generated/sdk.gen";
import type { SecureStorage } from "../../device";

/** Holds a signed-out token until the server has revoked it, since sign-out works offline. */
export const PENDING_REVOCATION_KEY = "pendingRevocation";

/** Revokes the pending token, if any. Never rejects: a failure keeps it for the next call. */
export async function revokePendingToken(storage: SecureStorage): Promise<void> {
  try {
    const token = await storage.getItem(PENDING_REVOCATION_KEY);
    if (token === null) return;
    await signOut({ auth: token }).catch((error: unknown) => {
      const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) throw error;
    });
    await storage.removeItem(PENDING_REVOCATION_KEY);
  } catch {
    // Called again at the next launch, sign-in and network change.
  }
}
