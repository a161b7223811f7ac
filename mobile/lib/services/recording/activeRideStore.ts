import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { getSecond } from '@bunchline/core/recorder/timeline.ts';
import { deleteActiveRide, upsertActiveRide } from '#mobile/lib/database/activeRide.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

import type { ActiveRide } from './activeRide.ts';
import { getRideState, IDLE_STATE, type RecordingState } from './recordingState.ts';
import { cancelRideNotification, showRideNotification } from './rideNotifications.ts';

const FLUSH_INTERVAL_S = 10;

/** Holds the active ride, and copies it to the screens' state and to SQLite. */
export interface ActiveRideStore {
  store: StoreApi<RecordingState>;
  getRide: () => ActiveRide | null;
  setRide: (ride: ActiveRide) => void;
  deleteRide: () => Promise<void>;
  publishState: () => void;
  isFlushDue: () => boolean;
  /** Never rejects: a failure is shown to the rider, and the next flush writes the same data. */
  flushRide: () => Promise<void>;
}

function getCurrentSecond({ recorder }: ActiveRide): number {
  const timeline = recorder.getTimeline();
  return getSecond(timeline, timeline.timeMs);
}

export function createActiveRideStore(
  context: Pick<AccountContext, 'database' | 'native' | 'reportError'>,
): ActiveRideStore {
  const { database, reportError } = context;
  const store = createStore(() => IDLE_STATE);
  // Keeps a queued flush from writing a ride again after its deletion.
  const mutex = new Mutex();
  let ride: ActiveRide | null = null;
  let lastFlushT = 0;

  async function writeRide(): Promise<void> {
    if (!ride) {
      return;
    }
    const { recorder, guide, details, phase, isInterruptionNotified, startPosition } = ride;
    const hadStorageError = store.getState().hasStorageError;
    const observations = recorder.getUnstoredObservations();
    const selection = guide.getSelection();
    try {
      await upsertActiveRide(database, {
        details,
        phase,
        isInterruptionNotified,
        startPosition,
        timeline: recorder.getTimeline(),
        observations,
        selection: selection === ride.storedSelection ? null : selection,
        guideProgress: guide.getProgress(),
      });
    } catch (error) {
      if (!hadStorageError) {
        reportError(error);
        store.setState({ hasStorageError: true });
        await showRideNotification(context, 'storageError');
      }
      return;
    }
    recorder.markStored(observations);
    ride.storedSelection = selection;
    if (hadStorageError) {
      store.setState({ hasStorageError: false });
      await cancelRideNotification(context);
    }
  }

  async function deleteRide(): Promise<void> {
    await deleteActiveRide(database);
    ride = null;
    store.setState(IDLE_STATE);
    await cancelRideNotification(context);
  }

  return {
    store,
    getRide: () => ride,
    setRide(newRide) {
      ride = newRide;
    },
    deleteRide: () => mutex.runExclusive(deleteRide),
    publishState: () => store.setState(ride ? getRideState(ride) : IDLE_STATE),
    isFlushDue: () => ride !== null && getCurrentSecond(ride) - lastFlushT >= FLUSH_INTERVAL_S,
    flushRide() {
      lastFlushT = ride ? getCurrentSecond(ride) : 0;
      return mutex.runExclusive(writeRide);
    },
  };
}
