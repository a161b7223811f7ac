import { z } from 'zod';

import { createPageSchema, createTextSchema, idSchema } from './common.ts';
import { routeSummarySchema } from './routes.ts';

export const MAX_EVENT_NAME_LENGTH = 80;
export const MAX_EVENT_LOCATION_LENGTH = 120;
export const MAX_EVENT_NOTES_LENGTH = 2000;
export const EVENT_PAGE_DAY_COUNT = 180;

export const EVENT_KINDS = ['race', 'group_ride'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

const eventDateSchema = z.iso.date().regex(/^20/, 'The year must be between 2000 and 2099');

/** What a coach enters. */
export const eventFieldsSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  name: createTextSchema(1, MAX_EVENT_NAME_LENGTH),
  date: eventDateSchema.describe('A calendar date, the same in every time zone'),
  startTime: z.iso
    .time({ precision: z.TimePrecision.Minute })
    .nullable()
    .describe('HH:mm on the clock at the start line'),
  location: createTextSchema(0, MAX_EVENT_LOCATION_LENGTH).describe('May be empty'),
  notes: createTextSchema(0, MAX_EVENT_NOTES_LENGTH).describe('May be empty'),
  routeId: idSchema.nullable().describe('The course'),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventChangesSchema = eventFieldsSchema.partial();
export type EventChanges = z.infer<typeof eventChangesSchema>;

export const RSVP_STATUSES = ['going', 'maybe', 'no'] as const;
export type RsvpStatus = (typeof RSVP_STATUSES)[number];

/** Body of `PUT /events/:eventId/rsvp`, which replies with the event. */
export const rsvpRequestSchema = z.object({ status: z.enum(RSVP_STATUSES) });

const rsvpSchema = rsvpRequestSchema.extend({ userId: idSchema });
export type Rsvp = z.infer<typeof rsvpSchema>;

export const eventSchema = eventFieldsSchema.extend({
  id: idSchema,
  teamId: idSchema,
  route: routeSummarySchema
    .pick({ id: true, name: true, distanceM: true, ascentM: true, outline: true })
    .nullable(),
  rsvps: z.array(rsvpSchema).describe('One per current member who has answered, oldest first'),
});
/** A race or group ride. `Event` is the name of a global. */
export type TeamEvent = z.infer<typeof eventSchema>;

export const eventListQuerySchema = z.object({
  cursor: eventDateSchema.optional().describe('The cursor of the previous page'),
});

export const eventPageSchema = createPageSchema(eventSchema);
export type EventPage = z.infer<typeof eventPageSchema>;

/** The linking path of an event. */
export function getEventPath(eventId: string): string {
  return `events/${eventId}`;
}

export function findRsvpStatus({ rsvps }: TeamEvent, userId: string): RsvpStatus | undefined {
  return rsvps.find((rsvp) => rsvp.userId === userId)?.status;
}

export function listAttendeeIds({ rsvps }: TeamEvent): string[] {
  return rsvps.filter(({ status }) => status === 'going').map(({ userId }) => userId);
}

/** Returns the fields of `current` whose values differ from those of `previous`. */
export function getEventChanges(previous: EventFields, current: EventFields): EventChanges {
  const fieldNames = eventFieldsSchema.keyof().options;
  return Object.fromEntries(
    fieldNames
      .filter((name) => current[name] !== previous[name])
      .map((name) => [name, current[name]]),
  );
}
