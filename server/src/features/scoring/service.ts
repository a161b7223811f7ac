import type { PowerCurve } from '@bunchline/core/contract/performance.ts';
import type {
  NewPowerBest,
  PointsLeaderboard,
  RideAchievements,
  UserBadges,
} from '@bunchline/core/contract/scoring.ts';
import { evaluateBadges } from '@bunchline/core/scoring/badges.ts';
import { getTeamMonth } from '@bunchline/core/scoring/leaderboardMonths.ts';
import { getLevel } from '@bunchline/core/scoring/levels.ts';
import { findPowerBest } from '@bunchline/core/training/powerCurve.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { Caller } from '#server/access/sessions.ts';
import type { ServerContext } from '#server/context.ts';
import { loadPowerCurve } from '#server/features/performance/powerCurveQueries.ts';
import { getRide, type RideKey } from '#server/features/rides/queries.ts';
import { getTeam } from '#server/features/teams/queries.ts';
import { hasUserAccess, requireUserAccess } from '#server/features/teams/userAccess.ts';
import { getUserToday } from '#server/features/users/today.ts';

import { loadScoreAggregate } from './checkpoints.ts';
import { listPointsEntries } from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock'>;

export async function loadUserBadges(
  dependencies: Dependencies,
  caller: Caller,
  userId: string,
): Promise<UserBadges> {
  const { database } = dependencies;
  await requireUserAccess(database, caller, userId, 'rider');
  // Progress discloses the statistics of single rides.
  const isProgressVisible = await hasUserAccess(database, caller, userId, 'coach');

  const today = await getUserToday(dependencies, userId);
  const { points, badges } = await loadScoreAggregate(database, userId, today);
  return {
    points,
    level: getLevel(points),
    items: evaluateBadges(badges, today).map(({ code, progress, earningRide }) => ({
      code,
      earnedAt: earningRide?.localDate ?? null,
      progress: isProgressVisible ? progress : undefined,
    })),
  };
}

/** The bests that the ride holds, each with the longest period for which it does. */
function listNewPowerBests(
  rideId: string,
  curve: PowerCurve,
  otherRidesCurve: PowerCurve,
): NewPowerBest[] {
  return curve.last90Days
    .filter((best) => best.rideId === rideId)
    .map(({ durationS, watts }) => {
      const period =
        findPowerBest(curve.allTime, durationS)?.rideId === rideId ? 'allTime' : 'last90Days';
      const previousWatts = findPowerBest(otherRidesCurve[period], durationS)?.watts ?? null;
      return { durationS, watts, period, previousWatts };
    });
}

export async function loadRideAchievements(
  dependencies: Dependencies,
  key: RideKey,
): Promise<RideAchievements> {
  const { database } = dependencies;
  const { id, userId, duplicateOfId } = await getRide(database, key);
  if (duplicateOfId) {
    return loadRideAchievements(dependencies, { id: duplicateOfId, userId });
  }

  const today = await getUserToday(dependencies, userId);
  const { badges, levelsByRideId } = await loadScoreAggregate(database, userId, today);
  const curve = await loadPowerCurve(database, { userId, today });
  const otherRidesCurve = await loadPowerCurve(database, { userId, today, excludedRideId: id });
  return {
    badgeCodes: evaluateBadges(badges, today)
      .filter(({ earningRide }) => earningRide?.id === id)
      .map(({ code }) => code),
    level: levelsByRideId[id] ?? null,
    powerBests: listNewPowerBests(id, curve, otherRidesCurve),
  };
}

export async function loadPointsLeaderboard(
  { database, clock }: Dependencies,
  caller: TeamCaller,
  requestedMonth: string | undefined,
): Promise<PointsLeaderboard> {
  const team = await getTeam(database, caller);
  const month = requestedMonth ?? getTeamMonth(team, clock.getTimeMs());
  return { month, items: await listPointsEntries(database, caller.teamId, month) };
}
