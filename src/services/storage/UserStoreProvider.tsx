import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";

import { useRequiredContext } from "../../hooks/useRequiredContext";
import { useSession } from "../session/SessionProvider";
import {
  createUserStore,
  getUserStoreKey,
  type UserStore,
  type UserStoreDefinition,
} from "./userStore";

type GetUserStore = <Data>(
  definition: UserStoreDefinition<Data>,
  userId: string,
) => UserStore<Data>;

const UserStoreContext = createContext<GetUserStore | null>(null);

function createStoreRegistry(): GetUserStore {
  const stores = new Map<string, unknown>();
  return <Data,>(definition: UserStoreDefinition<Data>, userId: string) => {
    const key = getUserStoreKey(definition.name, userId);
    if (!stores.has(key)) stores.set(key, createUserStore(definition, userId));
    return stores.get(key) as UserStore<Data>;
  };
}

/** Keeps one store per storage key across sessions, so that two writers never race for a key. */
export function UserStoreProvider({ children }: PropsWithChildren): ReactNode {
  const [getUserStore] = useState(createStoreRegistry);
  return <UserStoreContext value={getUserStore}>{children}</UserStoreContext>;
}

/** Returns the signed-in user's store. Read it in a component with zustand's `useStore`. */
export function useUserStore<Data>(definition: UserStoreDefinition<Data>): UserStore<Data> {
  const getUserStore = useRequiredContext(UserStoreContext, "UserStoreProvider");
  return getUserStore(definition, useSession().userId);
}
