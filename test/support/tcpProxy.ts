import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

function createFilter(shouldDrop: () => boolean) {
  return new Transform({
    transform: (chunk, _encoding, callback) => callback(null, shouldDrop() ? undefined : chunk),
  });
}

/** Starts a loopback proxy to the host and port of `targetUrl`, whose connections a test can cut. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let isReachable = true;
  let isResponsive = true;
  const mutedSockets = new WeakSet<Socket>();
  const stalledSockets = new WeakSet<Socket>();

  const server = createServer({ noDelay: true }, (client) => {
    if (!isReachable) {
      client.destroy();
      return;
    }
    clientSockets.add(client);
    if (!isResponsive) {
      stalledSockets.add(client);
    }
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    const requestFilter = createFilter(() => stalledSockets.has(client));
    const replyFilter = createFilter(() => stalledSockets.has(client) || mutedSockets.has(client));
    pipeline(client, requestFilter, upstream, replyFilter, client, () =>
      clientSockets.delete(client),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) {
      clientSockets.forEach((socket) => socket.destroy());
    }
  }

  /** While false, connections stay open but carry no data. Only later connections recover. */
  function setResponsive(value: boolean) {
    isResponsive = value;
    if (!isResponsive) {
      clientSockets.forEach((socket) => stalledSockets.add(socket));
    }
  }

  const { port } = server.address() as AddressInfo;
  return {
    /** `targetUrl` with the proxy's address. */
    url: targetUrl.replace(target.host, `127.0.0.1:${port}`),
    setReachable,
    setResponsive,
    /** The open connections go on delivering requests, but lose every reply until they are cut. */
    dropReplies: () => clientSockets.forEach((socket) => mutedSockets.add(socket)),
    async stop() {
      setReachable(false);
      await once(server.close(), 'close');
    },
  };
}
