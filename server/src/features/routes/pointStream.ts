import type { RideSample } from '@bunchline/core/contract/rides.ts';
import type { RawPoint } from '@bunchline/core/geo/analyzeCourse.ts';
import { hasPosition, sanitizeSample, splitTimerIntervals } from '@bunchline/core/rides/samples.ts';
import { decodeSampleStream, encodeSampleStream } from '#server/features/rides/sampleStream.ts';

/** Uses the format of a ride's samples: `t` counts the points, and skips one after each segment. */
export function encodePointStream(segments: readonly (readonly RawPoint[])[]): Uint8Array {
  const samples: RideSample[] = [];
  segments.forEach((segment, segmentIndex) => {
    for (const { lat, lon, ele } of segment) {
      samples.push(sanitizeSample({ t: samples.length + segmentIndex, lat, lon, altM: ele }));
    }
  });
  return encodeSampleStream(samples);
}

export function decodePointStream(stream: Uint8Array): RawPoint[][] {
  return splitTimerIntervals(decodeSampleStream(stream)).map((samples) =>
    samples.filter(hasPosition).map(({ lat, lon, altM = NaN }) => ({ lat, lon, ele: altM })),
  );
}
