import type { FormHistory } from '@bunchline/core/contract/performance.ts';
import type { SuggestionBasis } from '@bunchline/core/contract/suggestions.ts';
import { addDaysToDate, DAYS_PER_WEEK } from '@bunchline/core/localDate.ts';
import { getMean, getSum } from '@bunchline/core/statistics.ts';
import { getCtlChange, getCurrentForm } from '@bunchline/core/training/form.ts';
import type { RecentRide } from '#server/integrations/suggestionProvider.ts';

/** A day with less riding, such as a short commute, is a rest day. */
const MIN_TRAINING_DAY_DURATION_S = 30 * 60;
const FIRST_HARD_ZONE_INDEX = 3;
/** Seven identical days would otherwise give infinity. */
const MAX_MONOTONY = 10;

export function isTrainingDay(rides: RecentRide[], date: string): boolean {
  const dayRides = rides.filter(({ localDate }) => localDate === date);
  return getSum(dayRides.map(({ durationS }) => durationS)) >= MIN_TRAINING_DAY_DURATION_S;
}

function getZoneTimesS(ride: RecentRide): number[] {
  return ride.powerZoneTimesS ?? ride.hrZoneTimesS ?? [];
}

/** The time in Z4 and above, by power or else by heart rate. */
export function getHardTimeS(rides: RecentRide[]): number {
  return getSum(rides.flatMap((ride) => getZoneTimesS(ride).slice(FIRST_HARD_ZONE_INDEX)));
}

function getHardTimePct(rides: RecentRide[]): number | null {
  const totalTimeS = getSum(rides.flatMap(getZoneTimesS));
  return totalTimeS > 0 ? (getHardTimeS(rides) * 100) / totalTimeS : null;
}

/** Foster's training monotony. */
function getMonotony(dailyTss: number[]): number | null {
  const meanTss = getMean(dailyTss);
  if (!meanTss) {
    return null;
  }
  const variance = getSum(dailyTss.map((tss) => (tss - meanTss) ** 2)) / dailyTss.length;
  return Math.min(meanTss / Math.sqrt(variance), MAX_MONOTONY);
}

function countDaysSinceRest(rides: RecentRide[], date: string): number {
  let dayCount = 0;
  while (isTrainingDay(rides, addDaysToDate(date, -dayCount - 1))) {
    dayCount += 1;
  }
  return dayCount;
}

/** `history` ends today, and `date` is today or tomorrow. */
export function getSuggestionBasis(
  history: FormHistory,
  rides: RecentRide[],
  date: string,
): SuggestionBasis {
  const { date: today, ctl, atl, tsb, isProvisional } = getCurrentForm(history);
  const previousDays = history.items.filter((day) => day.date < date).slice(-DAYS_PER_WEEK);
  return {
    ctl,
    atl,
    tsb: date === today ? tsb : ctl - atl,
    isProvisional,
    rampRate: getSum(previousDays.map(getCtlChange)),
    monotony: getMonotony(previousDays.map(({ tss }) => tss)),
    daysSinceRest: countDaysSinceRest(rides, date),
    rideCount: rides.length,
    hardTimePct: getHardTimePct(rides),
  };
}
