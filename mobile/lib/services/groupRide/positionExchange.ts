import type { StoreApi } from 'zustand';

import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { detectDroppedRiders } from '@bunchline/core/groupRide/droppedRiders.ts';
import { estimateRouteDistanceM, hasSignal } from '@bunchline/core/groupRide/liveRiders.ts';
import type { ApiClient } from '#mobile/lib/api/client.ts';
import { fetchLiveRiders, sendPosition } from '#mobile/lib/api/livePositions.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { ProfileService } from '#mobile/lib/services/profile.ts';
import type { RecordingService } from '#mobile/lib/services/recording/recordingService.ts';
import { isRideInProgress } from '#mobile/lib/services/recording/recordingState.ts';

import { announceDroppedRiders } from './announcements.ts';
import {
  getOwnPosition,
  getVisibility,
  type GroupRideSettings,
  type GroupRideState,
} from './groupRideState.ts';
import { LIVE_RIDERS_KEY, type LiveRiderSnapshot } from './liveRiderCache.ts';

interface ExchangeDependencies {
  store: StoreApi<GroupRideState>;
  settings: StoreApi<GroupRideSettings>;
  profile: ProfileService;
  recording: RecordingService;
}

function checkForDroppedRiders(
  context: AccountContext,
  { store, settings, profile, recording }: ExchangeDependencies,
  teammates: LiveRider[],
): void {
  const ride = recording.store.getState();
  if (!isRideInProgress(ride.status)) {
    return;
  }
  const state = store.getState();
  const { trackedRiders, alerts } = detectDroppedRiders(state.trackedRiders, {
    timeMs: ride.timeMs,
    ownPosition: getOwnPosition(ride, state.event),
    teammates,
  });
  store.setState({ trackedRiders });
  if (alerts.length > 0 && settings.getState().hasDropAlerts) {
    announceDroppedRiders(context, alerts, profile.user.getState().units);
  }
}

/** Not in a race, where riders with different start times meet on different laps. */
function joinGroupLap({ store, recording }: ExchangeDependencies, teammates: LiveRider[]): void {
  const { event } = store.getState();
  const { route } = recording.store.getState();
  if (event?.kind === 'group_ride') {
    const group = teammates.filter(
      ({ eventId, routeId }) => eventId === event.id && routeId === route?.id,
    );
    recording.joinGroupLap(group.flatMap((rider) => estimateRouteDistanceM(rider) ?? []));
  }
}

/** Without a current fix nothing is sent, so the last position ages and shows as lost signal. */
function requestTeammates(
  api: ApiClient,
  { store, settings, recording }: ExchangeDependencies,
): Promise<LiveRider[]> {
  const { event, shareId } = store.getState();
  const ride = recording.store.getState();
  const position = getOwnPosition(ride, event);
  if (!shareId || !position) {
    return fetchLiveRiders(api);
  }
  if (getVisibility(ride, event, settings.getState().zoneCenter) !== 'visible') {
    return sendPosition(api, shareId, null);
  }
  return hasSignal(position) ? sendPosition(api, shareId, position) : fetchLiveRiders(api);
}

/**
 * Sends the rider's position, if it is shared, and receives the teammates'. It uses HTTP because the
 * socket needs mounted screens.
 */
export async function exchangePositions(
  context: AccountContext,
  dependencies: ExchangeDependencies,
): Promise<void> {
  const teammates = await requestTeammates(context.api, dependencies);
  const snapshot: LiveRiderSnapshot = { teammates, receivedAtMs: context.clock.getTimeMs() };
  context.queryClient.setQueryData(LIVE_RIDERS_KEY, snapshot);
  checkForDroppedRiders(context, dependencies, teammates);
  joinGroupLap(dependencies, teammates);
}
