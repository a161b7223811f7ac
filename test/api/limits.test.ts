import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';

import { expect, test } from 'vitest';

import { buildArchive } from '#test/builders/activityFiles.ts';
import { uploadImport } from '#test/builders/rideImports.ts';
import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { signInUser } from '#test/builders/users.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

// These limits take seconds to reach. The others are tested with their features.

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

const server = await startServerForFile();

function* generateMultipartBody(fileByteCount) {
  yield '--boundary\r\nContent-Disposition: form-data; name="file"; filename="export.zip"\r\n\r\n';
  const zeros = Buffer.alloc(MEGABYTE);
  for (let remainingCount = fileByteCount; remainingCount > 0; remainingCount -= MEGABYTE) {
    yield zeros.subarray(0, remainingCount);
  }
  yield '\r\n--boundary--\r\n';
}

test('a team takes a 500th member and no more, also under concurrent requests', async () => {
  const { teamId, members } = await insertSignedInTeam(server.database, 499);
  const admin = createHttpClient(server.url, members[0].token);
  const { inviteCode } = await requireSuccess(admin.get(`/teams/${teamId}`));
  const users = [await signInUser(server), await signInUser(server)];

  const responses = await Promise.all(
    users.map((user) => user.post('/memberships', { inviteCode })),
  );

  expect(responses.toSorted((left, right) => left.status - right.status)).toMatchObject([
    { status: 201 },
    { status: 409, body: { code: 'team_full', message: expect.stringContaining('500') } },
  ]);
});

test.each([
  { byteCount: GIGABYTE, expectedStatus: 202 },
  { byteCount: GIGABYTE + 1, expectedStatus: 413 },
])('an import of $byteCount bytes gets $expectedStatus', async ({ byteCount, expectedStatus }) => {
  const { token } = await signInUser(server);
  const request = http.request(`${server.url}/ride-imports/${randomUUID()}?timeZone=UTC`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });

  Readable.from(generateMultipartBody(byteCount)).pipe(request);

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(expectedStatus);
});

test('an archive of 10,000 activities is accepted', async () => {
  const user = await signInUser(server);
  const entries = Array.from({ length: 10_000 }, (_, index) => [`${index}.gpx`, '<gpx/>']);

  await requireSuccess(uploadImport(user, buildArchive(Object.fromEntries(entries), 0)));

  const getFileCount = async () => (await user.get('/ride-imports')).body.items[0].fileCount;
  await expect.poll(getFileCount, { timeout: 50_000, interval: 500 }).toBe(10_000);
});
