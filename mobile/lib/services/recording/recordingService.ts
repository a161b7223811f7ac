import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import type { Fix } from '@bunchline/core/recorder/fix.ts';
import {
  findActiveRide,
  type RideSelection,
  type StoredRide,
} from '#mobile/lib/database/activeRide.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { RideService } from '#mobile/lib/services/rides/rideService.ts';
import type { SensorService } from '#mobile/lib/services/sensors/sensorService.ts';
import { createPersistedStore, type PersistedStore } from '#mobile/lib/stores/persistedStore.ts';

import { canResume, createActiveRide, restoreActiveRide } from './activeRide.ts';
import { createActiveRideStore } from './activeRideStore.ts';
import { createLocationAccessStore, type LocationAccessStore } from './locationAccess.ts';
import { getStoppedRide, type RecordingState } from './recordingState.ts';
import { createRideInputs } from './rideInputs.ts';
import { RIDE_TAB_PATH, showRideNotification } from './rideNotifications.ts';

export interface RecordingSettings {
  isIndoor: boolean;
  keepsScreenAwake: boolean;
  forcesLightTheme: boolean;
  /** The rider's answer to the explanation that precedes the background location prompt. */
  backgroundDisclosure: 'accepted' | 'declined' | null;
}

/** Records one ride at a time. A command that does not apply to the current status does nothing. */
export interface RecordingService {
  /** Changes on every fix and sensor packet, so its subscribers run with timers stopped too. */
  store: StoreApi<RecordingState>;
  settings: PersistedStore<RecordingSettings>;
  /** The route and workout of the next ride. */
  selection: PersistedStore<RideSelection>;
  locationAccess: LocationAccessStore;
  updateSelection: (change: Partial<RideSelection>) => void;
  startRide: (options?: { workoutId?: string | null }) => Promise<void>;
  pauseRide: () => Promise<void>;
  /** Continues a paused, stopped or interrupted ride. */
  resumeRide: () => Promise<void>;
  stopRide: () => Promise<void>;
  /** Queues the stopped ride for upload. If that fails, it rejects and keeps the ride. */
  saveRide: (title: string | null) => Promise<void>;
  discardRide: () => Promise<void>;
  /** At most 2,000 points, in constant time. */
  getTrack: () => Position[][];
  handleFixes: (fixes: Fix[]) => Promise<void>;
}

export async function loadRecordingService(
  context: AccountContext,
  { sensors, rides }: { sensors: SensorService; rides: RideService },
): Promise<RecordingService> {
  const { accountStorage, clock, database, lifecycle, links, native } = context;
  const settings = createPersistedStore<RecordingSettings>(accountStorage, 'recording', {
    isIndoor: false,
    keepsScreenAwake: false,
    forcesLightTheme: false,
    backgroundDisclosure: null,
  });
  const selection = createPersistedStore<RideSelection>(accountStorage, 'rideSelection', {
    route: null,
    workout: null,
  });
  const locationAccess = createLocationAccessStore(native.location);
  const activeRide = createActiveRideStore(context);
  const { commitChange, handleFixes } = createRideInputs(
    context,
    activeRide,
    sensors,
    locationAccess,
  );
  const saveMutex = new Mutex();

  async function recoverRide(storedRide: StoredRide): Promise<void> {
    const ride = restoreActiveRide(storedRide);
    activeRide.setRide(ride);
    activeRide.publishState();
    if (links.getState().pendingPath === null) {
      links.openPath(RIDE_TAB_PATH);
    }
    if (ride.phase === 'interrupted' && !ride.isInterruptionNotified) {
      ride.isInterruptionNotified = true;
      await showRideNotification(context, 'interrupted');
      await activeRide.flushRide();
    }
  }

  async function startRide({
    workoutId = null,
  }: { workoutId?: string | null } = {}): Promise<void> {
    if (!activeRide.getRide()) {
      const { isIndoor } = settings.getState();
      const details = {
        id: randomUUID(),
        timeZone: native.system.getTimeZone(),
        isIndoor,
        workoutId,
      };
      activeRide.setRide(createActiveRide(details, clock.getTimeMs()));
      await commitChange();
    }
  }

  async function pauseRide(): Promise<void> {
    const ride = activeRide.getRide();
    if (ride?.phase === 'running') {
      ride.recorder.pauseAt(clock.getTimeMs());
      await commitChange();
    }
  }

  async function resumeRide(): Promise<void> {
    const ride = activeRide.getRide();
    if (ride && canResume(ride)) {
      ride.recorder.resumeAt(clock.getTimeMs());
      ride.phase = 'running';
      await commitChange();
    }
  }

  async function stopRide(): Promise<void> {
    const ride = activeRide.getRide();
    if (ride?.phase === 'running' || ride?.phase === 'interrupted') {
      ride.recorder.pauseAt(clock.getTimeMs());
      ride.phase = 'stopped';
      await commitChange();
    }
  }

  async function saveRide(title: string | null): Promise<void> {
    const ride = activeRide.getRide();
    if (ride?.phase !== 'stopped' && ride?.phase !== 'saving') {
      return;
    }
    const previousPhase = ride.phase;
    ride.phase = 'saving';
    await activeRide.flushRide();
    try {
      const { isIndoor, ...stoppedRide } = getStoppedRide(ride);
      await rides.saveRide({ ...stoppedRide, title });
    } catch (error) {
      ride.phase = previousPhase;
      await activeRide.flushRide();
      throw error;
    }
    await activeRide.deleteRide();
  }

  async function discardRide(): Promise<void> {
    await stopRide();
    await activeRide.deleteRide();
  }

  // The ride stays in this account's database, and is offered again at its next sign-in.
  lifecycle.onClose(stopRide);
  await Promise.all([settings.hydration, selection.hydration]);
  const storedRide = await findActiveRide(database);
  if (storedRide) {
    await recoverRide(storedRide);
  }

  return {
    store: activeRide.store,
    settings,
    selection,
    locationAccess,
    updateSelection: selection.setState,
    startRide,
    pauseRide,
    resumeRide,
    stopRide,
    saveRide: (title) => saveMutex.runExclusive(() => saveRide(title)),
    discardRide: () => saveMutex.runExclusive(discardRide),
    getTrack: () => activeRide.getRide()?.recorder.getTrack() ?? [],
    handleFixes,
  };
}
