import type { RideSample } from '#core/contract/rides.ts';
import { isPedalling, MIN_MOVING_SPEED_MS } from '#core/rides/rideTotals.ts';

const AUTO_PAUSE_DELAY_S = 5;

/** 3 km/h. */
export const RESUME_SPEED_MS = 3 / 3.6;

export function isAutoPaused(standstillS: number): boolean {
  return standstillS >= AUTO_PAUSE_DELAY_S;
}

/**
 * Returns the length of the standstill after `sample`. An unknown speed neither starts nor ends an
 * auto-pause.
 */
export function countStandstillS(standstillS: number, sample: RideSample): number {
  const { speedMs } = sample;
  const isSlow = isAutoPaused(standstillS)
    ? speedMs === undefined || speedMs < RESUME_SPEED_MS
    : speedMs !== undefined && speedMs < MIN_MOVING_SPEED_MS;
  return isSlow && !isPedalling(sample) ? standstillS + 1 : 0;
}
