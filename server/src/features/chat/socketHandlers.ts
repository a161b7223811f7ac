import type { ServerContext } from '#server/context.ts';
import type { SocketServer } from '#server/realtime/socketServer.ts';

export function registerChatSocketHandlers(
  socketServer: SocketServer,
  context: ServerContext,
): void {}
