import { MAX_ROUTE_NAME_LENGTH, MAX_ROUTE_POINT_COUNT } from '@bunchline/core/contract/routes.ts';
import { escapeXmlText } from '@bunchline/core/formats/xml.ts';
import type { RawPoint } from '@bunchline/core/geo/analyzeCourse.ts';
import { RequestError } from '#server/errors.ts';

import { normalizeName } from './normalizeName.ts';
import { readGpx } from './readGpx.ts';

const FALLBACK_NAME = 'Route';

export interface RouteFile {
  name: string;
  segments: RawPoint[][];
}

/** Uses the track points if there are any, otherwise the route points. */
export function readRouteGpx(bytes: Uint8Array, fileName = ''): RouteFile {
  if (bytes.length === 0) {
    throw new RequestError(422, 'empty_file', 'The file has 0 bytes');
  }
  const gpx = readGpx(bytes, { maxPointCount: MAX_ROUTE_POINT_COUNT });
  const segments = [gpx.tracks, gpx.routes]
    .map((paths) => paths.flatMap((path) => path.segments))
    .find((candidates) => candidates.length > 0);
  if (!segments) {
    throw gpx.waypointCount > 0
      ? new RequestError(422, 'waypoints_only', 'The file has wpt elements but no trkpt or rtept')
      : new RequestError(422, 'no_distance', 'The file has no trkpt or rtept');
  }

  const names = [gpx, ...gpx.tracks, ...gpx.routes].map((element) => element.name);
  names.push(fileName.replace(/(\.gpx)?(\.xml)?$/i, ''));
  const name = names.map((text) => normalizeName(text, MAX_ROUTE_NAME_LENGTH)).find(Boolean);
  return { name: name ?? FALLBACK_NAME, segments };
}

function writeTrackPoint({ lat, lon, ele }: RawPoint): string {
  const elevation = Number.isNaN(ele) ? '' : `<ele>${ele}</ele>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${elevation}</trkpt>\n`;
}

/** Writes a track without times, which head units and route planners import as a course. */
export function writeRouteGpx({ name, segments }: RouteFile): string {
  const nameElement = `<name>${escapeXmlText(name)}</name>`;
  const segmentElements = segments.map(
    (points) => `<trkseg>\n${points.map(writeTrackPoint).join('')}</trkseg>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bunchline" xmlns="http://www.topografix.com/GPX/1/1">
<metadata>${nameElement}</metadata>
<trk>
${nameElement}
<type>cycling</type>
${segmentElements.join('\n')}
</trk>
</gpx>
`;
}
