import { z } from 'zod';

import type { ChatClientEvents, ChatServerEvents } from './chatSocket.ts';
import type { NotificationServerEvents } from './notifications.ts';

export const socketAuthSchema = z.object({ token: z.string() });

/** The message of the connection error that a socket gets for an invalid session token. */
export const INVALID_SESSION_CODE = 'invalid_session';

/** A group of resources that change together. The app's query keys start with their topic. */
export type Topic =
  | 'me'
  | 'team'
  | 'chats'
  | 'rides'
  | 'moderation'
  | 'routes'
  | 'events'
  | 'rideImports'
  | 'leaderboards'
  | 'plans'
  | 'suggestions'
  | 'strava'
  | 'livePositions';

export interface ServerEvents extends ChatServerEvents, NotificationServerEvents {
  /** Tells the client to fetch the resources of these topics again. */
  'data:changed': (event: { topics: Topic[] }) => void;
}

export type ClientEvents = ChatClientEvents;
