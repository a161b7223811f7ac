import type { ServerContext } from '#server/context.ts';

/** Makes the apps of these riders and of the team's coaches fetch their plans again. */
export async function emitPlansChanged(
  { database, broadcaster }: Pick<ServerContext, 'database' | 'broadcaster'>,
  teamId: string,
  riderIds: string[],
): Promise<void> {
  const coaches = await database
    .selectFrom('memberships')
    .select('userId')
    .where('teamId', '=', teamId)
    .where('role', '!=', 'rider')
    .execute();
  broadcaster.emitDataChanged([...riderIds, ...coaches.map(({ userId }) => userId)], ['plans']);
}
