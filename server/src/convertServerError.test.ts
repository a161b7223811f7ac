import pg from 'pg';
import { expect, test } from 'vitest';

import { convertServerError } from './convertServerError.ts';

const refusal = new Error('connect ECONNREFUSED 127.0.0.1:5432');

const buildDatabaseError = (code) => Object.assign(new pg.DatabaseError('', 0, 'error'), { code });

test.each([
  ['a refused connection', refusal],
  ['a refusal at each address of a host', new AggregateError([refusal, refusal])],
  ['a failed DNS lookup', new Error('getaddrinfo EAI_AGAIN database.invalid')],
  ['a shutdown of PostgreSQL', buildDatabaseError('57P01')],
  ['too many connections', buildDatabaseError('53300')],
])('%s is database_unavailable', (_description, error) => {
  expect(convertServerError(error)).toMatchObject({
    statusCode: 503,
    code: 'database_unavailable',
  });
});

test.each([
  ['a violated constraint', buildDatabaseError('23505')],
  ['a refused HTTP request', new TypeError('fetch failed', { cause: refusal })],
])('%s is internal_error', (_description, error) => {
  expect(convertServerError(error)).toMatchObject({ statusCode: 500, code: 'internal_error' });
});
