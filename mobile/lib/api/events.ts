import {
  eventPageSchema,
  eventSchema,
  type EventChanges,
  type EventFields,
  type EventPage,
  type RsvpStatus,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';

import type { ApiClient } from './client.ts';

export function fetchEventPage(api: ApiClient, cursor: string | null): Promise<EventPage> {
  return api.requestJson('/events', eventPageSchema, { params: { cursor } });
}

export function fetchEvent(api: ApiClient, eventId: string): Promise<TeamEvent> {
  return api.requestJson(`/events/${eventId}`, eventSchema);
}

export function createEvent(
  api: ApiClient,
  eventId: string,
  fields: EventFields,
): Promise<TeamEvent> {
  return api.requestJson(`/events/${eventId}`, eventSchema, { method: 'PUT', data: fields });
}

export function updateEvent(
  api: ApiClient,
  eventId: string,
  changes: EventChanges,
): Promise<TeamEvent> {
  return api.requestJson(`/events/${eventId}`, eventSchema, { method: 'PATCH', data: changes });
}

export function deleteEvent(api: ApiClient, eventId: string): Promise<void> {
  return api.sendRequest(`/events/${eventId}`, { method: 'DELETE' });
}

export function setRsvp(api: ApiClient, eventId: string, status: RsvpStatus): Promise<TeamEvent> {
  return api.requestJson(`/events/${eventId}/rsvp`, eventSchema, {
    method: 'PUT',
    data: { status },
  });
}
