import { randomUUID } from 'expo-crypto';

import { getEventChanges, type TeamEvent } from '@bunchline/core/contract/events.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import { registerEventQueues, type EventQueues } from './eventQueues.ts';

/** A coach's changes to the calendar. Each resolves once it is stored on the phone, also offline. */
export interface EventService extends EventQueues {
  /** `initialEvent` is the event when editing began, or null for a new one. */
  saveEvent: (event: TeamEvent, initialEvent: TeamEvent | null) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
}

export function createEventService(context: AccountContext): EventService {
  const { outbox } = context;
  const { saveQueue, deletionQueue } = registerEventQueues(context);

  /** Leaves one entry for the event, so that several offline edits notify the team once. */
  async function replaceEntries<Payload>(
    eventId: string,
    queue: OperationQueue<Payload>,
    payload: Payload,
  ): Promise<void> {
    const queueKey = `event:${eventId}`;
    const { entries } = outbox.store.getState();
    await queue.enqueue({ id: randomUUID(), queueKey, payload });
    for (const { id } of entries.filter((entry) => entry.queueKey === queueKey)) {
      await outbox.discardEntry(id);
    }
  }

  function saveEvent(event: TeamEvent, initialEvent: TeamEvent | null): Promise<void> {
    const unsentSave = saveQueue
      .listEntries()
      .filter(({ payload }) => payload.event.id === event.id)
      .at(-1)?.payload;
    const changes = initialEvent ? getEventChanges(initialEvent, event) : {};
    return replaceEntries(event.id, saveQueue, {
      event,
      isNew: unsentSave?.isNew ?? initialEvent === null,
      changes: { ...unsentSave?.changes, ...changes },
    });
  }

  return {
    saveQueue,
    deletionQueue,
    saveEvent,
    deleteEvent: (id) => replaceEntries(id, deletionQueue, { id }),
  };
}
