import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** An `account` store is reset when the session ends; a `device` store is kept. */
type StoreScope = 'device' | 'account';

interface RegisteredStore {
  scope: StoreScope;
  load: () => Promise<void> | void;
  reset: () => void;
}

const registeredStores: RegisteredStore[] = [];

/** Creates a store that AsyncStorage keeps under `nightpin.<name>`. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  scope: StoreScope = 'device',
) {
  const store = create<State>()(
    persist(() => initialState, {
      name: `nightpin.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  registeredStores.push({
    scope,
    load: () => store.persist.rehydrate(),
    reset: () => store.setState(initialState, true),
  });
  return store;
}

/** Reads every store from AsyncStorage. Await it before the first read or write of a store. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.load()));
}

export function resetPersistedStores(scope: StoreScope): void {
  registeredStores.filter((store) => store.scope === scope).forEach((store) => store.reset());
}
