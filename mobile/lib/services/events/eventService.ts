import { randomUUID } from 'expo-crypto';

import { getEventChanges, type TeamEvent } from '@bunchline/core/contract/events.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import { registerEventQueues, type EventQueues, type RsvpChange } from './eventQueues.ts';

/** The user's changes to the calendar. Each resolves once it is stored on the phone, also offline. */
export interface EventService extends EventQueues {
  /** `initialEvent` is the event when editing began, or null for a new one. */
  saveEvent: (event: TeamEvent, initialEvent: TeamEvent | null) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
  setRsvp: (change: RsvpChange) => Promise<void>;
}

/** An event's writes share a queue, so that an answer cannot overtake the event's creation. */
function getQueueKey(eventId: string): string {
  return `event:${eventId}`;
}

export function createEventService(context: AccountContext): EventService {
  const { outbox } = context;
  const queues = registerEventQueues(context);
  const { saveQueue, deletionQueue, rsvpQueue } = queues;

  function listEntries<Payload>(
    queue: OperationQueue<Payload>,
    eventId: string,
  ): OutboxEntry<Payload>[] {
    return queue.listEntries().filter(({ queueKey }) => queueKey === getQueueKey(eventId));
  }

  /** Leaves one entry for the event in `queue`, so that several offline edits notify the team once. */
  async function replaceEntries<Payload>(
    queue: OperationQueue<Payload>,
    eventId: string,
    payload: Payload,
  ): Promise<void> {
    const replacedEntries = listEntries(queue, eventId);
    await queue.enqueue({ id: randomUUID(), queueKey: getQueueKey(eventId), payload });
    await outbox.discardEntries(replacedEntries);
  }

  function setRsvp(change: RsvpChange): Promise<void> {
    return replaceEntries(rsvpQueue, change.eventId, change);
  }

  async function saveEvent(event: TeamEvent, initialEvent: TeamEvent | null): Promise<void> {
    const unsentSave = listEntries(saveQueue, event.id).at(-1)?.payload;
    const unsentRsvp = listEntries(rsvpQueue, event.id).at(-1)?.payload;
    const changes = initialEvent ? getEventChanges(initialEvent, event) : {};
    await replaceEntries(saveQueue, event.id, {
      event,
      isNew: unsentSave?.isNew ?? initialEvent === null,
      changes: { ...unsentSave?.changes, ...changes },
    });
    // Moves the answer behind the new entry, which may be the one that creates the event.
    if (unsentRsvp) {
      await setRsvp(unsentRsvp);
    }
  }

  async function deleteEvent(id: string): Promise<void> {
    await replaceEntries(deletionQueue, id, { id });
    await outbox.discardEntries([...listEntries(saveQueue, id), ...listEntries(rsvpQueue, id)]);
  }

  return { ...queues, saveEvent, deleteEvent, setRsvp };
}
