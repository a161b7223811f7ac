import { milliseconds } from 'date-fns';

import { createLocalDatabase } from '@bunchline/mobile/lib/database/localDatabase.ts';
import { accountMigrations } from '@bunchline/mobile/lib/database/migrations/index.ts';
import { AppError } from '@bunchline/mobile/lib/errors.ts';
import { loadOutbox } from '@bunchline/mobile/lib/services/outbox/outbox.ts';
import { createInMemorySqlite } from '#test/fakes/device/sqlite.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startOutbox({ sqlite = createInMemorySqlite(), isOnline = true, ...operation }) {
  const outbox = await loadOutbox(createLocalDatabase(sqlite, 'account.db', accountMigrations), {
    clock: { getTimeMs: Date.now },
    isOnline: () => isOnline,
    reportError: () => {},
  });
  const queue = outbox.registerOperation({ name: 'write', ...operation });
  outbox.sender.start();
  return {
    ...outbox,
    listErrorCodes: () => queue.listEntries().map((entry) => entry.errorCode),
    async enqueue(id, queueKey = 'default') {
      await queue.enqueue({ id, queueKey, payload: id });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

const listPayloads = (send) => send.mock.calls.flat();
const rejection = new AppError('forbidden', 'Rejected', { status: 403 });

test('entries of one queue keep their order across a retry', async () => {
  const send = jest.fn().mockRejectedValueOnce(new AppError('network_error', 'No reply'));
  const { enqueue } = await startOutbox({ send });
  await enqueue('first');
  await enqueue('second');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listPayloads(send)).toEqual(['first', 'first', 'second']);
});

test('a slow entry does not delay another queue', async () => {
  const send = jest.fn().mockReturnValueOnce(new Promise(() => {}));
  const { enqueue } = await startOutbox({ send });
  await enqueue('upload', 'rides');
  await enqueue('message', 'chat');

  expect(listPayloads(send)).toEqual(['upload', 'message']);
});

test('an entry queued offline is sent after a restart', async () => {
  const sqlite = createInMemorySqlite();
  await (await startOutbox({ sqlite, isOnline: false })).enqueue('entry');

  const send = jest.fn();
  await startOutbox({ sqlite, send });

  expect(listPayloads(send)).toEqual(['entry']);
});

test('queuing an id again adds nothing', async () => {
  const outbox = await startOutbox({ isOnline: false });
  await outbox.enqueue('entry');
  await outbox.enqueue('entry');

  expect(outbox.listErrorCodes()).toEqual([null]);
});

test('a rejected entry is kept as failed and does not block its queue', async () => {
  const outbox = await startOutbox({ send: jest.fn().mockRejectedValueOnce(rejection) });
  await outbox.enqueue('rejected');
  await outbox.enqueue('accepted');

  expect(outbox.listErrorCodes()).toEqual(['forbidden']);
});

test('a failed entry can be retried', async () => {
  const outbox = await startOutbox({ send: jest.fn().mockRejectedValueOnce(rejection) });
  await outbox.enqueue('entry');
  await outbox.retryEntry('entry');
  await jest.advanceTimersByTimeAsync(0);

  expect(outbox.listErrorCodes()).toEqual([]);
});

test.each([
  { code: 'timeout', expectedErrorCode: 'timeout' },
  { code: 'network_error', expectedErrorCode: null },
  { code: 'storage_unavailable', expectedErrorCode: 'storage_unavailable' },
  { code: 'database_unavailable', expectedErrorCode: null },
  { code: 'rate_limited', expectedErrorCode: null },
  { code: 'invalid_session', expectedErrorCode: null },
])(
  'repeated $code errors leave errorCode $expectedErrorCode',
  async ({ code, expectedErrorCode }) => {
    const outbox = await startOutbox({
      send: jest.fn().mockRejectedValue(new AppError(code, code)),
      maxAttemptCount: 5,
    });
    await outbox.enqueue('entry');
    await jest.advanceTimersByTimeAsync(milliseconds({ minutes: 5 }));

    expect(outbox.listErrorCodes()).toEqual([expectedErrorCode]);
  },
);

test("a retry waits for the server's retryAfterMs", async () => {
  const send = jest
    .fn()
    .mockRejectedValue(new AppError('rate_limited', 'Limit', { retryAfterMs: 8000 }));
  await (await startOutbox({ send })).enqueue('entry');
  await jest.advanceTimersByTimeAsync(8000);

  expect(send).toHaveBeenCalledTimes(2);
});

test('an entry expires also while the phone is offline', async () => {
  const outbox = await startOutbox({
    isOnline: false,
    expiresAfterMs: milliseconds({ minutes: 60 }),
  });
  await outbox.enqueue('entry');
  await jest.advanceTimersByTimeAsync(milliseconds({ minutes: 61 }));

  expect(outbox.listErrorCodes()).toEqual(['expired']);
});
