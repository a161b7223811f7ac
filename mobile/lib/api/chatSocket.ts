import type { MessageAck, SocketFailure } from '@bunchline/core/contract/chatSocket.ts';
import type {
  AddViewsRequest,
  Message,
  SendMessageRequest,
  SetReactionRequest,
} from '@bunchline/core/contract/messages.ts';
import { AppError, NETWORK_ERROR_CODE } from '#mobile/lib/errors.ts';

import type { AppSocket } from './socket.ts';

const ACK_TIMEOUT_MS = 10_000;

function isFailure(reply: object): reply is SocketFailure {
  return 'error' in reply;
}

/**
 * Rejects with `timeout` when a connected socket gets no reply, and with `network_error` without a
 * connection. Only the first counts as a failed attempt in the outbox.
 */
function requestReply<Reply extends object>(
  socket: AppSocket,
  emitRequest: (handleReply: (reply: Reply | SocketFailure) => void) => void,
): Promise<Reply> {
  return new Promise((resolve, reject) => {
    function handleReply(reply: Reply | SocketFailure): void {
      clearTimeout(timer);
      socket.off('disconnect', handleDisconnection);
      if (isFailure(reply)) {
        reject(new AppError(reply.error.code, reply.error.message, reply.error));
      } else {
        resolve(reply);
      }
    }

    function handleDisconnection(): void {
      handleReply({ error: { code: NETWORK_ERROR_CODE, message: 'The socket is disconnected' } });
    }

    const timer = setTimeout(() => {
      handleReply({ error: { code: 'timeout', message: `No reply in ${ACK_TIMEOUT_MS} ms` } });
    }, ACK_TIMEOUT_MS);
    if (socket.connected) {
      socket.on('disconnect', handleDisconnection);
      emitRequest(handleReply);
    } else {
      handleDisconnection();
    }
  });
}

export async function emitMessage(
  socket: AppSocket,
  request: SendMessageRequest,
): Promise<Message> {
  let handleAck: (ack: MessageAck) => void = () => {};
  try {
    const reply = await requestReply<{ message: Message }>(socket, (handleReply) => {
      handleAck = (ack) => {
        if (ack.clientId === request.clientId) {
          handleReply(ack);
        }
      };
      socket.on('message:ack', handleAck).emit('message:send', request);
    });
    return reply.message;
  } finally {
    socket.off('message:ack', handleAck);
  }
}

export async function emitReaction(
  socket: AppSocket,
  request: SetReactionRequest,
): Promise<Message> {
  const reply = await requestReply<{ message: Message }>(socket, (handleReply) =>
    socket.emit('reaction:set', request, handleReply),
  );
  return reply.message;
}

export async function emitViews(socket: AppSocket, request: AddViewsRequest): Promise<void> {
  await requestReply(socket, (handleReply) => socket.emit('view:add', request, handleReply));
}
