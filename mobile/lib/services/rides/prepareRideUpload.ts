import { gzipSync, strToU8 } from 'fflate';

import type {
  Ride,
  RideSample,
  RideSeries,
  SaveRideRequest,
  TrainingSettings,
} from '@bunchline/core/contract/rides.ts';
import { analyzeRide } from '@bunchline/core/rides/analyzeRide.ts';
import { createRide } from '@bunchline/core/rides/createRide.ts';
import { getRideSeries } from '@bunchline/core/rides/rideSeries.ts';

/** The rider waits for the compression: half of the default level's time, for 9% more bytes. */
const GZIP_LEVEL = 1;

export interface FinishedRide extends SaveRideRequest {
  id: string;
  /** Sanitized. */
  samples: RideSample[];
}

interface PreparedUpload {
  ride: Ride;
  series: RideSeries;
  body: Uint8Array;
}

/** Creates the request body, and what the phone shows of the ride until it is sent. */
export function prepareRideUpload(
  { id, ...request }: FinishedRide,
  user: TrainingSettings & { id: string },
): PreparedUpload {
  const analysis = analyzeRide(request.samples, user);
  const series = getRideSeries(request.samples);
  return {
    ride: createRide({ ...request, id, userId: user.id }, analysis, series.track),
    series,
    body: gzipSync(strToU8(JSON.stringify(request)), { level: GZIP_LEVEL }),
  };
}
