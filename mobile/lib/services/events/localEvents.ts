import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

import type { EventSave } from './eventQueues.ts';

/** An event as this phone's user left it, whether or not the server knows yet. */
export interface LocalEvent extends TeamEvent {
  /** The event's pending or failed write. */
  outboxEntry?: OutboxEntry;
}

interface UnsentEventWrites {
  saves: OutboxEntry<EventSave>[];
  deletions: OutboxEntry<Pick<TeamEvent, 'id'>>[];
}

function compareByStart(a: TeamEvent, b: TeamEvent): number {
  return (
    a.date.localeCompare(b.date) ||
    (a.startTime ?? '').localeCompare(b.startTime ?? '') ||
    a.name.localeCompare(b.name)
  );
}

/** Applies the unsent writes to the server's events and sorts the result, earliest first. */
export function applyUnsentEventWrites(
  serverEvents: TeamEvent[],
  { saves, deletions }: UnsentEventWrites,
): LocalEvent[] {
  const eventsById = new Map<string, LocalEvent>(serverEvents.map((event) => [event.id, event]));
  for (const outboxEntry of saves) {
    const { event } = outboxEntry.payload;
    eventsById.set(event.id, { ...event, outboxEntry });
  }
  for (const outboxEntry of deletions) {
    const event = eventsById.get(outboxEntry.payload.id);
    const hasFailed = outboxEntry.errorCode !== null;
    if (event && hasFailed) {
      eventsById.set(event.id, { ...event, outboxEntry });
    } else {
      eventsById.delete(outboxEntry.payload.id);
    }
  }
  return [...eventsById.values()].sort(compareByStart);
}
