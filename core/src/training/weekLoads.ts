import type { WeekLoad } from '#core/contract/performance.ts';
import type { Ride } from '#core/contract/rides.ts';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '#core/localDate.ts';
import { getSum } from '#core/statistics.ts';

const WEEK_COUNT = 12;

/** The earliest date whose rides `getWeekLoads` counts. */
export function getWeekLoadsStartDate(today: string): string {
  return addDaysToDate(getWeekStart(today), (1 - WEEK_COUNT) * DAYS_PER_WEEK);
}

/** The totals of the 12 weeks that end with the current one. */
export function getWeekLoads(
  rides: readonly Pick<Ride, 'localDate' | 'tss' | 'durationS' | 'distanceM'>[],
  today: string,
): WeekLoad[] {
  const startDate = getWeekLoadsStartDate(today);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addDaysToDate(startDate, weekIndex * DAYS_PER_WEEK);
    const nextWeekStart = addDaysToDate(weekStart, DAYS_PER_WEEK);
    const weekRides = rides.filter(
      ({ localDate }) => localDate >= weekStart && localDate < nextWeekStart,
    );
    return {
      weekStart,
      rideCount: weekRides.length,
      tss: getSum(weekRides.map((ride) => ride.tss ?? 0)),
      durationS: getSum(weekRides.map((ride) => ride.durationS)),
      distanceM: getSum(weekRides.map((ride) => ride.distanceM)),
    };
  });
}
