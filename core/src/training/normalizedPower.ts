import { getMean, getTrailingMeans } from '#core/statistics.ts';

export const NP_WINDOW_S = 30;

/** NP over the full 30 s windows of one reading per second; null below 30 readings. */
export function getNormalizedPowerW(powersW: readonly number[]): number | null {
  const fullWindowMeansW = getTrailingMeans(powersW, NP_WINDOW_S).slice(NP_WINDOW_S - 1);
  const meanFourthPower = getMean(fullWindowMeansW.map((meanW) => meanW ** 4));
  return meanFourthPower === null ? null : Math.sqrt(Math.sqrt(meanFourthPower));
}
