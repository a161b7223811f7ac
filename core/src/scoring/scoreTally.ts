import type { Ride } from '#core/contract/rides.ts';

import {
  addRideToBadgeTally,
  EMPTY_BADGE_TALLY,
  type BadgeRide,
  type BadgeTally,
} from './badges.ts';
import { getLevel } from './levels.ts';

export type ScoredRide = BadgeRide & Pick<Ride, 'points'>;

/** What a user's rides have earned so far. It is plain JSON, so it can be stored and continued. */
export interface ScoreTally {
  points: number;
  /** The rides that reached a new level. */
  levelsByRideId: Record<string, number>;
  badges: BadgeTally;
}

export const EMPTY_SCORE_TALLY: ScoreTally = {
  points: 0,
  levelsByRideId: {},
  badges: EMPTY_BADGE_TALLY,
};

/** `ride` must not be earlier than the rides in `tally`. */
export function addRideToScoreTally(tally: ScoreTally, ride: ScoredRide): ScoreTally {
  const points = tally.points + ride.points;
  const level = getLevel(points);
  const isNewLevel = level > getLevel(tally.points);
  return {
    points,
    levelsByRideId: isNewLevel
      ? { ...tally.levelsByRideId, [ride.id]: level }
      : tally.levelsByRideId,
    badges: addRideToBadgeTally(tally.badges, ride),
  };
}
