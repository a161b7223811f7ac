import { randomUUID } from 'node:crypto';

import type { User } from '@bunchline/core/contract/users.ts';
import { upsertConnection } from '@bunchline/server/features/strava/connectionQueries.ts';
import { encryptTokens } from '@bunchline/server/features/strava/tokenCipher.ts';
import { updateUser } from '@bunchline/server/features/users/queries.ts';
import { generateId } from '@bunchline/test/fakes/strava/state.ts';

import type { SeedContext, SeedTeam } from './context.ts';

/** Among each rider's rides, newest first. */
const FAILED_UPLOAD_INDEX = 3;

/** `restoreStravaAthletes` then creates the matching athlete and activities in the fake. */
async function seedConnection(
  { config, database }: SeedContext,
  user: User,
  sharesTotals: boolean,
): Promise<void> {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID(), expiresAtMs: 0 };
  await upsertConnection(database, {
    userId: user.id,
    athleteId: String(generateId()),
    athleteName: user.displayName ?? user.email,
    encryptedTokens: encryptTokens(config.SECRET_KEY, tokens),
    canUpload: true,
    canRead: true,
    sharesTotals,
  });
  await updateUser(database, user.id, { autoUpload: true });
}

async function seedUploads({ database }: SeedContext, userId: string): Promise<void> {
  const rides = await database
    .selectFrom('countedRides')
    .select('id as rideId')
    .where('userId', '=', userId)
    .orderBy('startedAt', 'desc')
    .execute();
  await database
    .insertInto('stravaUploads')
    .values(
      rides.map(({ rideId }, index) =>
        index === FAILED_UPLOAD_INDEX
          ? { rideId, state: 'failed', errorCode: 'strava_unavailable' }
          : { rideId, state: 'done', activityId: String(generateId()) },
      ),
    )
    .execute();
}

/** The rider shares totals, the coach is connected without sharing, and the admin is not connected. */
export async function seedStrava(context: SeedContext, team: SeedTeam): Promise<void> {
  const unconnectedMembers = [team.admin, team.members.at(-3)];
  for (const member of team.members) {
    if (!unconnectedMembers.includes(member)) {
      await seedConnection(context, member.user, member !== team.coach);
      await seedUploads(context, member.user.id);
    }
  }
}
