import { createListSchema } from '@bunchline/core/contract/common.ts';
import {
  type CreateTeamRequest,
  type Member,
  memberSchema,
  type Membership,
  type Role,
  type Team,
  teamSchema,
} from '@bunchline/core/contract/teams.ts';

import type { ApiClient } from './client.ts';

const memberListSchema = createListSchema(memberSchema);

function getMemberPath({ teamId, userId }: Membership): string {
  return `/teams/${teamId}/members/${userId}`;
}

export function createTeam(api: ApiClient, data: CreateTeamRequest): Promise<void> {
  return api.sendRequest('/teams', { method: 'POST', data });
}

export function joinTeam(api: ApiClient, inviteCode: string): Promise<void> {
  return api.sendRequest('/memberships', { method: 'POST', data: { inviteCode } });
}

export function fetchTeam(api: ApiClient, teamId: string): Promise<Team> {
  return api.requestJson(`/teams/${teamId}`, teamSchema);
}

export function regenerateInviteCode(api: ApiClient, teamId: string): Promise<void> {
  return api.sendRequest(`/teams/${teamId}/invite-code`, { method: 'POST', data: {} });
}

export async function fetchMembers(api: ApiClient, teamId: string): Promise<Member[]> {
  return (await api.requestJson(`/teams/${teamId}/members`, memberListSchema)).items;
}

export function changeRole(api: ApiClient, member: Membership, role: Role): Promise<void> {
  return api.sendRequest(getMemberPath(member), { method: 'PATCH', data: { role } });
}

export function removeMember(api: ApiClient, member: Membership): Promise<void> {
  return api.sendRequest(getMemberPath(member), { method: 'DELETE' });
}
