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

interface BadgeState {
  code: BadgeCode;
  /** Today's value of the rule's metric. */
  progress: number;
  earningRide: BadgeRide | undefined;
}

/** The metrics after a ride. */
interface Snapshot {
  ride: BadgeRide;
  metrics: Metrics;
}

function countWeeksBetween(startDate: string, endDate: string): number {
  return Math.floor(countDaysBetween(getWeekStart(startDate), endDate) / DAYS_PER_WEEK);
}

function createSnapshot(previous: Snapshot | undefined, ride: BadgeRide): Snapshot {
  const metrics = previous?.metrics ?? INITIAL_METRICS;
  const elapsedWeekCount = previous
    ? countWeeksBetween(previous.ride.localDate, ride.localDate)
    : Infinity;
  return {
    ride,
    metrics: {
      rideCount: metrics.rideCount + 1,
      weekStreak: elapsedWeekCount > 1 ? 1 : metrics.weekStreak + elapsedWeekCount,
      maxDistanceM: Math.max(metrics.maxDistanceM, ride.distanceM),
      maxAscentM: Math.max(metrics.maxAscentM, ride.ascentM),
      maxTss: Math.max(metrics.maxTss, ride.tss ?? 0),
      totalDistanceM: metrics.totalDistanceM + ride.distanceM,
      totalAscentM: metrics.totalAscentM + ride.ascentM,
    },
  };
}

/** A streak ends once a whole week has passed without a ride. */
function getCurrentMetrics({ ride, metrics }: Snapshot, today: string): Metrics {
  return countWeeksBetween(ride.localDate, today) > 1 ? { ...metrics, weekStreak: 0 } : metrics;
}

/** `rides` must be in ascending order of `localDate`. */
export function evaluateBadges(rides: readonly BadgeRide[], today: string): BadgeState[] {
  const snapshots: Snapshot[] = [];
  for (const ride of rides.filter(({ durationS }) => durationS >= MIN_RIDE_DURATION_S)) {
    snapshots.push(createSnapshot(snapshots.at(-1), ride));
  }
  const lastSnapshot = snapshots.at(-1);
  const currentMetrics = lastSnapshot ? getCurrentMetrics(lastSnapshot, today) : INITIAL_METRICS;

  return BADGE_CODES.map((code) => {
    const { metric, target } = BADGE_RULES[code];
    return {
      code,
      progress: currentMetrics[metric],
      earningRide: snapshots.find(({ metrics }) => metrics[metric] >= target)?.ride,
    };
  });
}
