import { createCourseOutline } from '@bunchline/core/geo/courseOutline.ts';
import { writeRouteGpx } from '#server/formats/routeGpx.ts';

import { parseRoute } from './parseRoute.ts';
import { decodePointStream, encodePointStream } from './pointStream.ts';
import type { RouteContent } from './queries.ts';

function processRouteUpload(bytes: Uint8Array, fileName?: string): RouteContent {
  const { name, segments, course } = parseRoute(bytes, fileName);
  const { pointCount, distanceM, ascentM, maxGradePct, ...geometry } = course;
  return {
    name,
    pointCount,
    distanceM,
    ascentM,
    maxGradePct,
    outline: JSON.stringify(createCourseOutline(course)),
    geometry: JSON.stringify(geometry),
    stream: encodePointStream(segments),
  };
}

function createRouteGpx(stream: Uint8Array, name: string): Uint8Array {
  return Buffer.from(writeRouteGpx({ name, segments: decodePointStream(stream) }));
}

/** Everything that reads every point of a route runs in the worker pool. */
export const routeTasks = { processRouteUpload, createRouteGpx };
