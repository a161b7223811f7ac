import { describe, expect, test } from 'vitest';

import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

const getMemberPath = (team, user) => `/teams/${team.id}/members/${user.id}`;

describe('creating and joining', () => {
  test('the creator becomes admin', async () => {
    const team = await createTeam(server);

    expect((await team.admin.get('/me')).body.membership).toMatchObject({
      teamId: team.id,
      role: 'admin',
    });
  });

  test('an invite code has 8 unambiguous characters', async () => {
    expect(await (await createTeam(server)).getInviteCode()).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('joining ignores case, spaces and hyphens', async () => {
    const team = await createTeam(server);
    const code = (await team.getInviteCode()).toLowerCase();
    const user = await signInUser(server);

    const { body } = await user.post('/memberships', {
      inviteCode: ` ${code.slice(0, 4)} - ${code.slice(4)} `,
    });
    expect(body).toMatchObject({ teamId: team.id, role: 'rider' });
  });

  test('a member cannot create a second team', async () => {
    const { admin } = await createTeam(server);

    expect((await admin.post('/teams', { name: 'Second', timeZone: 'UTC' })).body.code).toBe(
      'already_in_team',
    );
  });

  test('a member cannot join a second team', async () => {
    const { admin } = await createTeam(server);
    const inviteCode = await (await createTeam(server)).getInviteCode();

    expect((await admin.post('/memberships', { inviteCode })).body.code).toBe('already_in_team');
  });

  test('10 failed invite codes block further attempts', async () => {
    const inviteCode = await (await createTeam(server)).getInviteCode();
    const user = await signInUser(server);
    await Promise.all(
      Array.from({ length: 10 }, () => user.post('/memberships', { inviteCode: '00000000' })),
    );

    expect((await user.post('/memberships', { inviteCode })).status).toBe(429);
  });
});

describe('visibility', () => {
  test('a coach does not see the invite code', async () => {
    const team = await createTeam(server);
    const coach = await team.addMember({ role: 'coach' });

    expect(Object.keys((await coach.get(`/teams/${team.id}`)).body)).toEqual([
      'id',
      'name',
      'timeZone',
      'createdAt',
    ]);
  });

  test.each([
    { role: 'rider', expectedFtpW: undefined },
    { role: 'coach', expectedFtpW: 280 },
  ])("a $role sees a teammate's FTP as $expectedFtpW", async ({ role, expectedFtpW }) => {
    const team = await createTeam(server, { admin: { ftpW: 280 } });
    const user = await team.addMember({ role });

    expect((await user.get(`/teams/${team.id}/members`)).body.items[0].ftpW).toBe(expectedFtpW);
  });

  test('the member list holds no email address', async () => {
    const team = await createTeam(server);
    const rider = await team.addMember();

    const { items } = (await team.admin.get(`/teams/${team.id}/members`)).body;
    expect(items).toHaveLength(2);
    expect(JSON.stringify(items)).not.toContain(rider.email);
  });

  test('another team is not found', async () => {
    const team = await createTeam(server);
    const otherTeam = await createTeam(server);

    expect((await otherTeam.admin.get(`/teams/${team.id}/members`)).status).toBe(404);
  });
});

describe('roles', () => {
  test('a coach cannot change roles', async () => {
    const team = await createTeam(server);
    const coach = await team.addMember({ role: 'coach' });

    expect((await coach.patch(getMemberPath(team, coach), { role: 'admin' })).status).toBe(403);
  });

  test('an admin cannot change the role of a member of another team', async () => {
    const team = await createTeam(server);
    const otherRider = await (await createTeam(server)).addMember();

    expect(
      (await team.admin.patch(getMemberPath(team, otherRider), { role: 'admin' })).status,
    ).toBe(404);
  });

  test('of two admins who step down at once, one is refused', async () => {
    const team = await createTeam(server);
    const admins = [team.admin, await team.addMember({ role: 'admin' })];

    const responses = await Promise.all(
      admins.map((admin) => admin.patch(getMemberPath(team, admin), { role: 'rider' })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('removal and leaving', () => {
  test('removal ends access at once', async () => {
    const team = await createTeam(server);
    const rider = await team.addMember();
    await team.admin.delete(getMemberPath(team, rider));

    expect((await rider.get(`/teams/${team.id}/members`)).status).toBe(404);
  });

  test('a removed member cannot rejoin with the previous code', async () => {
    const team = await createTeam(server);
    const rider = await team.addMember();
    const inviteCode = await team.getInviteCode();
    await team.admin.delete(getMemberPath(team, rider));

    expect((await rider.post('/memberships', { inviteCode })).body.code).toBe(
      'invalid_invite_code',
    );
  });

  test('a coach cannot remove a rider', async () => {
    const team = await createTeam(server);
    const coach = await team.addMember({ role: 'coach' });

    expect((await coach.delete(getMemberPath(team, await team.addMember()))).status).toBe(403);
  });

  test('of two admins who remove each other at once, one keeps the team', async () => {
    const team = await createTeam(server);
    const otherAdmin = await team.addMember({ role: 'admin' });

    await Promise.all([
      team.admin.delete(getMemberPath(team, otherAdmin)),
      otherAdmin.delete(getMemberPath(team, team.admin)),
    ]);

    const responses = await Promise.all([team.admin.get('/me'), otherAdmin.get('/me')]);
    expect(responses.flatMap(({ body }) => body.membership ?? [])).toMatchObject([
      { teamId: team.id, role: 'admin' },
    ]);
  });

  test('a rider can leave', async () => {
    const team = await createTeam(server);
    const rider = await team.addMember();
    await rider.delete(getMemberPath(team, rider));

    expect((await rider.get('/me')).body.membership).toBeNull();
  });

  test('a DELETE without a body may declare the JSON content type', async () => {
    const team = await createTeam(server);

    const response = await fetch(server.url + getMemberPath(team, team.admin), {
      method: 'DELETE',
      headers: { authorization: `Bearer ${team.admin.token}`, 'content-type': 'application/json' },
    });

    expect(response.status).toBe(204);
  });

  test('the last admin cannot leave while others remain', async () => {
    const team = await createTeam(server);
    await team.addMember();

    expect((await team.admin.delete(getMemberPath(team, team.admin))).body.code).toBe('last_admin');
  });

  test('a team is deleted when its only member leaves', async () => {
    const team = await createTeam(server);
    await team.admin.delete(getMemberPath(team, team.admin));

    expect(
      await server.database.selectFrom('teams').select('id').where('id', '=', team.id).execute(),
    ).toEqual([]);
  });
});
