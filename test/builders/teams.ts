import type { CreateTeamRequest, Role } from '@bunchline/core/contract/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

import { signInUser, type ServerHandle, type UserOverrides } from './users.ts';

type TeamOverrides = Partial<CreateTeamRequest> & { admin?: UserOverrides };

/** Creates a team and its admin through the API. */
export async function createTeam(
  server: ServerHandle,
  { admin: adminOverrides, ...overrides }: TeamOverrides = {},
) {
  const admin = await signInUser(server, { displayName: 'Ada Admin', ...adminOverrides });
  const team = await requireSuccess(
    admin.post('/teams', { name: 'Hill Club', timeZone: 'UTC', ...overrides }),
  );
  const id: string = team.id;

  async function getInviteCode(): Promise<string> {
    return (await requireSuccess(admin.get(`/teams/${id}`))).inviteCode;
  }

  async function addMember({ role, ...userOverrides }: UserOverrides & { role?: Role } = {}) {
    const user = await signInUser(server, { displayName: 'Rae Rider', ...userOverrides });
    await requireSuccess(user.post('/memberships', { inviteCode: await getInviteCode() }));
    if (role) {
      await requireSuccess(admin.patch(`/teams/${id}/members/${user.id}`, { role }));
    }
    return user;
  }

  function removeMember(member: { id: string }) {
    return requireSuccess(admin.delete(`/teams/${id}/members/${member.id}`));
  }

  return { id, admin, getInviteCode, addMember, removeMember };
}
