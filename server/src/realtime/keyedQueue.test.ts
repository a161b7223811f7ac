import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createKeyedQueue } from './keyedQueue.ts';

test('a task waits for the previous task of its key, also after an earlier one has ended', async () => {
  const runInOrder = createKeyedQueue();
  const finishedNames = [];
  const firstTask = runInOrder('a', async () => finishedNames.push('first'));
  void runInOrder('a', async () => finishedNames.push(await setImmediate('second')));
  await firstTask;

  await runInOrder('a', async () => finishedNames.push('third'));

  expect(finishedNames).toEqual(['first', 'second', 'third']);
});

test('a task does not wait for another key', async () => {
  const runInOrder = createKeyedQueue();
  void runInOrder('a', () => new Promise(() => {}));

  expect(await runInOrder('b', async () => 'result')).toBe('result');
});

test('a failure reaches its own caller only', async () => {
  const runInOrder = createKeyedQueue();

  const results = await Promise.allSettled([
    runInOrder('a', () => Promise.reject(new Error('failure'))),
    runInOrder('a', async () => 'result'),
  ]);

  expect(results).toMatchObject([{ reason: { message: 'failure' } }, { value: 'result' }]);
});
