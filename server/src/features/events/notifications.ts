import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  getEventPath,
  type EventChanges,
  type EventFields,
  type EventKind,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';

export interface EventNotification {
  title: string;
  body: string;
  path: string;
}

const KIND_LABELS: Record<EventKind, string> = { race: 'Race', group_ride: 'Group ride' };

const FIELD_LABELS: Record<keyof EventFields, string> = {
  date: 'date',
  startTime: 'start time',
  location: 'location',
  routeId: 'course',
  name: 'name',
  kind: 'type',
  notes: 'notes',
};

const listFormat = new Intl.ListFormat('en-GB');

/** "Sun 14 Mar, 09:30 · Village hall". */
function describeStart({ date, startTime, location }: TeamEvent): string {
  const day = format(parseISO(date), 'EEE d MMM');
  const dayAndTime = startTime === null ? day : `${day}, ${startTime}`;
  return location === '' ? dayAndTime : `${dayAndTime} · ${location}`;
}

export function describeCreation(event: TeamEvent): EventNotification {
  return {
    title: `${KIND_LABELS[event.kind]} added: ${event.name}`,
    body: describeStart(event),
    path: getEventPath(event.id),
  };
}

export function describeUpdate(event: TeamEvent, changes: EventChanges): EventNotification {
  const changedLabels = Object.entries(FIELD_LABELS)
    .filter(([fieldName]) => fieldName in changes)
    .map(([, label]) => label);
  return {
    title: `${KIND_LABELS[event.kind]} updated: ${event.name}`,
    body: `The ${listFormat.format(changedLabels)} changed.\n${describeStart(event)}`,
    path: getEventPath(event.id),
  };
}

export function describeDeletion(event: TeamEvent): EventNotification {
  return {
    title: `${KIND_LABELS[event.kind]} cancelled: ${event.name}`,
    body: describeStart(event),
    // On the phone, a notification replaces the earlier ones with the same path.
    path: getEventPath(event.id),
  };
}
