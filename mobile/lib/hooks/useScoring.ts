import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type {
  PointsLeaderboard,
  RideAchievements,
  UserBadges,
} from '@bunchline/core/contract/scoring.ts';
import { fetchPointsLeaderboard, fetchUserBadges } from '#mobile/lib/api/scoring.ts';

import { useAccount } from './useAccount.ts';
import { useMembership } from './useMembership.ts';
import { useRiderQuery } from './useRiderQuery.ts';

export function useUserBadges(userId: string): UseQueryResult<UserBadges> {
  return useRiderQuery(userId, ['badges'], fetchUserBadges);
}

export function usePointsLeaderboard(month: string): UseQueryResult<PointsLeaderboard> {
  const { api } = useAccount();
  const { teamId } = useMembership();
  return useQuery({
    queryKey: ['leaderboards', teamId, 'points', month],
    queryFn: () => fetchPointsLeaderboard(api, teamId, month),
  });
}

interface Celebration {
  achievements: RideAchievements;
  markAsSeen: () => void;
}

/** The achievements of the earliest uploaded ride that the rider has not seen. */
export function useNextCelebration(): Celebration | undefined {
  const { celebrations } = useAccount().rides;
  const rideId = useStore(celebrations.store, ({ rideIds }) => rideIds[0]);
  const achievements = useQuery({
    queryKey: ['rides', 'achievements', rideId],
    queryFn: rideId ? () => celebrations.loadAchievements(rideId) : skipToken,
    meta: { isPersisted: false },
  }).data;

  return rideId && achievements
    ? { achievements, markAsSeen: () => celebrations.removeRide(rideId) }
    : undefined;
}
