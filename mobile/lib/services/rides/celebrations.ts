import type { StoreApi } from 'zustand';

import type { RideAchievements } from '@bunchline/core/contract/scoring.ts';
import { fetchRideAchievements } from '#mobile/lib/api/scoring.ts';
import { ignoreErrorCodes } from '#mobile/lib/errors.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import { createPersistedStore } from '#mobile/lib/stores/persistedStore.ts';

/** The uploaded rides whose achievements the rider has not seen yet. They survive a restart. */
export interface Celebrations {
  store: StoreApi<{ rideIds: string[] }>;
  addRide: (rideId: string) => void;
  removeRide: (rideId: string) => void;
  /** Removes the ride and returns null if it achieved nothing or has been deleted. */
  loadAchievements: (rideId: string) => Promise<RideAchievements | null>;
}

function hasAchievement({ badgeCodes, level, powerBests }: RideAchievements): boolean {
  return badgeCodes.length > 0 || level !== null || powerBests.length > 0;
}

export async function loadCelebrations({
  api,
  accountStorage,
}: Pick<AccountContext, 'api' | 'accountStorage'>): Promise<Celebrations> {
  const store = createPersistedStore<{ rideIds: string[] }>(accountStorage, 'celebrations', {
    rideIds: [],
  });
  await store.hydration;

  function addRide(rideId: string): void {
    store.setState(({ rideIds }) => ({ rideIds: [...rideIds, rideId] }));
  }

  function removeRide(rideId: string): void {
    store.setState(({ rideIds }) => ({ rideIds: rideIds.filter((id) => id !== rideId) }));
  }

  async function loadAchievements(rideId: string): Promise<RideAchievements | null> {
    const achievements = await fetchRideAchievements(api, rideId).catch(
      ignoreErrorCodes('not_found'),
    );
    if (achievements && hasAchievement(achievements)) {
      return achievements;
    }
    removeRide(rideId);
    return null;
  }

  return { store, addRide, removeRide, loadAchievements };
}
