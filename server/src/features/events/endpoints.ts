import { z } from 'zod';

import { idSchema, noContentSchema } from '@bunchline/core/contract/common.ts';
import {
  EVENT_PAGE_DAY_COUNT,
  eventChangesSchema,
  eventFieldsSchema,
  eventListQuerySchema,
  eventPageSchema,
  eventSchema,
  rsvpRequestSchema,
} from '@bunchline/core/contract/events.ts';
import { getLocalDate } from '@bunchline/core/localDate.ts';
import { getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { getEvent, listEvents } from './queries.ts';
import { setRsvp } from './rsvps.ts';
import { createEvent, deleteEvent, updateEvent } from './service.ts';

const params = z.object({ eventId: idSchema });

export function registerEventEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/events',
    {
      config: { access: 'rider' },
      schema: {
        description: `Latest first. The first page has every upcoming event and the last ${EVENT_PAGE_DAY_COUNT} days.`,
        querystring: eventListQuerySchema,
        response: { 200: eventPageSchema },
      },
    },
    (request) =>
      listEvents(context.database, getTeamCaller(request).teamId, {
        today: getLocalDate(context.clock.getTimeMs(), 'UTC'),
        cursor: request.query.cursor,
      }),
  );

  server.get(
    '/events/:eventId',
    { config: { access: 'rider' }, schema: { params, response: { 200: eventSchema } } },
    (request) =>
      getEvent(context.database, {
        id: request.params.eventId,
        teamId: getTeamCaller(request).teamId,
      }),
  );

  server.put(
    '/events/:eventId',
    {
      config: { access: 'coach' },
      schema: { params, body: eventFieldsSchema, response: { 200: eventSchema } },
    },
    (request) => createEvent(context, getTeamCaller(request), request.params.eventId, request.body),
  );

  server.patch(
    '/events/:eventId',
    {
      config: { access: 'coach' },
      schema: { params, body: eventChangesSchema, response: { 200: eventSchema } },
    },
    (request) => updateEvent(context, getTeamCaller(request), request.params.eventId, request.body),
  );

  server.delete(
    '/events/:eventId',
    { config: { access: 'coach' }, schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteEvent(context, getTeamCaller(request), request.params.eventId);
      return reply.status(204).send();
    },
  );

  server.put(
    '/events/:eventId/rsvp',
    {
      config: { access: 'rider' },
      schema: { params, body: rsvpRequestSchema, response: { 200: eventSchema } },
    },
    (request) =>
      setRsvp(context, getTeamCaller(request), request.params.eventId, request.body.status),
  );
}
