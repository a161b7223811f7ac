import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type LiveRider, POSITION_INTERVAL_MS } from '@bunchline/core/contract/livePositions.ts';
import { advanceAges } from '@bunchline/core/groupRide/liveRiders.ts';
import { fetchLiveRiders } from '#mobile/lib/api/livePositions.ts';
import { getOwnPosition } from '#mobile/lib/services/groupRide/groupRideState.ts';
import {
  LIVE_RIDERS_KEY,
  type LiveRiderSnapshot,
} from '#mobile/lib/services/groupRide/liveRiderCache.ts';
import { isRideInProgress } from '#mobile/lib/services/recording/recordingState.ts';

import { useAccount } from './useAccount.ts';
import { useCurrentUser } from './useCurrentUser.ts';
import { useGroupRide } from './useGroupRide.ts';
import { useIsScreenVisible } from './useIsScreenVisible.ts';
import { useNowMs } from './useNowMs.ts';
import { useRecording } from './useRecording.ts';

/** Longer than a sharing rider's interval: each reply to their own position restarts the timer. */
const POLL_INTERVAL_MS = POSITION_INTERVAL_MS + 1500;

/** The teammates who are sharing. The socket announces the first one, and polling starts then. */
export function useLiveRiders(): {
  teammates: LiveRider[];
  query: UseQueryResult<LiveRiderSnapshot>;
} {
  const { api, clock } = useAccount();
  const isVisible = useIsScreenVisible();
  const query = useQuery({
    queryKey: LIVE_RIDERS_KEY,
    queryFn: async () => ({
      teammates: await fetchLiveRiders(api),
      receivedAtMs: clock.getTimeMs(),
    }),
    subscribed: isVisible,
    staleTime: POSITION_INTERVAL_MS,
    refetchInterval: ({ state }) => (state.data?.teammates.length ? POLL_INTERVAL_MS : false),
  });
  const { teammates = [], receivedAtMs = 0 } = query.data ?? {};
  const nowMs = useNowMs(isVisible && teammates.length > 0 ? 1000 : undefined);
  return { teammates: advanceAges(teammates, nowMs - receivedAtMs), query };
}

/** The user as this phone's recorder knows them, whether or not they share. Null outside a ride. */
export function useOwnRider(): LiveRider | null {
  const { id: userId, displayName } = useCurrentUser();
  const event = useGroupRide((state) => state.event);
  const ride = useRecording((state) => state);
  const position = isRideInProgress(ride.status) ? getOwnPosition(ride, event) : null;
  return position && { ...position, userId, displayName };
}
