import type {
  Ride,
  RideAnalysis,
  RideSeries,
  SaveRideRequest,
  TrainingSettings,
} from '@bunchline/core/contract/rides.ts';
import { analyzeRide } from '@bunchline/core/rides/analyzeRide.ts';
import { createRide } from '@bunchline/core/rides/createRide.ts';
import { getRideSeries, getRideTrack } from '@bunchline/core/rides/rideSeries.ts';
import { hasPosition, sanitizeSample } from '@bunchline/core/rides/samples.ts';
import { RequestError } from '#server/errors.ts';
import { writeRideFit } from '#server/formats/rideFit.ts';
import { writeRideGpx, type GpxMetadata } from '#server/formats/rideGpx.ts';

import { parseRideUpload } from './parseRideUpload.ts';
import { prepareRide, type PreparedRide } from './prepareRide.ts';
import type { OutdatedRide } from './reanalysisQueries.ts';
import { decodeSampleStream } from './sampleStream.ts';

interface RideUpload {
  id: string;
  userId: string;
  body: Uint8Array;
  settings: TrainingSettings;
  nowMs: number;
}

function processRideUpload({
  id,
  userId,
  body,
  settings,
  nowMs,
}: RideUpload): PreparedRide & Pick<SaveRideRequest, 'uploadToStrava'> {
  const request = parseRideUpload(body, nowMs);
  const samples = request.samples.map(sanitizeSample);
  const analysis = analyzeRide(samples, settings);
  const ride = createRide({ ...request, id, userId }, analysis, getRideTrack(samples));
  return { ...prepareRide(ride, samples), uploadToStrava: request.uploadToStrava };
}

/** Keeps the ride's distance and ascent, which may be an imported file's own. */
function reanalyzeRide(
  stream: Uint8Array,
  { distanceM, ascentM, ...settings }: OutdatedRide,
): RideAnalysis {
  return analyzeRide(decodeSampleStream(stream), settings, { distanceM, ascentM });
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

/** A file with every sample of the ride. GPX cannot hold a sample without a position. */
function createRideFile(
  stream: Uint8Array,
  ride: Ride,
): { format: 'gpx' | 'fit'; content: Uint8Array } {
  const samples = decodeSampleStream(stream);
  if (!samples.every(hasPosition)) {
    return { format: 'fit', content: writeRideFit(samples, ride) };
  }
  const gpx = writeRideGpx(samples, { name: ride.title ?? '', startedAt: ride.startedAt });
  return { format: 'gpx', content: Buffer.from(gpx) };
}

/** Everything that reads a ride's samples runs in the worker pool. */
export const rideTasks = {
  processRideUpload,
  reanalyzeRide,
  createRideSeries,
  createRideGpx,
  createRideFile,
};
