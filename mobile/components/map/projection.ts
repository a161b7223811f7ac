import { clamp } from 'react-native-reanimated';
import type { EdgeInsets } from 'react-native-safe-area-context';

import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type Position,
} from '@bunchline/core/geo/haversine.ts';
import type { MapCamera } from '#mobile/lib/native/map.tsx';

// Web Mercator with Google's zoom levels, so that the tile map and the plain panel share a camera.

export type Segments = readonly (readonly Position[])[];

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  padding: EdgeInsets;
}

export const ZOOM_RANGE = { min: 1, max: 18 };

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85;

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** The distance south of the equator, as a fraction of the world's size. */
function getMercatorY(lat: number): number {
  const latitudeRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return -Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI);
}

/** The offset of `position` from the camera's centre, in screen points. */
export function projectPosition({ lat, lon }: Position, { center, zoom }: MapCamera): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: (wrapLongitude(lon - center.lon) / 360) * worldSize,
    y: (getMercatorY(lat) - getMercatorY(center.lat)) * worldSize,
  };
}

/** The inverse of `projectPosition`. */
export function unprojectPoint({ x, y }: Point, { center, zoom }: MapCamera): Position {
  const worldSize = getWorldSize(zoom);
  const mercatorY = getMercatorY(center.lat) + y / worldSize;
  return {
    lat: Math.atan(Math.sinh(-mercatorY * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(center.lon + (x / worldSize) * 360),
  };
}

export function getMetresPerPoint({ center, zoom }: MapCamera): number {
  const latitudeRadians = clamp(center.lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitudeRadians)) / getWorldSize(zoom);
}

/** The point at which the camera's centre is drawn. */
export function getViewportCenter({ width, height, padding }: Viewport): Point {
  return {
    x: (width + padding.left - padding.right) / 2,
    y: (height + padding.top - padding.bottom) / 2,
  };
}

/** The closest camera that shows all `positions` in an area of this size, or null without any. */
export function fitCamera(
  positions: readonly Position[],
  width: number,
  height: number,
): MapCamera | null {
  const [firstPosition] = positions;
  if (!firstPosition) {
    return null;
  }
  const reference = { center: firstPosition, zoom: 0 };
  const bounds = { left: 0, right: 0, top: 0, bottom: 0 };
  for (const position of positions) {
    const { x, y } = projectPosition(position, reference);
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  const { left, right, top, bottom } = bounds;
  const scale = Math.min(Math.max(width, 1) / (right - left), Math.max(height, 1) / (bottom - top));
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, reference),
    zoom: Math.min(Math.log2(scale), ZOOM_RANGE.max),
  };
}

/** SVG path data, relative to the camera's centre. */
export function createPathData(segments: Segments, camera: MapCamera): string {
  return segments
    .flatMap((segment) =>
      segment.map((position, index) => {
        const { x, y } = projectPosition(position, camera);
        return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
      }),
    )
    .join('');
}
