import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Member, Membership, Role, Team } from '@bunchline/core/contract/teams.ts';
import type { ApiClient } from '#mobile/lib/api/client.ts';
import {
  changeRole,
  createTeam,
  fetchMembers,
  fetchTeam,
  joinTeam,
  regenerateInviteCode,
  removeMember,
} from '#mobile/lib/api/teams.ts';

import { useAccount } from './useAccount.ts';
import { useMembership } from './useMembership.ts';

type TeamMutation<Variables> = UseMutationResult<void, Error, Variables>;

export function useTeam(): UseQueryResult<Team> {
  const { api } = useAccount();
  const { teamId } = useMembership();
  return useQuery({ queryKey: ['team', teamId], queryFn: () => fetchTeam(api, teamId) });
}

export function useMembers(): UseQueryResult<Member[]> {
  const { api } = useAccount();
  const { teamId } = useMembership();
  return useQuery({
    queryKey: ['team', teamId, 'members'],
    queryFn: () => fetchMembers(api, teamId),
  });
}

/** Returns a function that fetches the user's membership, the team and its members again. */
export function useRefreshTeam(): () => Promise<void> {
  const { profile, queryClient } = useAccount();
  return async () => {
    // The user comes first, because a user who has left can no longer fetch the team.
    await profile.refreshUser();
    await queryClient.invalidateQueries({ queryKey: ['team'] });
  };
}

/** Stays pending until the cached data shows the change. */
function useTeamMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<void>,
): TeamMutation<Variables> {
  const { api } = useAccount();
  const refreshTeam = useRefreshTeam();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: refreshTeam,
  });
}

export function useCreateTeam(): TeamMutation<string> {
  const { system } = useAccount().native;
  return useTeamMutation((api, name) => createTeam(api, { name, timeZone: system.getTimeZone() }));
}

export function useJoinTeam(): TeamMutation<string> {
  return useTeamMutation(joinTeam);
}

export function useRegenerateInviteCode(): TeamMutation<string> {
  return useTeamMutation(regenerateInviteCode);
}

export function useChangeRole(): TeamMutation<{ member: Membership; role: Role }> {
  return useTeamMutation((api, { member, role }) => changeRole(api, member, role));
}

/** Removing the user's own membership leaves the team. */
export function useRemoveMember(): TeamMutation<Membership> {
  return useTeamMutation(removeMember);
}
