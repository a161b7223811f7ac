import { expect, test } from 'vitest';

import { createHttpClient } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const client = createHttpClient(server.url);

const { paths } = (await client.get('/openapi.json')).body;
const endpoints = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
  })),
);

test.each(endpoints)('$method $path declares an access rule', ({ access }) => {
  expect(['public', 'user', 'rider', 'coach', 'admin']).toContain(access);
});

test('an unknown path gets an error body', async () => {
  expect(await client.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('malformed JSON is an invalid request', async () => {
  const response = await client.sendRequest('/auth/codes', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
