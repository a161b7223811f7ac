import { getDistanceM, type Position } from '@bunchline/core/geo/haversine.ts';
import type { Colors } from '#mobile/constants/palette.ts';
import type { LineOverlay, MarkerOverlay } from '#mobile/lib/native/map.tsx';

import { MarkerSymbol, type MapMarker } from './MarkerSymbol.tsx';
import type { Segments } from './projection.ts';

const LINE_WIDTH = 4;
const CASING_WIDTH = 8;
/** A finish this close to the start is a loop's, and would cover the start marker. */
const MAX_LOOP_GAP_M = 100;

/** Under a track, the route is wider, so that it stays visible on both sides. */
export function createLineOverlays(
  route: Segments,
  track: Segments,
  outline: readonly Position[],
  colors: Colors,
): LineOverlay[] {
  const casingColor = colors.surfaceContainer;
  const extraWidth = track.length > 0 ? LINE_WIDTH : 0;
  return [
    { id: 'track-casing', segments: track, color: casingColor, width: CASING_WIDTH },
    { id: 'route-casing', segments: route, color: casingColor, width: CASING_WIDTH + extraWidth },
    { id: 'route', segments: route, color: colors.info, width: LINE_WIDTH + extraWidth },
    { id: 'track', segments: track, color: colors.primary, width: LINE_WIDTH },
    { id: 'outline', segments: [outline], color: colors.primary, width: LINE_WIDTH },
  ].filter(({ segments }) => segments.some((segment) => segment.length > 0));
}

/** The start and finish of the route, or else of the track, which has no finish while it grows. */
function createEndMarkers(route: Segments, track: Segments, isLive: boolean): MapMarker[] {
  const line = route.length > 0 ? route : track;
  const start = line[0]?.[0];
  const finish = line.at(-1)?.at(-1);
  if (!start || !finish) {
    return [];
  }
  const startMarker: MapMarker = { id: 'start', kind: 'start', position: start };
  const hasFinish = (line === route || !isLive) && getDistanceM(start, finish) > MAX_LOOP_GAP_M;
  return hasFinish
    ? [{ id: 'finish', kind: 'finish', position: finish }, startMarker]
    : [startMarker];
}

export function createMarkerOverlays(
  route: Segments,
  track: Segments,
  riderPosition: Position | null,
  customMarkers: readonly MapMarker[],
): MarkerOverlay[] {
  const markers = [...createEndMarkers(route, track, riderPosition !== null), ...customMarkers];
  if (riderPosition) {
    markers.push({ id: 'rider', kind: 'rider', position: riderPosition });
  }
  return markers.map((marker) => ({
    id: marker.id,
    position: marker.position,
    symbol: <MarkerSymbol marker={marker} />,
  }));
}
