import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, test } from 'vitest';

import { buildDailyRideArchive } from '#test/builders/activityFiles.ts';
import { uploadImport, waitForImport } from '#test/builders/rideImports.ts';
import { saveRide } from '#test/builders/rides.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { waitForEvent } from '#test/support/socketClient.ts';

import { blockWrites } from './blockWrites.ts';
import { startTeamServer } from './teamServer.ts';

/** Sends SIGTERM during the blocked write, and resumes the write once the shutdown has begun. */
async function shutDownDuringWrite({ instances, rider }, block) {
  await block.waitForWrite();
  const exit = instances[0].kill('SIGTERM');
  await waitForEvent(rider.socket, 'disconnect');
  await block.allowWrites();
  return exit;
}

test('a running request is answered before the process exits', async () => {
  const server = await startTeamServer();
  const block = await blockWrites(server, 'rides');

  const [ride, exit] = await Promise.all([
    saveRide(server.rider),
    shutDownDuringWrite(server, block),
  ]);

  expect(ride).toMatchObject({ durationS: 600 });
  expect(exit).toEqual({ exitCode: 0 });
});

test('a running import is complete after a restart', async () => {
  const server = await startTeamServer();
  const block = await blockWrites(server, 'rides');
  const { id } = await requireSuccess(uploadImport(server.rider, buildDailyRideArchive(500)));

  expect(await shutDownDuringWrite(server, block)).toEqual({ exitCode: 0 });

  const { results } = await waitForImport(await server.connectRiderToNewInstance(), id);
  expect(results.map(({ outcome }) => outcome)).toEqual(Array(500).fill('imported'));
});

test('sockets close with a reason after which the client reconnects', async () => {
  const { instances, rider } = await startTeamServer();
  const reason = waitForEvent(rider.socket, 'disconnect');

  await instances[0].kill('SIGINT');

  expect(await reason).toBe('transport close');
});

test('a client that never completes its request does not prevent the exit', async () => {
  const { instances } = await startTeamServer();
  const { hostname, port } = new URL(instances[0].url);
  const socket = connect(Number(port), hostname);
  socket.write(
    'POST /auth/codes HTTP/1.1\r\nHost: bunchline.invalid\r\nContent-Type: application/json\r\n' +
      'Content-Length: 100\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(socket, 'data');

  expect(await instances[0].kill('SIGTERM')).toEqual({ exitCode: 0 });
});

test('the process exits while PostgreSQL hangs', async () => {
  const { instances, databaseProxy } = await startTeamServer();
  databaseProxy.setResponsive(false);

  expect(await instances[0].kill('SIGTERM')).toEqual({ exitCode: expect.any(Number) });
});
