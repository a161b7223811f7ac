import { io, type Socket } from 'socket.io-client';

import {
  INVALID_SESSION_CODE,
  type ClientEvents,
  type ServerEvents,
} from '@bunchline/core/contract/socket.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

import type { Credentials } from './client.ts';

const REFUSAL_RETRY_DELAY_MS = 5000;

export type AppSocket = Socket<ServerEvents, ClientEvents>;

export function createSocket(apiUrl: string): AppSocket {
  return io(apiUrl, { transports: ['websocket'], autoConnect: false, forceNew: true });
}

/** Connects, and also reconnects in the two cases in which Socket.IO gives up. */
export function connectSocket(socket: AppSocket, credentials: Credentials): Unsubscribe {
  const token = credentials.getToken();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnectionError(error: Error): void {
    if (token && error.message === INVALID_SESSION_CODE) {
      credentials.handleRejectedToken(token);
    } else if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  function handleDisconnection(reason: Socket.DisconnectReason): void {
    // The server closes the sockets of a revoked session; the next handshake confirms that.
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  }

  socket.auth = { token };
  socket.on('connect_error', handleConnectionError).on('disconnect', handleDisconnection).connect();
  return () => {
    clearTimeout(retryTimer);
    socket
      .off('connect_error', handleConnectionError)
      .off('disconnect', handleDisconnection)
      .disconnect();
  };
}
