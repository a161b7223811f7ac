import { expect, test } from 'vitest';

import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

test('an update changes only the given fields', async () => {
  const user = await signInUser(server, { displayName: 'Zoë', ftpW: 250 });

  const { body } = await user.patch('/me', { weightKg: 61.5 });
  expect(body).toMatchObject({ displayName: 'Zoë', ftpW: 250, weightKg: 61.5 });
});

test('null clears an optional field', async () => {
  const user = await signInUser(server, { ftpW: 250 });

  expect((await user.patch('/me', { ftpW: null })).body.ftpW).toBeNull();
});

test.each([
  ['ftpW', 50, 600],
  ['maxHr', 120, 230],
  ['restHr', 25, 110],
  ['weightKg', 30, 200],
])('%s accepts %i to %i inclusive', async (field, min, max) => {
  const user = await signInUser(server);

  const responses = await Promise.all(
    [min - 1, min, max, max + 1].map((value) => user.patch('/me', { [field]: value })),
  );
  expect(responses.map((response) => response.status)).toEqual([400, 200, 200, 400]);
});

test.each([{ displayName: '  ' }, { displayName: 'a\0b' }, { timeZone: 'Mars/Olympus' }])(
  '%j is rejected with the name of the field',
  async (update) => {
    const user = await signInUser(server);

    expect((await user.patch('/me', update)).body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(Object.keys(update)[0]),
    });
  },
);
