import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import type { Fix } from '@bunchline/core/recorder/fix.ts';
import { EMPTY_SELECTION, type RideSelection } from '@bunchline/core/recorder/rideGuide.ts';
import { findActiveRide, type StoredRide } from '#mobile/lib/database/activeRide.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { ProfileService } from '#mobile/lib/services/profile.ts';
import type { RideService } from '#mobile/lib/services/rides/rideService.ts';
import type { SensorService } from '#mobile/lib/services/sensors/sensorService.ts';
import { createPersistedStore, type PersistedStore } from '#mobile/lib/stores/persistedStore.ts';

import {
  type ActiveRide,
  canResume,
  changeSelection,
  createActiveRide,
  restoreActiveRide,
  type SeekDirection,
  seekWorkout,
} from './activeRide.ts';
import { createActiveRideStore } from './activeRideStore.ts';
import { createLocationAccessStore, type LocationAccessStore } from './locationAccess.ts';
import { getStoppedRide, isRideInProgress, type RecordingState } from './recordingState.ts';
import { subscribeToCues } from './rideCues.ts';
import { createRideInputs } from './rideInputs.ts';
import { RIDE_TAB_PATH, showRideNotification } from './rideNotifications.ts';

export interface RecordingSettings {
  isIndoor: boolean;
  keepsScreenAwake: boolean;
  forcesLightTheme: boolean;
  speaksCues: boolean;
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
  /** Changes the ride in progress, or else `selection`. A route waits for an outdoor ride. */
  updateSelection: (change: Partial<RideSelection>) => Promise<void>;
  seekWorkout: (direction: SeekDirection) => Promise<void>;
  /** Takes effect with the next fix. `groupDistancesM` are along the route of the ride. */
  joinGroupLap: (groupDistancesM: number[]) => void;
  startRide: () => Promise<void>;
  pauseRide: () => Promise<void>;
  /** Continues a paused, stopped or interrupted ride. */
  resumeRide: () => Promise<void>;
  stopRide: () => Promise<void>;
  /** Queues the stopped ride for upload. If that fails, it rejects and keeps the ride. */
  saveRide: (title: string | null, uploadToStrava?: boolean) => Promise<void>;
  discardRide: () => Promise<void>;
  /** At most 2,000 points, in constant time. */
  getTrack: () => Position[][];
  handleFixes: (fixes: Fix[]) => Promise<void>;
}

export async function loadRecordingService(
  context: AccountContext,
  {
    profile,
    sensors,
    rides,
  }: { profile: ProfileService; sensors: SensorService; rides: RideService },
): Promise<RecordingService> {
  const { accountStorage, clock, database, lifecycle, links, native } = context;
  const settings = createPersistedStore<RecordingSettings>(accountStorage, 'recording', {
    isIndoor: false,
    keepsScreenAwake: false,
    forcesLightTheme: false,
    speaksCues: false,
    backgroundDisclosure: null,
  });
  const selection = createPersistedStore<RideSelection>(
    accountStorage,
    'rideSelection',
    EMPTY_SELECTION,
  );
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

  async function startRide(): Promise<void> {
    if (!activeRide.getRide()) {
      const { isIndoor } = settings.getState();
      const { route, workout } = selection.getState();
      const details = { id: randomUUID(), timeZone: native.system.getTimeZone(), isIndoor };
      const rideSelection = { route: isIndoor ? null : route, workout };
      activeRide.setRide(createActiveRide(details, rideSelection, clock.getTimeMs()));
      selection.setState({ route: isIndoor ? route : null, workout: null });
      await commitChange();
    }
  }

  /** Applies `change` to the ride in progress, if there is one. */
  async function changeRide(change: (ride: ActiveRide, timeMs: number) => void): Promise<void> {
    const ride = activeRide.getRide();
    if (ride?.phase === 'running') {
      change(ride, clock.getTimeMs());
      await commitChange();
    }
  }

  async function updateSelection(change: Partial<RideSelection>): Promise<void> {
    const { status, details } = activeRide.store.getState();
    if (isRideInProgress(status) && !(change.route && details?.isIndoor)) {
      await changeRide((ride, timeMs) => changeSelection(ride, change, timeMs));
      return;
    }
    selection.setState(change);
    if (change.route) {
      settings.setState({ isIndoor: false });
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

  async function saveRide(title: string | null, uploadToStrava?: boolean): Promise<void> {
    const ride = activeRide.getRide();
    if (ride?.phase !== 'stopped' && ride?.phase !== 'saving') {
      return;
    }
    const previousPhase = ride.phase;
    ride.phase = 'saving';
    await activeRide.flushRide();
    try {
      const { isIndoor, ...stoppedRide } = getStoppedRide(ride);
      await rides.saveRide({ ...stoppedRide, title, uploadToStrava });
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

  subscribeToCues(context, activeRide.store, () => ({
    speaksCues: settings.getState().speaksCues,
    ftpW: profile.user.getState().ftpW,
  }));
  lifecycle.onTeamLeft(() => selection.setState(EMPTY_SELECTION));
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
    updateSelection,
    seekWorkout: (direction) => changeRide((ride, timeMs) => seekWorkout(ride, direction, timeMs)),
    joinGroupLap: (groupDistancesM) => activeRide.getRide()?.guide.joinGroupLap(groupDistancesM),
    startRide,
    pauseRide: () => changeRide(({ recorder }, timeMs) => recorder.pauseAt(timeMs)),
    resumeRide,
    stopRide,
    saveRide: (title, uploadToStrava) =>
      saveMutex.runExclusive(() => saveRide(title, uploadToStrava)),
    discardRide: () => saveMutex.runExclusive(discardRide),
    getTrack: () => activeRide.getRide()?.recorder.getTrack() ?? [],
    handleFixes,
  };
}
