import type { Fix } from '@bunchline/core/recorder/fix.ts';
import { hasPosition } from '@bunchline/core/rides/samples.ts';
import type { LocationAdapter } from '@bunchline/mobile/lib/native/location.ts';
import type { Unsubscribe } from '@bunchline/mobile/lib/native/subscription.ts';
import { createFix } from '#dev/simulation/createFix.ts';
import type { RidePlayer } from '#dev/simulation/ridePlayer.ts';

/** A GPS receiver with every permission, which reports the player's positions as raw fixes. */
export function createSimulatedLocation(player: RidePlayer): LocationAdapter {
  let runTask: ((fixes: Fix[]) => Promise<void>) | undefined;
  let unsubscribeTask: Unsubscribe | undefined;

  function subscribeToFixes(listener: (fix: Fix) => void): Unsubscribe {
    return player.subscribe((sample, timeMs) => {
      if (hasPosition(sample)) {
        listener(createFix(sample, timeMs));
      }
    });
  }

  return {
    getAccess: () => Promise.resolve('always'),
    requestForegroundAccess: () => Promise.resolve(),
    requestBackgroundAccess: () => Promise.resolve(),
    watchFixes: (listener) => Promise.resolve(subscribeToFixes(listener)),
    defineTask(handleFixes) {
      runTask = handleFixes;
    },
    startUpdates() {
      unsubscribeTask ??= subscribeToFixes((fix) => void runTask?.([fix]));
      return Promise.resolve();
    },
    stopUpdates() {
      unsubscribeTask?.();
      unsubscribeTask = undefined;
      return Promise.resolve();
    },
  };
}
