import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { milliseconds } from 'date-fns';
import { expect, test } from 'vitest';

import { MAX_ACTIVITY_BYTES, MAX_IMPORT_BYTES } from '@bunchline/core/contract/rideImports.ts';
import { writeRideGpx } from '@bunchline/server/formats/rideGpx.ts';
import { buildFitFile, buildTcxFile } from '#test/builders/activityFiles.ts';
import { importRide, runImport, uploadImport, waitForImport } from '#test/builders/rideImports.ts';
import { buildRideRequest, listRides, saveRide } from '#test/builders/rides.ts';
import { buildSamples, moveNorth } from '#test/builders/samples.ts';
import { signInUser } from '#test/builders/users.ts';
import { runPeriodicJob, waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const rider = await signInUser(server);

const { startedAt } = buildRideRequest();
const samples = buildSamples(
  { durationS: 300, powerW: 150, hr: 130, cad: 85, getReadings: moveNorth(8) },
  { pauseS: 20 },
  { durationS: 300, powerW: 280, hr: 165, cad: 95, getReadings: moveNorth(8) },
);
const fit = buildFitFile({ samples });
const tcx = buildTcxFile({ samples });
const gpx = writeRideGpx(samples, { name: 'Club run', startedAt });

test.each([
  ['FIT', fit],
  ['TCX', tcx],
  ['GPX', gpx],
  ['gzipped FIT', gzipSync(fit)],
  ['gzipped TCX', gzipSync(tcx)],
  ['gzipped GPX', gzipSync(gpx)],
  ['FIT gzipped twice', gzipSync(gzipSync(fit))],
])('%s gives the figures of the same ride recorded, whatever its name', async (_, content) => {
  const settings = { ftpW: 250, restHr: 50, maxHr: 190 };
  const recordedRide = await saveRide(await signInUser(server, settings), { samples });
  const { id, userId, title, outline, points, isScored, distanceM, ...figures } = recordedRide;

  const ride = await importRide(await signInUser(server, settings), content, { fileName: 'a.zip' });
  expect(ride).toMatchObject({
    ...figures,
    source: 'imported',
    distanceM: expect.closeTo(distanceM, 0),
  });
});

test('localDate follows the time zone of the request', async () => {
  const ride = await importRide(await signInUser(server), fit, { timeZone: 'Pacific/Honolulu' });

  expect(ride.localDate).toBe('2026-02-28');
});

test('the distance and ascent of the file survive a later analysis', async () => {
  const user = await signInUser(server);
  await importRide(user, buildFitFile({ distanceM: 6500, ascentM: 120 }));

  await user.patch('/me', { ftpW: 200 });
  expect(await listRides(user)).toMatchObject([
    { distanceM: 6500, ascentM: 120, intensityFactor: 1 },
  ]);
});

test('a ride older than the account earns no points', async () => {
  const ride = await importRide(await signInUser(server), fit);

  expect(ride).toMatchObject({ isScored: false, points: 0 });
});

test('a ride newer than the account earns points', async () => {
  server.clock.setTimeMs(Date.parse(startedAt) - 1000);

  const ride = await importRide(await signInUser(server), buildFitFile({ distanceM: 7000 }));
  expect(ride).toMatchObject({ isScored: true, points: 7 });
});

test('the same file is stored once, also when it is gzipped', async () => {
  const user = await signInUser(server);
  const { id } = await importRide(user, fit);

  expect(await runImport(user, gzipSync(fit))).toMatchObject([
    { outcome: 'duplicate', reason: 'same_file', rideId: id },
  ]);
  const rows = server.database.selectFrom('rides').select('id').where('userId', '=', user.id);
  expect(await rows.execute()).toEqual([{ id }]);
});

test('two users can import the same file', async () => {
  await importRide(await signInUser(server), fit);

  expect(await runImport(await signInUser(server), fit)).toMatchObject([{ outcome: 'imported' }]);
});

test('a file can be imported again after its ride was deleted', async () => {
  const user = await signInUser(server);
  await user.delete(`/rides/${(await importRide(user, fit)).id}`);

  expect(await runImport(user, fit)).toMatchObject([{ outcome: 'imported' }]);
});

test('the result of a deleted ride names no ride', async () => {
  const user = await signInUser(server);
  const id = randomUUID();
  await user.delete(`/rides/${(await importRide(user, fit, { id })).id}`);

  expect((await waitForImport(user, id)).results).toMatchObject([{ rideId: null, ride: null }]);
});

test('repeating a request changes nothing', async () => {
  const user = await signInUser(server);
  const id = randomUUID();
  const results = await runImport(user, fit, { id });

  const otherFile = buildFitFile({ startedAt: '2026-03-02T09:00:00Z' });
  expect(await runImport(user, otherFile, { id })).toEqual(results);
  await waitForJobs(server);
  expect(await listRides(user)).toHaveLength(1);
});

test('the import of another user is not found', async () => {
  const id = randomUUID();
  await runImport(await signInUser(server), fit, { id });
  const user = await signInUser(server);

  expect((await user.get('/ride-imports')).body.items).toEqual([]);
  expect((await user.get(`/ride-imports/${id}`)).status).toBe(404);
  expect((await user.get(`/ride-imports/${id}/activities`)).status).toBe(404);
  expect((await uploadImport(user, fit, { id })).status).toBe(404);
});

test.each([
  ['an empty file', '', 'file_truncated'],
  ['a text file', 'Not a ride', 'unsupported_file'],
  ['a truncated FIT file', fit.subarray(0, -100), 'file_truncated'],
  ['a truncated TCX file', tcx.slice(0, -100), 'file_truncated'],
  ['a truncated GPX file', gpx.slice(0, -100), 'file_truncated'],
  ['a truncated gzip file', gzipSync(fit).subarray(0, -100), 'file_truncated'],
  [
    'a FIT file with a changed byte',
    Buffer.from(fit).fill(fit[500] ^ 0xff, 500, 501),
    'file_corrupt',
  ],
  ['a gzip file with changed bytes', gzipSync(fit).fill(0x55, 500, 510), 'file_corrupt'],
  ['malformed XML', gpx.replace('</trkpt>', '</trk>'), 'file_corrupt'],
  ['an entity declaration', '<!DOCTYPE a [<!ENTITY b "c">]><gpx/>', 'xml_entity_declaration'],
  ['deeply nested XML', `<gpx>${'<a>'.repeat(64)}`, 'xml_too_deep'],
])('%s fails with its reason', async (_, content, reason) => {
  expect(await runImport(rider, content, { fileName: 'Café.fit' })).toMatchObject([
    { fileName: 'Café.fit', outcome: 'failed', reason, rideId: null },
  ]);
});

test.each([
  ['plain', (text) => text],
  ['gzipped', (text) => gzipSync(text, { level: 1 })],
])('a %s activity may have 50 MB and no more', async (_, encode) => {
  const user = await signInUser(server);

  const [atLimit] = await runImport(user, encode(gpx.padEnd(MAX_ACTIVITY_BYTES)));
  const [aboveLimit] = await runImport(user, encode(gpx.padEnd(MAX_ACTIVITY_BYTES + 1)));
  expect(atLimit.outcome).toBe('imported');
  expect(aboveLimit).toMatchObject({ outcome: 'failed', reason: 'file_too_large' });
});

test('an upload above 1 GB is refused before its body is read', async () => {
  const request = http.request(`${server.url}/ride-imports/${randomUUID()}?timeZone=UTC`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${rider.token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      'content-length': 2 * MAX_IMPORT_BYTES,
    },
  });
  request.flushHeaders();

  const [response] = await once(request, 'response');
  expect(await json(response)).toMatchObject({ code: 'import_too_large' });
  request.destroy();
});

test('an upload is refused while more than 2 GB of the user wait to be imported', async () => {
  const user = await signInUser(server);
  const rows = [MAX_IMPORT_BYTES, MAX_IMPORT_BYTES, 1].map((byteCount) => ({
    id: randomUUID(),
    userId: user.id,
    fileName: 'export.zip',
    byteCount,
    timeZone: 'UTC',
    status: 'pending',
    createdAt: new Date(),
  }));
  await server.database.insertInto('rideImports').values(rows).execute();

  expect((await uploadImport(user, fit)).body.code).toBe('too_many_pending_imports');
});

test.each([
  ['no file', '--boundary--\r\n'],
  [
    'an unfinished file',
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
  ],
])('a request with %s is invalid', async (_, body) => {
  const response = await rider.sendRequest(`/ride-imports/${randomUUID()}?timeZone=UTC`, {
    method: 'PUT',
    headers: { 'content-type': 'multipart/form-data; boundary=boundary' },
    body,
  });

  expect(response.status).toBe(400);
});

test('an uploaded file is deleted when its import is done', async () => {
  await runImport(rider, fit);
  await waitForJobs(server);

  const { objects } = await server.storage.listAll('ride-imports', { recursive: true });
  expect([...objects]).toEqual([]);
});

test('a report is deleted after 7 days, and its ride is kept', async () => {
  const user = await signInUser(server);
  await importRide(user, fit);

  server.clock.advanceTime(milliseconds({ days: 8 }));
  await runPeriodicJob(server, 'delete_expired_ride_imports');
  expect((await user.get('/ride-imports')).body.items).toEqual([]);
  expect(await listRides(user)).toHaveLength(1);
});
