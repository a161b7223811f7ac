import {
  eventFieldsSchema,
  type EventChanges,
  type RsvpStatus,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';
import { createEvent, deleteEvent, setRsvp, updateEvent } from '#mobile/lib/api/events.ts';
import { ignoreErrorCodes } from '#mobile/lib/errors.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import { replaceCachedEvent } from './eventCache.ts';

/** The server never received the event, or has already deleted it. */
const ignoreMissingEvent = ignoreErrorCodes('not_found', 'event_deleted');

/** Everything about one event that the server has not confirmed. */
export interface EventSave {
  /** The event as the coach left it. */
  event: TeamEvent;
  isNew: boolean;
  /** Only the edited fields are sent, so another coach's edit of other fields is kept. */
  changes: EventChanges;
}

export interface RsvpChange {
  eventId: string;
  status: RsvpStatus;
}

export interface EventQueues {
  saveQueue: OperationQueue<EventSave>;
  deletionQueue: OperationQueue<Pick<TeamEvent, 'id'>>;
  rsvpQueue: OperationQueue<RsvpChange>;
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
      await deleteEvent(api, id).catch(ignoreMissingEvent);
      replaceCachedEvent(queryClient, id, null);
    },
  });

  const rsvpQueue: EventQueues['rsvpQueue'] = outbox.registerOperation({
    name: 'setRsvp',
    isTeamScoped: true,
    async send({ eventId, status }) {
      const event = await setRsvp(api, eventId, status).catch(ignoreMissingEvent);
      replaceCachedEvent(queryClient, eventId, event);
    },
  });

  return { saveQueue, deletionQueue, rsvpQueue };
}
