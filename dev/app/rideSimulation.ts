import type { Route } from '@bunchline/core/contract/routes.ts';
import { getPositionAt, getProfilePointAt } from '@bunchline/core/geo/course.ts';
import type { Unsubscribe } from '@bunchline/mobile/lib/native/subscription.ts';
import type { AppServices } from '@bunchline/mobile/lib/services/appServices.ts';
import type { RecordingState } from '@bunchline/mobile/lib/services/recording/recordingState.ts';
import {
  createPersistedStore,
  type PersistedStore,
} from '@bunchline/mobile/lib/stores/persistedStore.ts';
import { COURSE_STEP_M } from '#dev/simulation/generateCourse.ts';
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

function playRoute(player: RidePlayer, { distanceM, points, profile }: Route): void {
  const course = Array.from({ length: Math.ceil(distanceM / COURSE_STEP_M) + 1 }, (_, index) => ({
    ...getPositionAt(points, index * COURSE_STEP_M),
    ele: profile ? getProfilePointAt(profile, index * COURSE_STEP_M).elevationM : 0,
  }));
  player.setSamples(generateRide({ seed: 1, course, distanceM, gpsNoiseM: 1 }));
}

/**
 * Makes the simulated rider take the selected route, set off at Start, and wait while the ride is
 * paused or unsaved.
 */
export function followRecording(
  player: RidePlayer,
  { deviceStorage, session }: AppServices,
): PersistedStore<SimulationSettings> {
  const settings = createPersistedStore<SimulationSettings>(deviceStorage, 'simulation', {
    speed: 1,
    lastRideEndMs: 0,
  });
  let rideId: string | undefined;
  let routeId: string | undefined;
  let subscriptions: Unsubscribe[] = [];

  function handleRoute(route: Route | null): void {
    if (route && route.id !== routeId) {
      routeId = route.id;
      playRoute(player, route);
    }
  }

  function handleRecording({ status, details, route, timeMs, unpausedMs }: RecordingState): void {
    if (details?.id !== rideId) {
      rideId = details?.id;
      handleRoute(route);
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
      const { selection, store } = state.account.recording;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [
        selection.subscribe(({ route }) => handleRoute(route)),
        store.subscribe(handleRecording),
      ];
      handleRoute(selection.getState().route);
      handleRecording(store.getState());
    }
  });
  return settings;
}
