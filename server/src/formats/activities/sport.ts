import type { RawSample } from '@bunchline/core/contract/rides.ts';

import { ImportError } from './activity.ts';

/** GPX has no fixed names. The numbers are those of older Strava exports. */
const CYCLING_PATTERN =
  /bik|cycl|cicl|ride|mtb|bmx|gravel|spin|radfahr|rennrad|v[eé]lo|fiets|^(1|17|18)$/i;
const NON_CYCLING_PATTERN = /motor|horse|transition/i;
const UNSPECIFIC_PATTERN = /^(other|generic|unknown|uncategorized)\b/i;

/**
 * Returns the cycling sessions or tracks of a file, and throws if it has only other sports. A part
 * that names no sport is cycling. Exporters write "other" for swims and hikes as well as for
 * trainer sessions, so that is cycling only if `records` have power.
 */
export function selectCyclingParts<Part extends { sport: string }>(
  parts: Part[],
  records: readonly RawSample[],
): Part[] {
  const hasPower = records.some(({ powerW }) => (powerW ?? 0) > 0);
  const cyclingParts = parts.filter(
    ({ sport }) =>
      sport === '' ||
      (CYCLING_PATTERN.test(sport) && !NON_CYCLING_PATTERN.test(sport)) ||
      (UNSPECIFIC_PATTERN.test(sport) && hasPower),
  );
  if (parts.length > 0 && cyclingParts.length === 0) {
    throw new ImportError('other_sport', 'The sport of the activity is not cycling');
  }
  return cyclingParts;
}
