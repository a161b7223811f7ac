import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import type { ClientEvents, ServerEvents } from '@bunchline/core/contract/socket.ts';
import type { Config } from '#server/config.ts';
import { createPoolWithTimeouts } from '#server/database/pool.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

/** One connection listens. The other runs every query, which keeps broadcasts in order. */
const ADAPTER_POOL_SIZE = 2;

/** The team and role are absent because they can change while the socket is connected. */
interface SocketData {
  userId: string;
  sessionId: string;
}

/** A client's arguments are `unknown` until the event's handler has validated them. */
type IncomingEvents = Record<
  keyof ClientEvents,
  (payload: unknown, acknowledge: unknown) => unknown
>;

export type SocketServer = Server<IncomingEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<IncomingEvents, ServerEvents, DefaultEventsMap, SocketData>;

interface Dependencies {
  config: Config;
  logger: Logger;
}

/** The adapter never releases a LISTEN client whose connection ended, which would fill the pool. */
function createAdapterPool(dependencies: Dependencies): pg.Pool {
  const pool = createPoolWithTimeouts(dependencies, ADAPTER_POOL_SIZE);
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}

export function attachSocketServer(
  httpServer: HttpServer,
  dependencies: Dependencies,
): SocketServer {
  const pool = createAdapterPool(dependencies);
  const socketServer: SocketServer = new Server(httpServer.server, {
    transports: ['websocket'],
    serveClient: false,
    adapter: createAdapter(pool, {
      errorHandler: (error) => dependencies.logger.warn({ err: error }, 'Broadcast failed'),
    }),
  });

  // Open sockets would block close(). Closing the engine, unlike disconnectSockets(), lets clients
  // reconnect to another instance.
  httpServer.addHook('preClose', () => {
    socketServer.engine.close();
  });
  httpServer.addHook('onClose', async () => {
    await socketServer.sockets.adapter.close();
    await pool.end();
  });
  return socketServer;
}
