import { getTrailingMeans } from '#core/statistics.ts';

export const NP_WINDOW_S = 30;

/** NP over the full 30 s windows of one reading per second; null below 30 readings. */
export function getNormalizedPowerW(powersW: readonly number[]): number | null {
  const meansW = getTrailingMeans(powersW, NP_WINDOW_S).subarray(NP_WINDOW_S - 1);
  let fourthPowerSum = 0;
  for (const meanW of meansW) {
    // Multiplying is several times faster than the exponent operator.
    fourthPowerSum += meanW * meanW * meanW * meanW;
  }
  return meansW.length > 0 ? Math.sqrt(Math.sqrt(fourthPowerSum / meansW.length)) : null;
}
