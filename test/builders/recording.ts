import { METRES_PER_DEGREE } from '@bunchline/core/geo/haversine.ts';
import type { Fix } from '@bunchline/core/recorder/fix.ts';

/** An accurate fix `offsetM` along a flat, straight road. */
export function buildFix(timeMs: number, offsetM: number, overrides: Partial<Fix> = {}): Fix {
  const lat = 45 + offsetM / METRES_PER_DEGREE;
  return { timeMs, lat, lon: 6, altM: 400, accuracyM: 5, speedMs: 10, ...overrides };
}
