import {
  pointsLeaderboardSchema,
  rideAchievementsSchema,
  userBadgesSchema,
  type PointsLeaderboard,
  type RideAchievements,
  type UserBadges,
} from '@bunchline/core/contract/scoring.ts';

import type { ApiClient } from './client.ts';

export function fetchUserBadges(api: ApiClient, userId: string): Promise<UserBadges> {
  return api.requestJson(`/users/${userId}/badges`, userBadgesSchema);
}

export function fetchRideAchievements(api: ApiClient, rideId: string): Promise<RideAchievements> {
  return api.requestJson(`/rides/${rideId}/achievements`, rideAchievementsSchema);
}

export function fetchPointsLeaderboard(
  api: ApiClient,
  teamId: string,
  month: string,
): Promise<PointsLeaderboard> {
  return api.requestJson(`/teams/${teamId}/leaderboards/points`, pointsLeaderboardSchema, {
    params: { month },
  });
}
