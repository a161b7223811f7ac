import { createHmac, randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
  type CreateSessionRequest,
  type Session,
} from '@bunchline/core/contract/auth.ts';
import type { RateLimit } from '#server/access/rateLimiter.ts';
import { createSession, type Caller } from '#server/access/sessions.ts';
import type { ServerContext } from '#server/context.ts';
import { RequestError } from '#server/errors.ts';
import { getUser, upsertUser } from '#server/features/users/queries.ts';
import type { Mail } from '#server/integrations/mailer.ts';

import {
  deleteMatchingCode,
  deleteSession,
  incrementAttemptCount,
  listSessionIds,
  upsertSignInCode,
} from './queries.ts';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_LIMIT: RateLimit = { name: 'sign-in codes', maxCount: 5, windowS: 3600 };
const FAILURE_LIMIT: RateLimit = { name: 'failed sign-in attempts', maxCount: 20, windowS: 86_400 };

type SignInDependencies = Pick<
  ServerContext,
  'config' | 'clock' | 'database' | 'logger' | 'mailer' | 'rateLimiter'
>;
type SignOutDependencies = Pick<ServerContext, 'database' | 'broadcaster'>;

/** A keyed hash, because an unkeyed hash of six digits is reversed by trying all of them. */
function hashCode(secretKey: string, email: string, code: string): Buffer {
  return createHmac('sha256', secretKey).update(`${email}:${code}`).digest();
}

function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Bunchline sign-in code',
    text: [
      `Your Bunchline code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

export async function sendSignInCode(
  { config, clock, database, logger, mailer, rateLimiter }: SignInDependencies,
  email: string,
): Promise<void> {
  await rateLimiter.consumeAttempt(CODE_LIMIT, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(database, {
    email,
    codeHash: hashCode(config.SECRET_KEY, email, code),
    expiresAt: addMinutes(clock.getTimeMs(), SIGN_IN_CODE_VALIDITY_MINUTES),
  });

  // Sent within the request: a job would store the code in plain text and hide a failure.
  try {
    await mailer.sendMail(createSignInMail(email, code));
  } catch (error) {
    logger.error({ err: error }, 'Sign-in mail failed');
    await rateLimiter.refundAttempt(CODE_LIMIT, email);
    throw new RequestError(503, 'mail_unavailable', 'The SMTP server did not accept the mail');
  }
}

/** The first successful sign-in of an address creates its account. */
export async function redeemSignInCode(
  { config, clock, database, rateLimiter }: SignInDependencies,
  { email, code }: CreateSessionRequest,
): Promise<Session> {
  await rateLimiter.consumeAttempt(FAILURE_LIMIT, email);

  const now = new Date(clock.getTimeMs());
  const attemptCount = await incrementAttemptCount(database, email);
  const isValid =
    attemptCount <= MAX_ATTEMPTS_PER_CODE &&
    (await deleteMatchingCode(database, email, hashCode(config.SECRET_KEY, email, code), now));
  if (!isValid) {
    throw new RequestError(401, 'invalid_code', 'The sign-in code is incorrect, used or expired');
  }
  await rateLimiter.refundAttempt(FAILURE_LIMIT, email);

  const userId = await upsertUser(database, email, now);
  return {
    token: await createSession({ database, clock }, userId),
    user: await getUser(database, userId),
  };
}

export async function revokeSession(
  { database, broadcaster }: SignOutDependencies,
  sessionId: string,
): Promise<void> {
  await deleteSession(database, sessionId);
  broadcaster.disconnectSession(sessionId);
}

export async function revokeOtherSessions(
  dependencies: SignOutDependencies,
  caller: Caller,
): Promise<void> {
  for (const sessionId of await listSessionIds(dependencies.database, caller.userId)) {
    if (sessionId !== caller.sessionId) {
      await revokeSession(dependencies, sessionId);
    }
  }
}
