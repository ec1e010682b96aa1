import {
  createUserStore,
  getUserStoreKey,
  type UserStore,
  type UserStoreDefinition,
} from "./userStore";

/**
 * Keeps one store per storage key, so that two writers never race for a key. Create it once per
 * process: Android remounts the app with a new activity, while an earlier upload may still write.
 */
export class UserStoreRegistry {
  private readonly stores = new Map<string, unknown>();

  getStore<Data>(definition: UserStoreDefinition<Data>, userId: string): UserStore<Data> {
    const key = getUserStoreKey(definition.name, userId);
    if (!this.stores.has(key)) this.stores.set(key, createUserStore(definition, userId));
    return this.stores.get(key) as UserStore<Data>;
  }
}
