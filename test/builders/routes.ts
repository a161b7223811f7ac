import { randomUUID } from 'node:crypto';

import type { Route } from '@bunchline/core/contract/routes.ts';
import type { RawPoint } from '@bunchline/core/geo/analyzeCourse.ts';
import { METRES_PER_DEGREE } from '@bunchline/core/geo/haversine.ts';
import { requireSuccess, type HttpClient } from '#test/support/httpClient.ts';

const BOUNDARY = 'route-upload-boundary';

/** A line due north from 45° N, 6° E. By default it is 2 km long and climbs at 5%. */
export function buildPoints({
  distanceM = 2000,
  stepM = 10,
  getElevationM = (offsetM: number): number => 100 + 0.05 * offsetM,
} = {}): RawPoint[] {
  return Array.from({ length: Math.round(distanceM / stepM) + 1 }, (_, index) => ({
    lat: 45 + (index * stepM) / METRES_PER_DEGREE,
    lon: 6,
    ele: getElevationM(index * stepM),
  }));
}

export function wrapGpx(content: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${content}\n</gpx>\n`;
}

function buildTrackPoint({ lat, lon, ele }: RawPoint) {
  const elevation = Number.isNaN(ele) ? '' : `<ele>${ele.toFixed(1)}</ele>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${elevation}</trkpt>\n`;
}

/** `name` is inserted as markup. */
export function buildGpx({ name = 'Hill loop', segments = [buildPoints()] } = {}) {
  const content = segments.map(
    (points) => `<trkseg>\n${points.map(buildTrackPoint).join('')}</trkseg>`,
  );
  return wrapGpx(`<trk><name>${name}</name>${content.join('')}</trk>`);
}

/** The body is written out, because Jest's React Native preset replaces FormData. */
export function uploadRouteFile(
  user: Pick<HttpClient, 'sendRequest'>,
  content: string | Uint8Array,
  { id = randomUUID(), fileName = 'route.gpx' }: { id?: string; fileName?: string } = {},
) {
  const header = `Content-Disposition: form-data; name="file"; filename="${fileName}"`;
  const parts = [`--${BOUNDARY}\r\n${header}\r\n\r\n`, content, `\r\n--${BOUNDARY}--\r\n`];
  return user.sendRequest(`/routes/${id}`, {
    method: 'PUT',
    headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    body: Buffer.concat(parts.map((part) => Buffer.from(part))),
  });
}

/** Imports a route through the API. */
export function importRoute(
  user: Pick<HttpClient, 'sendRequest'>,
  options?: Parameters<typeof buildGpx>[0],
): Promise<Route> {
  return requireSuccess(uploadRouteFile(user, buildGpx(options)));
}
