import { INVALID_SESSION_CODE, socketAuthSchema } from '@bunchline/core/contract/socket.ts';
import type { ServerContext } from '#server/context.ts';
import { getSessionRoom, getUserRoom } from '#server/realtime/broadcaster.ts';
import type { ClientSocket, SocketServer } from '#server/realtime/socketServer.ts';

import { authenticateToken } from './sessions.ts';

async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<boolean> {
  const auth = socketAuthSchema.safeParse(socket.handshake.auth);
  const caller = auth.success ? await authenticateToken(context, auth.data.token) : undefined;
  if (!caller) {
    return false;
  }
  socket.data = { userId: caller.userId, sessionId: caller.sessionId };
  return true;
}

export function registerSocketAuthentication(
  socketServer: SocketServer,
  context: ServerContext,
): void {
  socketServer.use((socket, next) => {
    authenticateSocket(context, socket).then(
      (isAuthenticated) => next(isAuthenticated ? undefined : new Error(INVALID_SESSION_CODE)),
      (error: unknown) => {
        context.logger.error({ err: error }, 'Socket authentication failed');
        next(new Error('internal_error'));
      },
    );
  });

  socketServer.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
  });
}
