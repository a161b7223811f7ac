import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { millisecondsInDay, secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { MAX_RIDE_BODY_BYTES } from '@bunchline/core/contract/rides.ts';
import { buildRideRequest, saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const rider = await signInUser(server, { ftpW: 200 });
const rideJson = JSON.stringify(buildRideRequest());

function putRide(overrides) {
  return rider.put(`/rides/${randomUUID()}`, buildRideRequest(overrides));
}

function putBytes(body, headers = {}) {
  return rider.sendRequest(`/rides/${randomUUID()}`, {
    method: 'PUT',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
}

test('the server computes the totals from the samples', async () => {
  const { body } = await putRide({ distanceM: 1e6, points: 1000 });

  expect(body).toMatchObject({
    durationS: 600,
    distanceM: expect.closeTo(5990, 0),
    npW: 200,
    tss: expect.closeTo(16.67),
    tssMethod: 'power',
    points: 8,
  });
});

test('localDate is the date of the start in the time zone of the ride', async () => {
  const { body } = await putRide({
    startedAt: '2026-03-01T18:00:00Z',
    timeZone: 'Pacific/Auckland',
  });

  expect(body.localDate).toBe('2026-03-02');
});

test('an implausible or null reading is dropped and the ride is kept', async () => {
  const samples = [
    { t: 0, powerW: 62_854, hr: 0, lat: 91, lon: 6 },
    { t: 1, powerW: 180, hr: null, speedMs: -1 },
  ];

  const { body } = await putRide({ samples });
  expect(body).toMatchObject({ durationS: 2, maxPowerW: 180, avgHr: null, distanceM: 0 });
});

test('saving an id again changes nothing', async () => {
  const ride = await saveRide(rider);

  expect(await saveRide(rider, { id: ride.id, title: 'Other', samples: [{ t: 0 }] })).toEqual(ride);
});

test('concurrent requests for one id store one ride', async () => {
  const user = await signInUser(server);
  const id = randomUUID();

  await Promise.all([saveRide(user, { id }), saveRide(user, { id }), saveRide(user, { id })]);
  expect((await user.get('/rides')).body.items).toHaveLength(1);
});

test('a repeated request does not restore a deleted ride', async () => {
  const { id } = await saveRide(rider);
  await rider.delete(`/rides/${id}`);

  const response = await rider.put(`/rides/${id}`, buildRideRequest());
  expect(response).toMatchObject({ status: 410, body: { code: 'ride_deleted' } });
  expect((await rider.get(`/rides/${id}`)).status).toBe(404);
});

test.each([
  ['gzip with Content-Encoding', gzipSync(rideJson), { 'content-encoding': 'gzip' }],
  ['gzip without Content-Encoding', gzipSync(rideJson), { 'content-type': 'application/gzip' }],
  ['JSON with a byte order mark', `\uFEFF${rideJson}`, {}],
])('a body of %s is accepted', async (_, body, headers) => {
  expect(await putBytes(body, headers)).toMatchObject({ status: 200, body: { durationS: 600 } });
});

test.each([
  ['empty', undefined],
  ['truncated JSON', rideJson.slice(0, -1)],
  ['truncated gzip', gzipSync(rideJson).subarray(0, 100)],
  ['not an object', 'null'],
])('a body that is %s is an invalid request', async (_, body) => {
  expect(await putBytes(body)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

test.each([
  ['plain', (text) => text],
  ['gzipped', gzipSync],
])('a %s body may hold 32 MB of JSON and no more', async (_, encode) => {
  const atLimit = await putBytes(encode(rideJson.padEnd(MAX_RIDE_BODY_BYTES)));
  const aboveLimit = await putBytes(encode(rideJson.padEnd(MAX_RIDE_BODY_BYTES + 1)));

  expect(atLimit.status).toBe(200);
  expect(aboveLimit).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

test('a ride may have 172,800 samples and no more', async () => {
  const atLimit = await putRide({ samples: buildSamples({ durationS: 172_800 }) });
  const aboveLimit = await putRide({ samples: buildSamples({ durationS: 172_801 }) });

  expect(atLimit.body.durationS).toBe(172_800);
  expect(aboveLimit).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('172800') },
  });
});

test('a ride may last 7 days and no longer', async () => {
  const atLimit = await putRide({ samples: [{ t: 0 }, { t: 7 * secondsInDay - 1 }] });
  const aboveLimit = await putRide({ samples: [{ t: 0 }, { t: 7 * secondsInDay }] });

  expect(atLimit.body.elapsedS).toBe(7 * secondsInDay);
  expect(aboveLimit).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('7 days') },
  });
});

test('a ride may start a day ahead and no later', async () => {
  const nowMs = Date.now();
  server.clock.setTimeMs(nowMs);

  const atLimit = await putRide({ startedAt: new Date(nowMs + millisecondsInDay).toISOString() });
  const aboveLimit = await putRide({
    startedAt: new Date(nowMs + millisecondsInDay + 1).toISOString(),
  });
  expect(atLimit.status).toBe(200);
  expect(aboveLimit).toMatchObject({ status: 400, body: { code: 'invalid_start_time' } });
});

test.each([
  ['no samples', { samples: [] }, 'body/samples'],
  ['a repeated t', { samples: [{ t: 1 }, { t: 1 }] }, 'strictly increasing'],
  ['a negative t', { samples: [{ t: -1 }] }, 'body/samples/0/t'],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'body/timeZone'],
])('a ride with %s is refused with the cause', async (_, overrides, cause) => {
  expect(await putRide(overrides)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining(cause) },
  });
});

test('an id that is not a UUID is refused', async () => {
  expect((await rider.put('/rides/1', buildRideRequest())).status).toBe(400);
});
