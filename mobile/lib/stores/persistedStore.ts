import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '#mobile/lib/database/keyValueStore.ts';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the stored values have replaced the defaults. */
  hydration: Promise<void>;
}

export function createPersistedStore<State extends object>(
  storage: KeyValueStore,
  name: string,
  defaults: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => defaults, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  return { ...store, hydration: Promise.resolve(store.persist.rehydrate()) };
}
