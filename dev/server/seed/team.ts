import { subDays } from 'date-fns/subDays';

import { teamSchema } from '@bunchline/core/contract/teams.ts';
import { userSchema, type ProfileUpdate } from '@bunchline/core/contract/users.ts';
import { createSession } from '@bunchline/server/access/sessions.ts';
import { upsertUser } from '@bunchline/server/features/users/queries.ts';
import { createHttpClient, requireSuccess } from '@bunchline/test/support/httpClient.ts';
import { TEST_LOGINS } from '#dev/testLogins.ts';

import type { SeedContext, SeedMember, SeedTeam } from './context.ts';

/** Shorter than the idle timeout of sessions, so that the seed's tokens are valid today. */
const TEAM_AGE_DAYS = 88;

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const OTHER_RIDERS: ProfileUpdate[] = [
  { displayName: 'Jonas Weber', ftpW: 305, weightKg: 76, maxHr: 191, restHr: 46 },
  { displayName: 'Chloé Martin', ftpW: 224, weightKg: 56, maxHr: 196, restHr: 51 },
  { displayName: 'Sam Okafor', ftpW: 288, weightKg: 81, maxHr: 187, restHr: 53 },
  { displayName: 'Elin Hughes', ftpW: 208, weightKg: 59, maxHr: 183, restHr: 55 },
  { displayName: 'Luca Bianchi', ftpW: 271, weightKg: 64, maxHr: 199, restHr: 44 },
  { displayName: 'Hana Sato', ftpW: 192, weightKg: 52, maxHr: 193, restHr: 57 },
  { displayName: 'Owen Gallagher', ftpW: 246, weightKg: 84, maxHr: 176, restHr: 58 },
  { displayName: 'Noor Haddad', ftpW: 215, weightKg: 62, maxHr: 189, restHr: 52 },
  {
    displayName: 'Maximiliane van der Westhuizen-Castillo',
    ftpW: 231,
    weightKg: 66,
    maxHr: 185,
    restHr: 49,
  },
];

async function createUser(
  { apiUrl, database, clock }: SeedContext,
  { email, ...profile }: ProfileUpdate & { email: string },
): Promise<SeedMember> {
  const userId = await upsertUser(database, email, new Date(clock.getTimeMs()));
  const token = await createSession({ database, clock }, userId);
  const client = createHttpClient(apiUrl, token);
  const user = userSchema.parse(
    await requireSuccess(client.patch('/me', { ...profile, timeZone, weeklyHours: 7 })),
  );
  return { user, token, client };
}

export async function seedTeam(context: SeedContext): Promise<SeedTeam> {
  context.clock.setTimeMs(subDays(Date.now(), TEAM_AGE_DAYS).getTime());

  const admin = await createUser(context, {
    ...TEST_LOGINS.admin,
    ftpW: 218,
    weightKg: 60,
    maxHr: 186,
    restHr: 52,
  });
  const coach = await createUser(context, {
    ...TEST_LOGINS.coach,
    ftpW: 280,
    weightKg: 73,
    maxHr: 181,
    restHr: 47,
  });
  const rider = await createUser(context, {
    ...TEST_LOGINS.rider,
    ftpW: 250,
    weightKg: 63,
    maxHr: 190,
    restHr: 50,
  });
  const otherRiders = await Promise.all(
    OTHER_RIDERS.map((profile, index) =>
      createUser(context, { ...profile, email: `rider${index + 2}@example.test` }),
    ),
  );

  const { id, inviteCode } = teamSchema.parse(
    await requireSuccess(admin.client.post('/teams', { name: 'Ridgeway Wheelers', timeZone })),
  );
  const joiningMembers = [coach, rider, ...otherRiders];
  for (const { client } of joiningMembers) {
    context.clock.advanceTime(60_000);
    await requireSuccess(client.post('/memberships', { inviteCode }));
  }
  await requireSuccess(
    admin.client.patch(`/teams/${id}/members/${coach.user.id}`, { role: 'coach' }),
  );

  return { id, timeZone, admin, coach, rider, members: [admin, ...joiningMembers] };
}
