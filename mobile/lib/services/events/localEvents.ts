import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

import type { EventSave, RsvpChange } from './eventQueues.ts';

/** An event as this phone's user left it, whether or not the server knows yet. */
export interface LocalEvent extends TeamEvent {
  /** The event's pending or failed write. */
  outboxEntry?: OutboxEntry;
  /** The user's pending or failed answer. */
  rsvpEntry?: OutboxEntry;
}

interface UnsentEventWrites {
  saves: OutboxEntry<EventSave>[];
  deletions: OutboxEntry<Pick<TeamEvent, 'id'>>[];
  rsvps: OutboxEntry<RsvpChange>[];
}

function compareByStart(a: TeamEvent, b: TeamEvent): number {
  return (
    a.date.localeCompare(b.date) ||
    (a.startTime ?? '').localeCompare(b.startTime ?? '') ||
    a.name.localeCompare(b.name)
  );
}

/** An answer that has failed does not count. */
function applyRsvp(
  event: LocalEvent,
  rsvpEntry: OutboxEntry<RsvpChange>,
  userId: string,
): LocalEvent {
  if (rsvpEntry.errorCode !== null) {
    return { ...event, rsvpEntry };
  }
  const otherRsvps = event.rsvps.filter((rsvp) => rsvp.userId !== userId);
  const { status } = rsvpEntry.payload;
  return { ...event, rsvpEntry, rsvps: [...otherRsvps, { userId, status }] };
}

/** Applies the unsent writes to the server's events and sorts the result, earliest first. */
export function applyUnsentEventWrites(
  serverEvents: TeamEvent[],
  { saves, deletions, rsvps }: UnsentEventWrites,
  userId: string,
): LocalEvent[] {
  const eventsById = new Map<string, LocalEvent>(serverEvents.map((event) => [event.id, event]));
  for (const outboxEntry of saves) {
    const { event } = outboxEntry.payload;
    eventsById.set(event.id, {
      ...event,
      rsvps: eventsById.get(event.id)?.rsvps ?? event.rsvps,
      outboxEntry,
    });
  }
  for (const rsvpEntry of rsvps) {
    const event = eventsById.get(rsvpEntry.payload.eventId);
    if (event) {
      eventsById.set(event.id, applyRsvp(event, rsvpEntry, userId));
    }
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
