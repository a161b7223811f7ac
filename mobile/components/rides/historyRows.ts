import { groupBy } from '@bunchline/core/groupBy.ts';
import { getMonth } from '@bunchline/core/localDate.ts';
import type { LocalRide } from '#mobile/lib/services/rides/localRides.ts';

export interface MonthRow {
  type: 'month';
  /** YYYY-MM. */
  key: string;
  rides: LocalRide[];
  /** False while a page that is not loaded may hold more rides of the month. */
  isComplete: boolean;
}

export type HistoryRow = MonthRow | { type: 'ride'; key: string; ride: LocalRide };

/** Groups rides, newest first, under the month of their local date. */
export function createHistoryRows(rides: LocalRide[], hasOlderRides: boolean): HistoryRow[] {
  const ridesByMonth = groupBy(rides, (ride) => getMonth(ride.localDate));

  return [...ridesByMonth].flatMap(([month, monthRides], index): HistoryRow[] => [
    {
      type: 'month',
      key: month,
      rides: monthRides,
      isComplete: !hasOlderRides || index < ridesByMonth.size - 1,
    },
    ...monthRides.map((ride): HistoryRow => ({ type: 'ride', key: ride.id, ride })),
  ]);
}
