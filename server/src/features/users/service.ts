import type { ProfileUpdate, User } from '@bunchline/core/contract/users.ts';
import type { ServerContext } from '#server/context.ts';
import { fillInRideSettings } from '#server/features/rides/service.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';

import { getUser, updateUser } from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'broadcaster' | 'workerPool'>;

export async function updateProfile(
  dependencies: Dependencies,
  userId: string,
  update: ProfileUpdate,
): Promise<User> {
  const { database, broadcaster } = dependencies;
  await updateUser(database, userId, update);
  await fillInRideSettings(dependencies, userId);

  const user = await getUser(database, userId);
  const affectsForm = 'weeklyHours' in update || 'timeZone' in update;
  broadcaster.emitDataChanged([userId], affectsForm ? ['me', 'rides'] : ['me']);
  if (user.membership) {
    await emitTeamDataChanged(dependencies, user.membership.teamId, ['team', 'leaderboards']);
  }
  return user;
}
