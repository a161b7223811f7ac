import type { Server } from 'socket.io';

import type { ServerEvents, Topic } from '@bunchline/core/contract/socket.ts';

/** Reaches the sockets of every server instance. Delivery is best effort; call it after the commit. */
export interface Broadcaster {
  emitToUsers: <Name extends keyof ServerEvents>(
    userIds: readonly string[],
    eventName: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ) => void;
  /** Makes these users' apps fetch the resources of `topics` again. */
  emitDataChanged: (userIds: readonly string[], topics: Topic[]) => void;
  disconnectSession: (sessionId: string) => void;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createBroadcaster(socketServer: Server): Broadcaster {
  const emitToUsers: Broadcaster['emitToUsers'] = (userIds, eventName, ...payload) => {
    // Socket.IO treats an empty room list as every connected socket.
    if (userIds.length > 0) {
      socketServer.to(userIds.map(getUserRoom)).emit(eventName, ...payload);
    }
  };

  return {
    emitToUsers,
    emitDataChanged: (userIds, topics) => emitToUsers(userIds, 'data:changed', { topics }),
    disconnectSession: (sessionId) =>
      socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true),
  };
}
