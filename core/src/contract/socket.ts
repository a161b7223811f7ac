import { z } from 'zod';

export const socketAuthSchema = z.object({ token: z.string() });

/** The message of the connection error that a socket gets for an invalid session token. */
export const INVALID_SESSION_CODE = 'invalid_session';

/** A group of resources that change together. The app's query keys start with their topic. */
export type Topic = 'me' | 'team' | 'chats';

export interface ServerEvents {
  /** Tells the client to fetch the resources of these topics again. */
  'data:changed': (event: { topics: Topic[] }) => void;
}

/** Payloads from clients are `unknown` until the event's handler has validated them. */
export type ClientEvents = Record<'message:send', (payload: unknown) => void>;
