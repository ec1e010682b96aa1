import { createContext, type PropsWithChildren, type ReactNode } from "react";

import { useRequiredContext } from "../../hooks/useRequiredContext";
import { useSession } from "../session/SessionProvider";
import type { UserStore, UserStoreDefinition } from "./userStore";
import type { UserStoreRegistry } from "./userStoreRegistry";

const UserStoreContext = createContext<UserStoreRegistry | null>(null);

type Props = PropsWithChildren<{ registry: UserStoreRegistry }>;

export function UserStoreProvider({ registry, children }: Props): ReactNode {
  return <UserStoreContext value={registry}>{children}</UserStoreContext>;
}

/** Returns the signed-in user's store. Read it in a component with zustand's `useStore`. */
export function useUserStore<Data>(definition: UserStoreDefinition<Data>): UserStore<Data> {
  const registry = useRequiredContext(UserStoreContext, "UserStoreProvider");
  return registry.getStore(definition, useSession().userId);
}
