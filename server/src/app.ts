import { registerAccessControl } from './access/httpAccess.ts';
import { createRateLimiter } from './access/rateLimiter.ts';
import { registerSocketAuthentication } from './access/socketAccess.ts';
import type { ServerContext, ServerDependencies } from './context.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createPoolWithTimeouts } from './database/pool.ts';
import { registerChatSocketHandlers } from './features/chat/socketHandlers.ts';
import { jobs, registerEndpoints } from './features/index.ts';
import { createHttpServer, type HttpServer } from './http/httpServer.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { createBroadcaster } from './realtime/broadcaster.ts';
import { attachSocketServer } from './realtime/socketServer.ts';
import { createWorkerPool } from './workerPool.ts';

const POOL_SIZE = 10;

/** Migrates the database, starts the job runner and returns a server that is ready to listen. */
export async function buildServer(dependencies: ServerDependencies): Promise<HttpServer> {
  await migrateDatabase(dependencies);
  const pool = createPoolWithTimeouts(dependencies, POOL_SIZE);
  const database = createDatabase(pool);

  const server = await createHttpServer(dependencies);
  const socketServer = attachSocketServer(server, dependencies);
  const broadcaster = createBroadcaster(socketServer);
  const context: ServerContext = {
    ...dependencies,
    database,
    broadcaster,
    pushSender: dependencies.createPushSender({ ...dependencies, database, broadcaster }),
    rateLimiter: createRateLimiter(pool),
    workerPool: createWorkerPool(),
  };

  registerAccessControl(server, context);
  registerEndpoints(server, context);
  registerSocketAuthentication(socketServer, context);
  registerChatSocketHandlers(socketServer, context);

  const jobRunner = await startJobRunner(context, pool, jobs);
  server.addHook('onClose', async () => {
    await jobRunner.stop();
    await context.workerPool.close();
    await pool.end();
    await broadcaster.flush();
  });
  return server;
}
