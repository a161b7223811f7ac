import type { Server } from 'socket.io';

import type { ServerEvents, Topic } from '@bunchline/core/contract/socket.ts';

import { createInstanceChannel } from './instanceChannel.ts';

type SocketCommand =
  | { type: 'emit'; userIds: readonly string[]; eventName: string; payload: unknown[] }
  | { type: 'disconnect'; sessionId: string };

/**
 * Reaches the sockets of every server instance, in the order of the calls. Delivery is best effort;
 * call it after the commit.
 */
export interface Broadcaster {
  emitToUsers: <Name extends keyof ServerEvents>(
    userIds: readonly string[],
    eventName: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ) => void;
  /** Makes these users' apps fetch the resources of `topics` again. */
  emitDataChanged: (userIds: readonly string[], topics: Topic[]) => void;
  disconnectSession: (sessionId: string) => void;
  /** Call it at shutdown: it waits until the earlier calls have reached the other instances. */
  flush: () => Promise<void>;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createBroadcaster(socketServer: Server): Broadcaster {
  const channel = createInstanceChannel<SocketCommand>(socketServer, (command) => {
    if (command.type === 'emit') {
      const { userIds, eventName, payload } = command;
      socketServer.local.to(userIds.map(getUserRoom)).emit(eventName, ...payload);
    } else {
      socketServer.local.in(getSessionRoom(command.sessionId)).disconnectSockets(true);
    }
  });

  const emitToUsers: Broadcaster['emitToUsers'] = (userIds, eventName, ...payload) => {
    // Socket.IO treats an empty room list as every connected socket.
    if (userIds.length > 0) {
      channel.publish({ type: 'emit', userIds, eventName, payload });
    }
  };

  return {
    emitToUsers,
    emitDataChanged: (userIds, topics) => emitToUsers(userIds, 'data:changed', { topics }),
    disconnectSession: (sessionId) => channel.publish({ type: 'disconnect', sessionId }),
    flush: channel.flush,
  };
}
