import type { HttpServer } from './http/httpServer.ts';

const REQUEST_GRACE_PERIOD_MS = 10_000;
/** Below the 30 s after which many process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** The timers are unreferenced, so the process exits as soon as the server has closed. */
async function shutDownServer(server: HttpServer): Promise<void> {
  // close() ends only the keep-alive connections that are idle when it is called.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.server.closeAllConnections(), REQUEST_GRACE_PERIOD_MS).unref();
  setTimeout(() => {
    server.log.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  await server.close();
}

/** A signal lets running requests and jobs finish. The same signal again ends the process at once. */
export function registerShutdownHandlers(server: HttpServer): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      void shutDownServer(server);
    });
  }
}
