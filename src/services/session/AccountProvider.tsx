import { useIsRestoring, useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
} from "react";

import { getMeOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { MeResponse, MembershipResponse, UserResponse } from "../../api/generated/types.gen";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { useSession, useSessionState } from "./SessionProvider";

export interface Account extends MeResponse {
  /** The selected membership, or null while the user has none or has not chosen. */
  membership: MembershipResponse | null;
}

const AccountContext = createContext<Account | null>(null);

function findSelectedMembership(
  memberships: MembershipResponse[],
  workplaceId: string | null,
): MembershipResponse | null {
  const onlyMembership = memberships.length === 1 ? memberships[0] : undefined;
  return (
    memberships.find(({ workplace }) => workplace.id === workplaceId) ?? onlyMembership ?? null
  );
}

type Props = PropsWithChildren<{
  /** Rendered instead of `children` until the account has loaded for the first time. */
  renderFallback: (query: UseQueryResult<MeResponse, unknown>) => ReactNode;
}>;

export function AccountProvider({ renderFallback, children }: Props): ReactNode {
  const { workplaceId } = useSession();
  const { selectWorkplace } = useSessionState();
  const isRestoring = useIsRestoring();
  const query = useQuery(getMeOptions());
  const me = query.data;
  const account = useMemo(
    () => me && { ...me, membership: findSelectedMembership(me.memberships, workplaceId) },
    [me, workplaceId],
  );

  // Stores the implicit choice, so that a second membership does not bring up the picker.
  const selectedId = account?.membership?.workplace.id;
  useEffect(() => {
    if (selectedId && workplaceId === null) selectWorkplace(selectedId);
  }, [selectedId, workplaceId, selectWorkplace]);

  if (isRestoring) return null;
  if (!account) return renderFallback(query);
  return <AccountContext value={account}>{children}</AccountContext>;
}

/** Returns null while signed out. */
export function useOptionalAccount(): Account | null {
  return use(AccountContext);
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountProvider");
}

export function useCurrentUser(): UserResponse {
  return useAccount().user;
}

/** Returns the selected membership. Providers and account screens use `useAccount().membership`. */
export function useMembership(): MembershipResponse {
  const { membership } = useAccount();
  if (!membership) throw new Error("useMembership must be called while a workplace is selected");
  return membership;
}
