import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { hasSignal } from '@bunchline/core/groupRide/liveRiders.ts';
import type { MapMarker } from '#mobile/components/map/MarkerSymbol.tsx';
import { getRiderName } from '#mobile/lib/services/groupRide/riderName.ts';

export function createTeammateMarker(rider: LiveRider): MapMarker {
  return {
    // A marker's new appearance needs a new id.
    id: `${rider.userId}-${hasSignal(rider)}`,
    kind: 'teammate',
    position: rider,
    name: getRiderName(rider),
    hasSignal: hasSignal(rider),
  };
}
