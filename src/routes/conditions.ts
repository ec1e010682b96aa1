// Hooks for the `if` property of screens and groups.
import { useOptionalAccount } from "../services/session/AccountProvider";

export function useIsSignedOut(): boolean {
  return useOptionalAccount() === null;
}

export function useIsNameNeeded(): boolean {
  const account = useOptionalAccount();
  return account !== null && !account.user.displayName;
}

export function useHasProfile(): boolean {
  return Boolean(useOptionalAccount()?.user.displayName);
}

export function useHasMembership(): boolean {
  const account = useOptionalAccount();
  return Boolean(account?.user.displayName && account.membership);
}

export function useIsWorkplaceNeeded(): boolean {
  const account = useOptionalAccount();
  return Boolean(account?.user.displayName && !account.membership);
}

export function useIsActiveMember(): boolean {
  return useOptionalAccount()?.membership?.active === true;
}

export function useIsActiveAdmin(): boolean {
  const membership = useOptionalAccount()?.membership;
  return membership?.active === true && membership.role === "admin";
}

export function useIsWorkerOrInactive(): boolean {
  return !useIsActiveAdmin();
}
