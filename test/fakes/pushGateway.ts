import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const MAX_ENTRY_COUNT = 100;

/** Answers on a loopback port as gorush does with `core.sync: true`. */
export async function startFakePushGateway() {
  const deliveries: any[] = [];

  function deliverEntries(entries: any[]) {
    const logs = [];
    for (const entry of entries) {
      const error = gateway.errorsByToken.get(entry.tokens[0]);
      if (error) {
        logs.push({ notif_id: entry.notif_id, type: 'failed-push', token: '****', error });
      } else {
        deliveries.push(entry);
      }
    }
    return { success: 'ok', counts: entries.length, logs };
  }

  const server = createServer(async (request, response) => {
    const { notifications } = await json(request);
    gateway.requestCount += 1;
    if (request.url !== '/api/push') {
      response.writeHead(404).end();
    } else if (!gateway.isAvailable) {
      response.writeHead(503).end();
    } else if (notifications.length === 0 || notifications.length > MAX_ENTRY_COUNT) {
      response.writeHead(400).end();
    } else {
      response.end(JSON.stringify(deliverEntries(notifications)));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gateway = {
    url: `http://127.0.0.1:${server.address().port}`,
    isAvailable: true,
    /** The error that APNs or FCM returns for a token. */
    errorsByToken: new Map<string, string>(),
    requestCount: 0,
    listDeliveries: (token: string) => deliveries.filter(({ tokens }) => tokens.includes(token)),
    stop() {
      server.close().closeAllConnections();
    },
  };
  return gateway;
}
