import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RiderWeek, WeekRide } from '@bunchline/core/contract/plans.ts';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '@bunchline/core/localDate.ts';
import { addRidesToWeek, listAllRides } from '@bunchline/core/plans/riderWeek.ts';
import { fetchRiderWeek } from '#mobile/lib/api/plans.ts';
import { planKeys } from '#mobile/lib/services/plans/planService.ts';

import { useAccount } from './useAccount.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';
import { useTodayDate } from './useTodayDate.ts';

function addUnsentRides(week: RiderWeek, unsentRides: WeekRide[]): RiderWeek {
  // An upload stays in the outbox for a moment after the server has stored it.
  const storedRides = listAllRides(week);
  return addRidesToWeek(
    week,
    unsentRides.filter(({ id }) => !storedRides.some((ride) => ride.id === id)),
  );
}

/** The user's own published week. A ride counts as soon as it is saved, also offline. */
export function useRiderWeek(weekStart: string): UseQueryResult<RiderWeek> {
  const { api, userId, rides } = useAccount();
  const unsentRides = useOutboxEntries(rides.uploadQueue).map(({ payload }) => payload);
  return useQuery({
    queryKey: planKeys.getWeek(weekStart),
    queryFn: () => fetchRiderWeek(api, userId, weekStart),
    select: (week) => addUnsentRides(week, unsentRides),
  });
}

export function useCurrentWeek(): UseQueryResult<RiderWeek> {
  const weekStart = getWeekStart(useTodayDate());
  // Keeps the next week cached, for a rider who is offline on Monday.
  useRiderWeek(addDaysToDate(weekStart, DAYS_PER_WEEK));
  return useRiderWeek(weekStart);
}
