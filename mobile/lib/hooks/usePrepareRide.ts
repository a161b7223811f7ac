import type { RideSelection } from '@bunchline/core/recorder/rideGuide.ts';
import { RIDE_TAB_PATH } from '#mobile/lib/services/recording/rideNotifications.ts';

import { useAccount } from './useAccount.ts';

/** Returns a function that selects a route, a workout or both, and opens the Ride tab. */
export function usePrepareRide(): (selection: Partial<RideSelection>) => void {
  const { links, recording } = useAccount();
  return (selection) => {
    void recording.updateSelection(selection);
    links.openPath(RIDE_TAB_PATH);
  };
}
