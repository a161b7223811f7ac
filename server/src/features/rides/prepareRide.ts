import type { Ride, RideSample } from '@bunchline/core/contract/rides.ts';
import type { RideCoverage } from '@bunchline/core/rides/overlap.ts';
import { getReadings } from '@bunchline/core/rides/samples.ts';
import { getTimerIntervals } from '@bunchline/core/rides/timerIntervals.ts';

import { encodeSampleStream } from './sampleStream.ts';

/** A ride with everything that is stored of its samples, which stay on the worker thread. */
export interface PreparedRide extends Pick<RideCoverage, 'timerIntervals' | 'powerDurationS'> {
  ride: Ride;
  stream: Uint8Array;
}

export function prepareRide(ride: Ride, samples: readonly RideSample[]): PreparedRide {
  const rideStartS = Math.floor(Date.parse(ride.startedAt) / 1000);
  return {
    ride,
    stream: encodeSampleStream(samples),
    timerIntervals: getTimerIntervals(samples).map(({ startS, endS }) => ({
      startS: rideStartS + startS,
      endS: rideStartS + endS,
    })),
    powerDurationS: getReadings(samples, 'powerW').length,
  };
}
