import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';

import { getMonth } from '@bunchline/core/localDate.ts';
import type { ServerContext } from '#server/context.ts';
import { ForbiddenError } from '#server/errors.ts';
import { runWithRideLock } from '#server/features/rides/queries.ts';
import type { HttpServer } from '#server/http/httpServer.ts';
import {
  isStravaError,
  parseStravaJson,
  stravaIdSchema,
} from '#server/integrations/strava/http.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { getAccessToken } from './accessTokens.ts';
import { emitConnectionChanged } from './broadcast.ts';
import { deleteConnection, findConnection, lockConnection } from './connectionQueries.ts';
import { markTotalsChanged } from './leaderboardQueries.ts';

const MAX_EVENT_BYTES = 16 * 1024;

const challengeSchema = z.object({ 'hub.challenge': z.string() });

const eventSchema = z.object({
  subscription_id: stravaIdSchema,
  owner_id: stravaIdSchema,
  object_type: z.string(),
  aspect_type: z.string(),
  updates: z.record(z.string(), z.unknown()).default({}),
});
type WebhookEvent = z.infer<typeof eventSchema>;

/** Events are unsigned, so the connection is deleted only if Strava rejects its refresh token. */
export const confirmDeauthorizationJob: Job<{ userId: string }> = {
  name: 'confirm_strava_deauthorization',
  async run(context, { userId }) {
    try {
      await getAccessToken(context, userId, { forcesRefresh: true });
    } catch (error) {
      if (!isStravaError(error, 'strava_reconnect_required')) {
        throw error;
      }
      await runWithRideLock(context.database, userId, async (transaction) => {
        // The rider may have connected again in the meantime.
        if ((await lockConnection(transaction, userId))?.encryptedTokens === null) {
          await deleteConnection(transaction, userId);
        }
      });
      await emitConnectionChanged(context, userId);
    }
  },
};

/** An event omits the activity's date. A new activity is assumed to be of this month or the last. */
async function handleActivityEvent(
  context: ServerContext,
  userId: string,
  { aspect_type: aspectType, updates }: WebhookEvent,
): Promise<void> {
  if (aspectType === 'create') {
    const previousMonth = getMonth(subMonths(context.clock.getTimeMs(), 1).toISOString());
    await markTotalsChanged(context, userId, previousMonth);
  } else if (Object.keys(updates).join() !== 'title') {
    await markTotalsChanged(context, userId);
  }
}

async function handleEvent(context: ServerContext, event: WebhookEvent): Promise<void> {
  const subscriptionId = context.config.STRAVA_WEBHOOK_SUBSCRIPTION_ID;
  if (subscriptionId !== undefined && event.subscription_id !== subscriptionId) {
    throw new ForbiddenError('subscription_id is not STRAVA_WEBHOOK_SUBSCRIPTION_ID');
  }
  const connection = await findConnection(context.database, 'athleteId', event.owner_id);
  if (!connection) {
    return;
  }
  const { userId } = connection;
  if (event.object_type === 'activity') {
    await handleActivityEvent(context, userId, event);
  } else if (event.updates.authorized === 'false') {
    const jobKey = `strava_deauthorization:${userId}`;
    await enqueueJob(context.database, confirmDeauthorizationJob, { userId }, { jobKey });
  }
}

/** `scope` must be a plugin of its own, because its JSON parser is replaced. */
export function registerWebhookEndpoints(scope: HttpServer, context: ServerContext): void {
  scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, text, done) =>
    done(null, parseStravaJson(text.toString())),
  );

  scope.get(
    '/strava/webhook',
    {
      config: { access: 'public' },
      schema: {
        description: 'Strava validates a new webhook subscription here.',
        querystring: challengeSchema.extend({ 'hub.verify_token': z.string() }),
        response: { 200: challengeSchema },
      },
    },
    ({ query }) => {
      if (query['hub.verify_token'] !== context.config.STRAVA_WEBHOOK_VERIFY_TOKEN) {
        throw new ForbiddenError('hub.verify_token is not STRAVA_WEBHOOK_VERIFY_TOKEN');
      }
      return { 'hub.challenge': query['hub.challenge'] };
    },
  );

  scope.post(
    '/strava/webhook',
    { config: { access: 'public' }, bodyLimit: MAX_EVENT_BYTES, schema: { body: eventSchema } },
    async (request, reply) => {
      await handleEvent(context, request.body);
      return reply.send();
    },
  );
}
