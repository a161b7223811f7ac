import type { RideSample } from '#core/contract/rides.ts';

/** A period in which the timer ran. `endS` is exclusive. */
export interface TimerInterval {
  startS: number;
  endS: number;
}

/** The periods in which ascending samples are at most `maxStepS` apart. */
export function getTimerIntervals(
  samples: readonly Pick<RideSample, 't'>[],
  maxStepS = 1,
): TimerInterval[] {
  const intervals: TimerInterval[] = [];
  let interval: TimerInterval | undefined;
  for (const { t } of samples) {
    if (interval && t < interval.endS + maxStepS) {
      interval.endS = t + 1;
    } else {
      interval = { startS: t, endS: t + 1 };
      intervals.push(interval);
    }
  }
  return intervals;
}

/** The periods that are in both lists, ascending. The intervals of one list must be disjoint. */
export function intersectIntervals(
  firstIntervals: readonly TimerInterval[],
  secondIntervals: readonly TimerInterval[],
): TimerInterval[] {
  const intervals = [...firstIntervals, ...secondIntervals].sort((a, b) => a.startS - b.startS);
  const intersections: TimerInterval[] = [];
  let latestEndS = -Infinity;
  for (const { startS, endS } of intervals) {
    intersections.push({ startS, endS: Math.min(endS, latestEndS) });
    latestEndS = Math.max(latestEndS, endS);
  }
  return intersections.filter(({ startS, endS }) => startS < endS);
}

export function getTotalDurationS(intervals: readonly TimerInterval[]): number {
  return intervals.reduce((totalS, { startS, endS }) => totalS + endS - startS, 0);
}
