import type { Unsubscribe } from '@bunchline/mobile/lib/native/subscription.ts';
import type { AppServices } from '@bunchline/mobile/lib/services/appServices.ts';
import type { RecordingState } from '@bunchline/mobile/lib/services/recording/recordingState.ts';
import {
  createPersistedStore,
  type PersistedStore,
} from '@bunchline/mobile/lib/stores/persistedStore.ts';
import { generateRide } from '#dev/simulation/generateRide.ts';
import { createRidePlayer, type RidePlayer } from '#dev/simulation/ridePlayer.ts';

export interface SimulationSettings {
  speed: number;
  /**
   * A sped-up ride ends in the future. The app's clock stays past this time, also after a reload,
   * because the server would merge the next ride into one that it overlaps.
   */
  lastRideEndMs: number;
}

/** Plays a generated 60 km loop with two stops. */
export function createDefaultPlayer(): RidePlayer {
  const stops = [
    { atS: 420, durationS: 35 },
    { atS: 2900, durationS: 90 },
  ];
  return createRidePlayer(generateRide({ seed: 1, distanceM: 60_000, gpsNoiseM: 1, stops }));
}

/** Makes the simulated rider set off at Start, and wait while the ride is paused or unsaved. */
export function followRecording(
  player: RidePlayer,
  { deviceStorage, session }: AppServices,
): PersistedStore<SimulationSettings> {
  const settings = createPersistedStore<SimulationSettings>(deviceStorage, 'simulation', {
    speed: 1,
    lastRideEndMs: 0,
  });
  let rideId: string | undefined;
  let unsubscribeRecording: Unsubscribe | undefined;

  function handleRecording({ status, details, timeMs, unpausedMs }: RecordingState): void {
    if (details?.id !== rideId) {
      rideId = details?.id;
      player.advanceClockTo(timeMs);
      player.seekTo(Math.round(unpausedMs / 1000));
    }
    if (status === 'stopped') {
      settings.setState({ lastRideEndMs: timeMs });
    }
    if (status === 'idle') {
      player.setMode('warmingUp');
    } else {
      player.setMode(status === 'recording' || status === 'autoPaused' ? 'riding' : 'standing');
    }
  }

  settings.subscribe(({ speed, lastRideEndMs }) => {
    player.setSpeed(speed);
    player.advanceClockTo(lastRideEndMs);
  });
  session.store.subscribe((state) => {
    if (state.status === 'signedIn') {
      const { store } = state.account.recording;
      unsubscribeRecording?.();
      unsubscribeRecording = store.subscribe(handleRecording);
      handleRecording(store.getState());
    }
  });
  return settings;
}
