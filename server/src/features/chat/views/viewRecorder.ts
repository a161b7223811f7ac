import DataLoader from 'dataloader';
import { clamp } from 'date-fns/clamp';

import type { AddViewsRequest } from '@bunchline/core/contract/messages.ts';
import type { ServerContext } from '#server/context.ts';

import { insertViews, type NewView } from './queries.ts';

const BATCH_WINDOW_MS = 250;

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster'>;

/** Resolves once the views are stored. */
type RecordViews = (sessionId: string, request: AddViewsRequest) => Promise<void>;

/** Members view a message at about the same time, so all views of one window share a statement. */
export function createViewRecorder({ database, clock, broadcaster }: Dependencies): RecordViews {
  async function storeBatch(requests: readonly NewView[][]): Promise<void[]> {
    for (const { senderIds, ...event } of await insertViews(database, requests.flat())) {
      broadcaster.emitToUsers(senderIds, 'view:add', event);
    }
    return requests.map(() => undefined);
  }

  const loader = new DataLoader(storeBatch, {
    cache: false,
    batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
  });

  return (sessionId, { chatId, views }) =>
    loader.load(
      views.map(({ messageId, viewedAt }) => ({
        sessionId,
        chatId,
        messageId,
        // A phone's clock can be wrong, and a time that PostgreSQL rejects would fail the batch.
        viewedAt: clamp(viewedAt, { start: 0, end: clock.getTimeMs() }),
      })),
    );
}
