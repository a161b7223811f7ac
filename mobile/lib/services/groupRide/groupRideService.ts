import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import { POSITION_INTERVAL_MS } from '@bunchline/core/contract/livePositions.ts';
import type { Route } from '@bunchline/core/contract/routes.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { ProfileService } from '#mobile/lib/services/profile.ts';
import type { RecordingService } from '#mobile/lib/services/recording/recordingService.ts';
import {
  isRideInProgress,
  type RecordingState,
} from '#mobile/lib/services/recording/recordingState.ts';
import { createPersistedStore } from '#mobile/lib/stores/persistedStore.ts';

import { announceFinish } from './announcements.ts';
import {
  type EventIdentity,
  type GroupRideSettings,
  type GroupRideState,
  INITIAL_GROUP_RIDE_STATE,
} from './groupRideState.ts';
import { LIVE_RIDERS_KEY } from './liveRiderCache.ts';
import { exchangePositions } from './positionExchange.ts';
import { createShareEnds } from './shareEnds.ts';

/** Position sharing and dropped-rider alerts. The recorder's events drive both; there is no timer. */
export interface GroupRideService {
  store: StoreApi<GroupRideState>;
  settings: StoreApi<GroupRideSettings>;
  /** Selects the event's course. It does not turn sharing on. */
  joinEvent: (event: EventIdentity, course: Route | null) => Promise<void>;
  leaveEvent: () => void;
  startSharing: () => void;
  stopSharing: () => void;
  /** Whether sharing or alerts are on. */
  needsSession: () => boolean;
}

export async function loadGroupRideService(
  context: AccountContext,
  { profile, recording }: { profile: ProfileService; recording: RecordingService },
): Promise<GroupRideService> {
  const { accountStorage, lifecycle, queryClient, reportError } = context;
  const store = createPersistedStore(accountStorage, 'groupRide', INITIAL_GROUP_RIDE_STATE);
  const settings = createPersistedStore<GroupRideSettings>(accountStorage, 'groupRideSettings', {
    zoneCenter: null,
    hasDecidedOnZone: false,
    hasDropAlerts: false,
  });
  const { enqueueEnd, sendQueuedEnds } = createShareEnds(context);
  let lastRequestTimeMs = -Infinity;
  let isRequestPending = false;

  function needsSession(): boolean {
    return store.getState().shareId !== null || settings.getState().hasDropAlerts;
  }

  function stopSharing(): void {
    const { shareId } = store.getState();
    if (shareId) {
      enqueueEnd(shareId).catch(reportError);
      store.setState({ shareId: null });
    }
  }

  function resetState(): void {
    stopSharing();
    store.setState(INITIAL_GROUP_RIDE_STATE);
  }

  async function sendRequests(): Promise<void> {
    await sendQueuedEnds();
    if (needsSession()) {
      await exchangePositions(context, { store, settings, profile, recording });
    }
  }

  /** A position that is due during a request is skipped, and a failed one is not repeated. */
  function sendDueRequests(timeMs: number): void {
    if (isRequestPending || Math.abs(timeMs - lastRequestTimeMs) < POSITION_INTERVAL_MS) {
      return;
    }
    lastRequestTimeMs = timeMs;
    isRequestPending = true;
    void sendRequests()
      .catch(reportError)
      .finally(() => {
        isRequestPending = false;
      });
  }

  function handleRideChange(ride: RecordingState, previous: RecordingState): void {
    const hasJustFinished =
      ride.routeProgress?.status === 'finished' && previous.routeProgress?.status !== 'finished';
    if (hasJustFinished && store.getState().shareId) {
      stopSharing();
      announceFinish(context);
    }
    if (ride.status === 'stopped' && previous.status !== 'stopped') {
      stopSharing();
    } else if (ride.status === 'idle' && previous.status !== 'idle') {
      resetState();
    } else if (isRideInProgress(ride.status) && !ride.details?.isIndoor) {
      sendDueRequests(ride.timeMs);
    }
  }

  const joinEvent: GroupRideService['joinEvent'] = async ({ id, name, kind }, course) => {
    store.setState({ event: { id, name, kind, start: course?.points[0] ?? null } });
    recording.settings.setState({ isIndoor: false });
    // Selecting the route of the ride in progress again would restart it.
    if (course && course.id !== recording.store.getState().route?.id) {
      await recording.updateSelection({ route: course });
    }
  };

  queryClient.setQueryDefaults(LIVE_RIDERS_KEY, { meta: { isPersisted: false } });
  await Promise.all([store.hydration, settings.hydration]);
  // Only a ride that the end of the process interrupted keeps sharing.
  const { status } = recording.store.getState();
  if (status === 'idle') {
    resetState();
  } else if (status === 'stopped') {
    stopSharing();
  }
  recording.store.subscribe(handleRideChange);
  lifecycle.onTeamLeft(resetState);

  return {
    store,
    settings,
    joinEvent,
    leaveEvent: () => store.setState({ event: null }),
    startSharing: () => store.setState(({ shareId }) => ({ shareId: shareId ?? randomUUID() })),
    stopSharing,
    needsSession,
  };
}
