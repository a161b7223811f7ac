import { createStore, type StoreApi } from 'zustand';

import type { LocationAccess, LocationAdapter } from '#mobile/lib/native/location.ts';

/** Null until it is first read. The system reports no changes, so callers refresh it. */
export interface LocationAccessStore extends StoreApi<LocationAccess | null> {
  refreshAccess: () => Promise<LocationAccess>;
}

export function canReceiveFixes(access: LocationAccess | null): boolean {
  return access === 'approximate' || access === 'whileInUse' || access === 'always';
}

export function createLocationAccessStore(location: LocationAdapter): LocationAccessStore {
  const store = createStore<LocationAccess | null>(() => null);
  return {
    ...store,
    async refreshAccess() {
      const access = await location.getAccess();
      store.setState(access);
      return access;
    },
  };
}
