import type {
  Ride,
  RideAnalysis,
  RideSeries,
  TrainingSettings,
} from '@bunchline/core/contract/rides.ts';
import { analyzeRide } from '@bunchline/core/rides/analyzeRide.ts';
import { createRide } from '@bunchline/core/rides/createRide.ts';
import { getRideSeries, getRideTrack } from '@bunchline/core/rides/rideSeries.ts';
import { hasPosition, sanitizeSample } from '@bunchline/core/rides/samples.ts';
import { RequestError } from '#server/errors.ts';
import { writeRideGpx, type GpxMetadata } from '#server/formats/rideGpx.ts';

import { parseRideUpload } from './parseRideUpload.ts';
import { decodeSampleStream, encodeSampleStream } from './sampleStream.ts';

interface RideUpload {
  id: string;
  userId: string;
  body: Uint8Array;
  settings: TrainingSettings;
  nowMs: number;
}

function processRideUpload({ id, userId, body, settings, nowMs }: RideUpload): {
  ride: Ride;
  stream: Uint8Array;
} {
  const request = parseRideUpload(body, nowMs);
  const samples = request.samples.map(sanitizeSample);
  return {
    ride: createRide(
      { ...request, id, userId },
      analyzeRide(samples, settings),
      getRideTrack(samples),
    ),
    stream: encodeSampleStream(samples),
  };
}

/** Keeps the ride's distance and ascent, which no setting affects. */
function reanalyzeRide(stream: Uint8Array, ride: Ride, settings: TrainingSettings): RideAnalysis {
  return analyzeRide(decodeSampleStream(stream), settings, ride);
}

function createRideSeries(stream: Uint8Array): RideSeries {
  return getRideSeries(decodeSampleStream(stream));
}

function createRideGpx(stream: Uint8Array, metadata: GpxMetadata): Uint8Array {
  const samples = decodeSampleStream(stream);
  if (!samples.some(hasPosition)) {
    throw new RequestError(409, 'ride_has_no_track', 'GPX requires a ride with positions');
  }
  return Buffer.from(writeRideGpx(samples, metadata));
}

/** Everything that reads a ride's samples runs in the worker pool. */
export const rideTasks = { processRideUpload, reanalyzeRide, createRideSeries, createRideGpx };
