import type { Logger } from 'pino';
import { z } from 'zod';

import type { SocketFailure } from '@bunchline/core/contract/chatSocket.ts';
import { INVALID_SESSION_CODE } from '@bunchline/core/contract/socket.ts';
import { convertServerError } from '#server/convertServerError.ts';
import type { Database } from '#server/database/database.ts';
import { RequestError } from '#server/errors.ts';

/** A socket outlives its session when the broadcast that disconnects it is lost. */
export async function requireActiveSession(database: Database, sessionId: string): Promise<void> {
  await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(
      () => new RequestError(401, INVALID_SESSION_CODE, "The socket's session has ended"),
    );
}

/** Resolves with the result of `handleRequest`, or with `{error}` if it throws. It never rejects. */
export async function getSocketReply<Reply>(
  logger: Logger,
  handleRequest: () => Promise<Reply>,
): Promise<Reply | SocketFailure> {
  try {
    return await handleRequest();
  } catch (error) {
    if (error instanceof RequestError) {
      return { error: error.toResponse() };
    }
    if (error instanceof z.ZodError) {
      const message = z.prettifyError({ issues: error.issues.slice(0, 1) });
      return { error: { code: 'invalid_request', message } };
    }
    logger.error({ err: error }, 'Socket request failed');
    return { error: convertServerError(error).toResponse() };
  }
}
