import { randomUUID } from 'node:crypto';

import { saveRide } from '#test/builders/rides.ts';
import { signInUser } from '#test/builders/users.ts';
import type { OperationTable, RequestContext } from '#test/operations/operation.ts';
import {
  allowAdmins,
  allowEveryone,
  allowMembers,
  allowSignedIn,
} from '#test/operations/statuses.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

/** A user is in one team at a time, so only the removed member can create or join one. */
const ONE_TEAM_STATUSES = { ...allowSignedIn(409), removedMember: 201 };

const generateEmail = () => `${randomUUID()}@example.test`;
const getTeamRequest = ({ teamId }: RequestContext) => ({ params: { teamId } });

async function getInviteCode({ admin, teamId }: RequestContext): Promise<string> {
  return (await requireSuccess(admin.get(`/teams/${teamId}`))).inviteCode;
}

/** Adds a rider who is none of the callers, and returns the path parameters of the membership. */
async function addMember(context: RequestContext) {
  const user = await signInUser(context.server);
  await requireSuccess(user.post('/memberships', { inviteCode: await getInviteCode(context) }));
  return { teamId: context.teamId, userId: user.id };
}

export const ACCOUNT_OPERATIONS: OperationTable = {
  'GET /health': { expected: allowEveryone(200) },
  'GET /openapi.json': { expected: allowEveryone(200) },
  'GET /operator': { expected: allowEveryone(200) },

  'POST /auth/codes': {
    expected: allowEveryone(204),
    prepare: () => ({ body: { email: generateEmail() } }),
  },
  'POST /auth/sessions': {
    expected: allowEveryone(200),
    async prepare({ server, caller }) {
      const email = generateEmail();
      await requireSuccess(caller.post('/auth/codes', { email }));
      return { body: { email, code: server.getSignInCode(email) } };
    },
  },
  'DELETE /auth/sessions/current': { expected: allowSignedIn(204) },
  'DELETE /auth/sessions/others': { expected: allowSignedIn(204) },
  'POST /devices': {
    expected: allowSignedIn(204),
    prepare: () => ({ body: { token: `token:${randomUUID()}`, platform: 'ios' } }),
  },

  'POST /teams': {
    expected: ONE_TEAM_STATUSES,
    prepare: () => ({ body: { name: 'Valley Club', timeZone: 'Europe/Paris' } }),
  },
  'POST /memberships': {
    expected: ONE_TEAM_STATUSES,
    async prepare({ server }) {
      const founder = await signInUser(server);
      const team = { name: 'Valley Club', timeZone: 'UTC' };
      const { inviteCode } = await requireSuccess(founder.post('/teams', team));
      return { body: { inviteCode } };
    },
  },
  'GET /join/:inviteCode': {
    expected: allowEveryone(200),
    prepare: async (context) => ({ params: { inviteCode: await getInviteCode(context) } }),
  },
  'GET /teams/:teamId': { expected: allowMembers(200), prepare: getTeamRequest },
  'POST /teams/:teamId/invite-code': { expected: allowAdmins(200), prepare: getTeamRequest },
  'GET /teams/:teamId/members': { expected: allowMembers(200), prepare: getTeamRequest },
  'PATCH /teams/:teamId/members/:userId': {
    expected: allowAdmins(200),
    prepare: async (context) => ({ params: await addMember(context), body: { role: 'coach' } }),
  },
  'PATCH /teams/:teamId/members/:userId of the caller': {
    expected: allowAdmins(200),
    prepare: ({ teamId, caller }) => ({
      params: { teamId, userId: caller.id },
      body: { role: 'admin' },
    }),
  },
  'DELETE /teams/:teamId/members/:userId': {
    expected: allowAdmins(204),
    prepare: async (context) => ({ params: await addMember(context) }),
  },

  'GET /me': { expected: allowSignedIn(200) },
  'PATCH /me': {
    expected: allowSignedIn(200),
    prepare: () => ({
      body: {
        displayName: 'Zoë',
        ftpW: 250,
        maxHr: 190,
        restHr: 50,
        weightKg: 61.5,
        weeklyHours: 8,
        units: 'imperial',
        timeZone: 'Europe/Paris',
        autoUpload: false,
        mentionEmails: false,
      },
    }),
  },
  'GET /me/export': {
    expected: allowSignedIn(200),
    async prepare({ caller }) {
      await saveRide(caller);
    },
  },
  // The last admin must hand over first.
  'DELETE /me': { expected: { ...allowSignedIn(204), admin: 409 } },
};
