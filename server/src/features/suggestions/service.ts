import { once } from 'node:events';

import {
  MAX_DAILY_SUGGESTION_COUNT,
  suggestionContentSchema,
  type LatestSuggestion,
  type SuggestionContent,
} from '@bunchline/core/contract/suggestions.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { RequestError } from '#server/errors.ts';
import { lockUser } from '#server/features/users/queries.ts';
import { getUserToday } from '#server/features/users/today.ts';
import type { SuggestionInput } from '#server/integrations/suggestionProvider.ts';

import { loadSuggestionInput } from './input.ts';
import { countSuggestions, findLatestSuggestion, insertSuggestion } from './queries.ts';

/** Half of the app's request timeout. */
const PROVIDER_TIMEOUT_MS = 10_000;

type Dependencies = Pick<
  ServerContext,
  'database' | 'clock' | 'logger' | 'broadcaster' | 'suggestionProvider'
>;

export async function loadLatestSuggestion(
  dependencies: Dependencies,
  userId: string,
): Promise<LatestSuggestion> {
  const { database } = dependencies;
  const today = await getUserToday(dependencies, userId);
  return {
    suggestion: (await findLatestSuggestion(database, userId)) ?? null,
    today,
    remainingCount: MAX_DAILY_SUGGESTION_COUNT - (await countSuggestions(database, userId, today)),
  };
}

async function requireRemainingRequest(
  database: Database,
  userId: string,
  requestDate: string,
): Promise<void> {
  if ((await countSuggestions(database, userId, requestDate)) >= MAX_DAILY_SUGGESTION_COUNT) {
    const message = `Exceeded the limit of ${MAX_DAILY_SUGGESTION_COUNT} suggestions on ${requestDate}`;
    throw new RequestError(429, 'suggestion_limit_reached', message);
  }
}

async function generateContent(
  { suggestionProvider, logger }: Dependencies,
  input: SuggestionInput,
): Promise<SuggestionContent> {
  const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
  try {
    // The race also ends the wait for a provider that ignores the signal.
    const content = await Promise.race([
      suggestionProvider.generateSuggestion(input, signal),
      once(signal, 'abort'),
    ]);
    signal.throwIfAborted();
    return suggestionContentSchema.parse(content);
  } catch (error) {
    logger.error({ err: error }, 'Suggestion provider failed');
    throw new RequestError(503, 'suggestion_unavailable', 'The suggestion provider failed');
  }
}

/** Only a stored suggestion counts towards the daily limit. */
export async function createSuggestion(
  dependencies: Dependencies,
  caller: TeamCaller,
): Promise<LatestSuggestion> {
  const { database, clock, broadcaster } = dependencies;
  const { userId } = caller;
  const requestDate = await getUserToday(dependencies, userId);
  await requireRemainingRequest(database, userId, requestDate);

  const input = await loadSuggestionInput(dependencies, caller);
  const content = await generateContent(dependencies, input);

  // The limit is checked again under a lock, which is not held while the provider works.
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await requireRemainingRequest(transaction, userId, requestDate);
    await insertSuggestion(transaction, {
      ...content,
      userId,
      createdAt: new Date(clock.getTimeMs()),
      requestDate,
      date: input.date,
      basis: JSON.stringify(input.basis),
    });
  });

  broadcaster.emitDataChanged([userId], ['suggestions']);
  return loadLatestSuggestion(dependencies, userId);
}
