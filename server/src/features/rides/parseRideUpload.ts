import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import {
  MAX_RIDE_BODY_BYTES,
  MAX_RIDE_SAMPLE_COUNT,
  MAX_RIDE_START_AHEAD_MS,
  saveRideRequestSchema,
  type SaveRideRequest,
} from '@bunchline/core/contract/rides.ts';
import { RequestError } from '#server/errors.ts';

/** Checked first, because Zod validates every element of an array before its length. */
const oversizedRideSchema = z.object({
  samples: z.instanceof(Array).refine((samples) => samples.length > MAX_RIDE_SAMPLE_COUNT),
});

/** By content, because React Native on Android removes Content-Encoding from a binary body. */
function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

function decodeBody(body: Uint8Array): unknown {
  try {
    const bytes = isGzip(body) ? gunzipSync(body, { maxOutputLength: MAX_RIDE_BODY_BYTES }) : body;
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    if (error instanceof RangeError) {
      const message = `Request body exceeds ${MAX_RIDE_BODY_BYTES} bytes after decompression`;
      throw new RequestError(413, 'payload_too_large', message);
    }
    throw new RequestError(400, 'invalid_request', 'Request body is neither JSON nor gzipped JSON');
  }
}

/** Validates the body of `PUT /rides/:rideId`. */
export function parseRideUpload(body: Uint8Array, nowMs: number): SaveRideRequest {
  const json = decodeBody(body);
  if (oversizedRideSchema.safeParse(json).success) {
    const message = `A ride must not exceed ${MAX_RIDE_SAMPLE_COUNT} samples`;
    throw new RequestError(400, 'invalid_request', message);
  }

  const { data: request, error } = saveRideRequestSchema.safeParse(json);
  if (error) {
    const [issue] = error.issues;
    throw new RequestError(
      400,
      'invalid_request',
      `body/${issue?.path.join('/')} ${issue?.message}`,
    );
  }

  const startMs = Date.parse(request.startedAt);
  if (startMs < 0 || startMs > nowMs + MAX_RIDE_START_AHEAD_MS) {
    const message = 'startedAt must be between 1970 and one day from now';
    throw new RequestError(400, 'invalid_start_time', message);
  }
  return request;
}
