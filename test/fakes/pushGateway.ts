import Fastify from 'fastify';

const MAX_ENTRY_COUNT = 100;

/** Answers on a loopback port as gorush does with `core.sync: true`. */
export async function startFakePushGateway() {
  const deliveries: any[] = [];
  const gateway = {
    isAvailable: true,
    /** The error that APNs or FCM returns for a token. */
    errorsByToken: new Map<string, string>(),
    requestCount: 0,
    listDeliveries: (token: string) => deliveries.filter(({ tokens }) => tokens.includes(token)),
  };

  const server = Fastify({ forceCloseConnections: true });
  server.post<{ Body: { notifications: any[] } }>('/api/push', (request, reply) => {
    const { notifications } = request.body;
    gateway.requestCount += 1;
    if (!gateway.isAvailable) {
      return reply.status(503).send();
    }
    if (notifications.length === 0 || notifications.length > MAX_ENTRY_COUNT) {
      return reply.status(400).send({ code: 400, message: 'Invalid number of notifications' });
    }

    const logs = [];
    for (const entry of notifications) {
      const error = gateway.errorsByToken.get(entry.tokens[0]);
      if (error) {
        logs.push({ notif_id: entry.notif_id, type: 'failed-push', token: '****', error });
      } else {
        deliveries.push(entry);
      }
    }
    return reply.send({ success: 'ok', counts: notifications.length, logs });
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(gateway, { url, stop: () => server.close() });
}
