import { io, type Socket } from 'socket.io-client';

/** Resolves with a connected socket, or rejects with the server's connection error. */
export function connectSocket(url: string, token: string): Promise<Socket> {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent<Payload = any>(socket: Socket, eventName: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
