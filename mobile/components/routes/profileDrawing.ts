import type { ProfilePoint } from '@bunchline/core/contract/routes.ts';
import { getMean } from '@bunchline/core/statistics.ts';
import type { ColorStops } from '#mobile/components/charts/series.ts';
import { GRADIENT_BANDS } from '#mobile/constants/dataColors.ts';

/** Narrower sections blur into each other on a phone. */
const MAX_SECTION_COUNT = 150;
/** Keeps a flat route from looking mountainous. */
const MIN_ELEVATION_SPAN_M = 100;

export function getGradeColor(gradePct: number): string {
  const bands = GRADIENT_BANDS.filter(({ minGradePct }) => gradePct >= minGradePct);
  return (bands.at(-1) ?? GRADIENT_BANDS[0]).color;
}

/** Colours each section of the profile by its mean gradient, with hard edges between sections. */
export function createGradeStops(profile: readonly ProfilePoint[]): ColorStops {
  const distanceM = profile.at(-1)?.distanceM ?? 0;
  const stride = Math.ceil(profile.length / MAX_SECTION_COUNT);
  const stops: ColorStops = { colors: [], positions: [] };
  for (let index = 0; index < profile.length - 1; index += stride) {
    const section = profile.slice(index, index + stride + 1);
    const color = getGradeColor(getMean(section.map(({ gradePct }) => gradePct)) ?? 0);
    const startPosition = stops.positions.at(-1) ?? 0;
    const endPosition = (section.at(-1)?.distanceM ?? 0) / distanceM;
    if (color === stops.colors.at(-1)) {
      stops.positions[stops.positions.length - 1] = endPosition;
    } else {
      stops.colors.push(color, color);
      stops.positions.push(startPosition, endPosition);
    }
  }
  return stops;
}

/** `topM` is the upper edge of a chart whose lower edge is `lowestM`. */
export function getElevationRange(
  profile: readonly ProfilePoint[],
): Record<'lowestM' | 'highestM' | 'topM', number> {
  const elevationsM = profile.map(({ elevationM }) => elevationM);
  const lowestM = Math.min(...elevationsM);
  const highestM = Math.max(...elevationsM);
  return { lowestM, highestM, topM: Math.max(highestM, lowestM + MIN_ELEVATION_SPAN_M) };
}
