import type { Ride } from '#core/contract/rides.ts';

import {
  addRideToBadgeAggregate,
  EMPTY_BADGE_AGGREGATE,
  type BadgeRide,
  type BadgeAggregate,
} from './badges.ts';
import { getLevel } from './levels.ts';

export type ScoredRide = BadgeRide & Pick<Ride, 'points'>;

/** What a user's rides have earned so far. It is plain JSON, so it can be stored and continued. */
export interface ScoreAggregate {
  points: number;
  /** The rides that reached a new level. */
  levelsByRideId: Record<string, number>;
  badges: BadgeAggregate;
}

export const EMPTY_SCORE_AGGREGATE: ScoreAggregate = {
  points: 0,
  levelsByRideId: {},
  badges: EMPTY_BADGE_AGGREGATE,
};

/** `ride` must not be earlier than the rides in `aggregate`. */
export function addRideToScoreAggregate(
  aggregate: ScoreAggregate,
  ride: ScoredRide,
): ScoreAggregate {
  const points = aggregate.points + ride.points;
  const level = getLevel(points);
  const isNewLevel = level > getLevel(aggregate.points);
  return {
    points,
    levelsByRideId: isNewLevel
      ? { ...aggregate.levelsByRideId, [ride.id]: level }
      : aggregate.levelsByRideId,
    badges: addRideToBadgeAggregate(aggregate.badges, ride),
  };
}
