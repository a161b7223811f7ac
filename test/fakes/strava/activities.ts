import type { Ride } from '@bunchline/core/contract/rides.ts';
import { getLocalTime } from '@bunchline/core/localDate.ts';

import { createFault, createJsonReply } from './replies.ts';
import type { FakeActivity, FakeAthlete, FakeState } from './state.ts';

const DEFAULT_PAGE_SIZE = 30;

type RideSummary = Pick<
  Ride,
  | 'title'
  | 'startedAt'
  | 'timeZone'
  | 'distanceM'
  | 'movingS'
  | 'ascentM'
  | 'avgPowerW'
  | 'npW'
  | 'avgHr'
>;

export function createActivity(id: bigint, ride: RideSummary): FakeActivity {
  const startDate = `${ride.startedAt.slice(0, 19)}Z`;
  const { date, time } = getLocalTime(Date.parse(startDate), ride.timeZone);
  return {
    id,
    name: ride.title ?? 'Ride',
    sport_type: 'Ride',
    start_date: startDate,
    start_date_local: `${date}T${time}:00Z`,
    distance: ride.distanceM,
    moving_time: ride.movingS,
    total_elevation_gain: ride.ascentM,
    private: false,
    manual: false,
    flagged: false,
    device_watts: ride.avgPowerW !== null,
    average_watts: ride.avgPowerW ?? undefined,
    weighted_average_watts: ride.npW ?? undefined,
    average_heartrate: ride.avgHr ?? undefined,
  };
}

export function handleActivityList(
  { clock, behaviour }: FakeState,
  athlete: FakeAthlete,
  query: URLSearchParams,
): Response {
  const afterMs = Number(query.get('after') ?? 0) * 1000;
  const beforeMs = Number(query.get('before') ?? Infinity) * 1000;
  if (afterMs > clock.getTimeMs()) {
    return createFault(400, 'Application', 'after', 'future');
  }
  const requestedPageSize = Number(query.get('per_page') ?? DEFAULT_PAGE_SIZE);
  const pageSize = Math.min(requestedPageSize, behaviour.maxPageSize);
  const startIndex = (Number(query.get('page') ?? 1) - 1) * pageSize;
  const activities = athlete.activities.filter((activity) => {
    const startMs = Date.parse(activity.start_date);
    return startMs > afterMs && startMs < beforeMs;
  });
  return createJsonReply(activities.slice(startIndex, startIndex + pageSize));
}
