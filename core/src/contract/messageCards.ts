import { z } from 'zod';

import { eventSchema, type TeamEvent } from './events.ts';
import { rideSchema, type Ride } from './rides.ts';
import { routeSummarySchema, type RouteSummary } from './routes.ts';

/** Follows the event's changes. The answers are in the event itself. */
const eventCardSchema = eventSchema
  .pick({ id: true, date: true, startTime: true, location: true })
  .extend({
    kind: z.literal('event'),
    title: z.string(),
    eventKind: eventSchema.shape.kind,
    status: z.enum(['created', 'updated', 'deleted']),
  });
export type EventMessageCard = z.infer<typeof eventCardSchema>;

/** Has no position, heart rate or training load. */
const rideCardSchema = rideSchema
  .pick({
    id: true,
    title: true,
    startedAt: true,
    timeZone: true,
    distanceM: true,
    durationS: true,
    movingS: true,
    ascentM: true,
    avgPowerW: true,
    points: true,
  })
  .extend({ kind: z.literal('ride') });
export type RideMessageCard = z.infer<typeof rideCardSchema>;

/** Has no line, so that deleting the route leaves no position behind. */
const routeCardSchema = routeSummarySchema
  .pick({ id: true, distanceM: true, ascentM: true })
  .extend({ kind: z.literal('route'), title: z.string() });
export type RouteMessageCard = z.infer<typeof routeCardSchema>;

/** `id` is that of the event, ride or route. */
export const messageCardSchema = z.discriminatedUnion('kind', [
  eventCardSchema,
  rideCardSchema,
  routeCardSchema,
]);
export type MessageCard = z.infer<typeof messageCardSchema>;

/** The cards that a member can send. Only the server posts an event's. */
export type ShareableCard = RideMessageCard | RouteMessageCard;

export function createEventCard(
  event: TeamEvent,
  status: EventMessageCard['status'],
): EventMessageCard {
  const { id, name, kind, date, startTime, location } = event;
  return { kind: 'event', id, title: name, eventKind: kind, date, startTime, location, status };
}

export function createRideCard(ride: Ride): RideMessageCard {
  // Parsing drops every field that the schema does not list.
  return rideCardSchema.parse({ ...ride, kind: 'ride' });
}

export function createRouteCard({ id, name, distanceM, ascentM }: RouteSummary): RouteMessageCard {
  return { kind: 'route', id, title: name, distanceM, ascentM };
}
