import { z } from 'zod';

import { chatParamsSchema } from '@bunchline/core/contract/chats.ts';
import {
  addViewsRequestSchema,
  MESSAGE_RATE_LIMIT,
  sendMessageRequestSchema,
  setReactionRequestSchema,
} from '@bunchline/core/contract/messages.ts';
import { createMemoryRateLimiter, type RateLimit } from '#server/access/rateLimiter.ts';
import type { ServerContext } from '#server/context.ts';
import { getSocketReply, requireActiveSession } from '#server/realtime/socketRequests.ts';
import type { ClientSocket, SocketServer } from '#server/realtime/socketServer.ts';

import { setReaction } from './messages/change.ts';
import { createSendQueue } from './messages/sendQueue.ts';
import { findChat, requireChatMember } from './queries.ts';
import { createViewRecorder } from './views/viewRecorder.ts';

const EVENT_RATE_LIMIT: RateLimit = {
  name: 'reaction, view and typing events',
  maxCount: 100,
  windowS: 10,
};

/** Reads the id to acknowledge from a payload that may be invalid. */
const clientIdSchema = z.object({ clientId: z.string() }).catch({ clientId: '' });

type RequestHandler = (caller: ClientSocket['data'], payload: unknown) => Promise<object>;

function isAcknowledgement(value: unknown): value is (reply: object) => void {
  return typeof value === 'function';
}

function registerMessageHandler(socketServer: SocketServer, context: ServerContext): void {
  const consumeAttempt = createMemoryRateLimiter({ name: 'messages', ...MESSAGE_RATE_LIMIT });
  const enqueueSend = createSendQueue(context);

  socketServer.on('connection', (socket) => {
    socket.on('message:send', async (payload) => {
      const reply = await getSocketReply(context.logger, async () => {
        await consumeAttempt(socket.data.userId);
        const request = sendMessageRequestSchema.parse(payload);
        const message = await enqueueSend({ sender: socket.data, request });
        return { id: message.id, message };
      });
      const { clientId } = clientIdSchema.parse(payload);
      socket.emit('message:ack', { clientId, ...reply });
    });
  });
}

function registerRequestHandlers(socketServer: SocketServer, context: ServerContext): void {
  const { database, broadcaster, logger } = context;
  const consumeAttempt = createMemoryRateLimiter(EVENT_RATE_LIMIT);
  const recordViews = createViewRecorder(context);

  const handleReaction: RequestHandler = async ({ userId, sessionId }, payload) => {
    const request = setReactionRequestSchema.parse(payload);
    await requireActiveSession(database, sessionId);
    return { message: await setReaction(context, userId, request) };
  };

  const handleViews: RequestHandler = async ({ sessionId }, payload) => {
    await recordViews(sessionId, addViewsRequestSchema.parse(payload));
    return {};
  };

  const handleTyping: RequestHandler = async ({ userId, sessionId }, payload) => {
    const { chatId } = chatParamsSchema.parse(payload);
    await requireActiveSession(database, sessionId);
    const chat = requireChatMember(await findChat(database, chatId), userId);
    const otherIds = chat.memberIds.filter((memberId) => memberId !== userId);
    broadcaster.emitToUsers(otherIds, 'typing', { chatId, userId });
    return {};
  };

  socketServer.on('connection', (socket) => {
    const createListener =
      (handleRequest: RequestHandler) => async (payload: unknown, acknowledge: unknown) => {
        const reply = await getSocketReply(logger, async () => {
          await consumeAttempt(socket.data.userId);
          return handleRequest(socket.data, payload);
        });
        if (isAcknowledgement(acknowledge)) {
          acknowledge(reply);
        }
      };
    socket.on('reaction:set', createListener(handleReaction));
    socket.on('view:add', createListener(handleViews));
    socket.on('typing', createListener(handleTyping));
  });
}

export function registerChatSocketHandlers(
  socketServer: SocketServer,
  context: ServerContext,
): void {
  registerMessageHandler(socketServer, context);
  registerRequestHandlers(socketServer, context);
}
