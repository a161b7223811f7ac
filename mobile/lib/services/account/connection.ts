import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Credentials } from '#mobile/lib/api/client.ts';
import { connectSocket } from '#mobile/lib/api/socket.ts';

import type { AccountContext } from './accountContext.ts';

/** Keeps the socket connected, the cached replies current and the outbox sending. */
export function registerConnection(
  { socket, queryClient, outbox, lifecycle }: AccountContext,
  credentials: Credentials,
): void {
  socket.on('connect', () => {
    outbox.sender.skipDelays();
    // Any change may have been missed while the socket was disconnected.
    void queryClient.invalidateQueries();
  });
  socket.on('data:changed', ({ topics }) => {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => topics.includes(queryKey[0]),
    });
  });

  lifecycle.onSyncStart(() => connectSocket(socket, credentials));
  lifecycle.onSyncStart(() => onlineManager.subscribe(() => outbox.sender.skipDelays()));
  lifecycle.onSyncStart(() => focusManager.subscribe(() => outbox.sender.skipDelays()));
  lifecycle.onSyncStart(() => {
    outbox.sender.start();
    return () => outbox.sender.stop();
  });
}
