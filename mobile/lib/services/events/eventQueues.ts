import {
  eventFieldsSchema,
  type EventChanges,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';
import { createEvent, deleteEvent, updateEvent } from '#mobile/lib/api/events.ts';
import { getErrorCode } from '#mobile/lib/errors.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import { replaceCachedEvent } from './eventCache.ts';

/** The server never received the event, or has already deleted it. */
const MISSING_EVENT_CODES = ['not_found', 'event_deleted'];

/** Everything about one event that the server has not confirmed. */
export interface EventSave {
  /** The event as the coach left it. */
  event: TeamEvent;
  isNew: boolean;
  /** Only the edited fields are sent, so another coach's edit of other fields is kept. */
  changes: EventChanges;
}

export interface EventQueues {
  saveQueue: OperationQueue<EventSave>;
  deletionQueue: OperationQueue<Pick<TeamEvent, 'id'>>;
}

export function registerEventQueues({ api, outbox, queryClient }: AccountContext): EventQueues {
  const saveQueue: EventQueues['saveQueue'] = outbox.registerOperation({
    name: 'saveEvent',
    isTeamScoped: true,
    async send({ event, isNew, changes }) {
      const { id } = event;
      if (isNew) {
        const fields = eventFieldsSchema.parse(event);
        replaceCachedEvent(queryClient, id, await createEvent(api, id, fields));
      }
      // Also for a new event: if an earlier attempt arrived, the repeated creation changed nothing.
      if (Object.keys(changes).length > 0) {
        replaceCachedEvent(queryClient, id, await updateEvent(api, id, changes));
      }
    },
  });

  const deletionQueue: EventQueues['deletionQueue'] = outbox.registerOperation({
    name: 'deleteEvent',
    isTeamScoped: true,
    async send({ id }) {
      try {
        await deleteEvent(api, id);
      } catch (error) {
        if (!MISSING_EVENT_CODES.includes(getErrorCode(error))) {
          throw error;
        }
      }
      replaceCachedEvent(queryClient, id, null);
    },
  });

  return { saveQueue, deletionQueue };
}
