import { getLocalDate } from '@bunchline/core/localDate.ts';
import type { ServerContext } from '#server/context.ts';
import { NotFoundError } from '#server/errors.ts';

/** Today's date in the user's time zone. */
export async function getUserToday(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  userId: string,
): Promise<string> {
  const { timeZone } = await database
    .selectFrom('users')
    .select('timeZone')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('User'));
  return getLocalDate(clock.getTimeMs(), timeZone);
}
