import type { Ride } from '#core/contract/rides.ts';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '#core/localDate.ts';

const MIN_RIDE_DURATION_S = 300;

const INITIAL_METRICS = {
  rideCount: 0,
  weekStreak: 0,
  maxDistanceM: 0,
  maxAscentM: 0,
  maxTss: 0,
  totalDistanceM: 0,
  totalAscentM: 0,
};
type Metrics = typeof INITIAL_METRICS;
export type BadgeMetric = keyof Metrics;

/** The ride that takes `metric` to `target` earns the badge. In display order. */
export const BADGE_RULES = {
  first_ride: { metric: 'rideCount', target: 1 },
  rides_50: { metric: 'rideCount', target: 50 },
  tss_200: { metric: 'maxTss', target: 200 },
  distance_50_km: { metric: 'maxDistanceM', target: 50_000 },
  distance_100_km: { metric: 'maxDistanceM', target: 100_000 },
  distance_200_km: { metric: 'maxDistanceM', target: 200_000 },
  ascent_1000_m: { metric: 'maxAscentM', target: 1000 },
  ascent_2500_m: { metric: 'maxAscentM', target: 2500 },
  total_ascent_8849_m: { metric: 'totalAscentM', target: 8849 },
  streak_4_weeks: { metric: 'weekStreak', target: 4 },
  streak_26_weeks: { metric: 'weekStreak', target: 26 },
  total_distance_3500_km: { metric: 'totalDistanceM', target: 3_500_000 },
} satisfies Record<string, { metric: BadgeMetric; target: number }>;

export type BadgeCode = keyof typeof BADGE_RULES;
export const BADGE_CODES = Object.keys(BADGE_RULES) as BadgeCode[];

export type BadgeRide = Pick<
  Ride,
  'id' | 'localDate' | 'durationS' | 'distanceM' | 'ascentM' | 'tss'
>;

type EarningRide = Pick<Ride, 'id' | 'localDate'>;

interface BadgeState {
  code: BadgeCode;
  /** Today's value of the rule's metric. */
  progress: number;
  earningRide: EarningRide | undefined;
}

/** All that the badges need to know of the rides so far. */
export interface BadgeAggregate {
  metrics: Metrics;
  lastRideDate: string | null;
  earningRides: Partial<Record<BadgeCode, EarningRide>>;
}

export const EMPTY_BADGE_AGGREGATE: BadgeAggregate = {
  metrics: INITIAL_METRICS,
  lastRideDate: null,
  earningRides: {},
};

function countWeeksSinceLastRide({ lastRideDate }: BadgeAggregate, date: string): number {
  return lastRideDate === null
    ? Infinity
    : Math.floor(countDaysBetween(getWeekStart(lastRideDate), date) / DAYS_PER_WEEK);
}

function getMetricsAfterRide(aggregate: BadgeAggregate, ride: BadgeRide): Metrics {
  const { metrics } = aggregate;
  const elapsedWeekCount = countWeeksSinceLastRide(aggregate, ride.localDate);
  return {
    rideCount: metrics.rideCount + 1,
    weekStreak: elapsedWeekCount > 1 ? 1 : metrics.weekStreak + elapsedWeekCount,
    maxDistanceM: Math.max(metrics.maxDistanceM, ride.distanceM),
    maxAscentM: Math.max(metrics.maxAscentM, ride.ascentM),
    maxTss: Math.max(metrics.maxTss, ride.tss ?? 0),
    totalDistanceM: metrics.totalDistanceM + ride.distanceM,
    totalAscentM: metrics.totalAscentM + ride.ascentM,
  };
}

/** `ride` must not be earlier than the rides in `aggregate`. */
export function addRideToBadgeAggregate(
  aggregate: BadgeAggregate,
  ride: BadgeRide,
): BadgeAggregate {
  if (ride.durationS < MIN_RIDE_DURATION_S) {
    return aggregate;
  }
  const metrics = getMetricsAfterRide(aggregate, ride);
  const earningRides = { ...aggregate.earningRides };
  for (const code of BADGE_CODES) {
    const { metric, target } = BADGE_RULES[code];
    if (metrics[metric] >= target) {
      earningRides[code] ??= { id: ride.id, localDate: ride.localDate };
    }
  }
  return { metrics, lastRideDate: ride.localDate, earningRides };
}

export function evaluateBadges(aggregate: BadgeAggregate, today: string): BadgeState[] {
  // A streak ends once a whole week has passed without a ride.
  const hasStreakEnded = countWeeksSinceLastRide(aggregate, today) > 1;
  const metrics = hasStreakEnded ? { ...aggregate.metrics, weekStreak: 0 } : aggregate.metrics;
  return BADGE_CODES.map((code) => ({
    code,
    progress: metrics[BADGE_RULES[code].metric],
    earningRide: aggregate.earningRides[code],
  }));
}
