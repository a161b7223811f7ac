import { addHours } from 'date-fns/addHours';
import { milliseconds } from 'date-fns/milliseconds';
import { startOfHour } from 'date-fns/startOfHour';
import { afterEach, expect, test } from 'vitest';

import { rideAnalysisSchema } from '@bunchline/core/contract/rides.ts';
import { generateRide } from '@bunchline/dev/simulation/generateRide.ts';
import { readActivity } from '@bunchline/server/formats/activities/readActivity.ts';
import { buildFitFile } from '#test/builders/activityFiles.ts';
import { importRide } from '#test/builders/rideImports.ts';
import { fetchRide, saveRide } from '#test/builders/rides.ts';
import { buildSamples, moveNorth } from '#test/builders/samples.ts';
import { buildActivity, connectStrava } from '#test/builders/strava.ts';
import { signInUser } from '#test/builders/users.ts';
import { runDelayedJobs, waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const SETTINGS = { ftpW: 250, maxHr: 190, restHr: 50 };

const server = await startServerForFile();
afterEach(async () => {
  server.strava.reset();
  await server.database.deleteFrom('stravaSuspensions').execute();
});

async function createRider(consent?) {
  const rider = await signInUser(server, SETTINGS);
  return { rider, athlete: await connectStrava(server, rider, consent) };
}

const requestUpload = (rider, { id }) => rider.post(`/rides/${id}/strava-upload`);

/** Runs the upload and its first poll, and returns the ride. */
async function runUpload(rider, ride) {
  await waitForJobs(server);
  await runDelayedJobs(server);
  return fetchRide(rider, ride);
}

test('a saved ride is pending, and then has its activity id with every digit', async () => {
  const { rider, athlete } = await createRider();

  const ride = await saveRide(rider, { title: 'Café & "cols" 🚴' });

  expect(ride).toMatchObject({ uploadState: 'pending', stravaActivityId: null });
  const { uploadState, stravaActivityId } = await runUpload(rider, ride);
  expect(uploadState).toBe('done');
  expect(athlete.activities).toMatchObject([{ id: BigInt(stravaActivityId), name: ride.title }]);
});

test.each([
  { autoUpload: false, uploadToStrava: undefined, expected: 'none' },
  { autoUpload: true, uploadToStrava: false, expected: 'none' },
  { autoUpload: false, uploadToStrava: true, expected: 'done' },
])(
  'autoUpload $autoUpload with uploadToStrava $uploadToStrava ends as $expected',
  async ({ autoUpload, uploadToStrava, expected }) => {
    const { rider } = await createRider();
    await rider.patch('/me', { autoUpload });

    const ride = await saveRide(rider, { uploadToStrava });

    expect((await runUpload(rider, ride)).uploadState).toBe(expected);
  },
);

test('repeating the save and the upload request posts one file', async () => {
  const { rider, athlete } = await createRider();
  const ride = await saveRide(rider);

  await Promise.all([saveRide(rider, { id: ride.id }), requestUpload(rider, ride)]);
  await runUpload(rider, ride);
  await requestUpload(rider, ride);
  await waitForJobs(server);

  expect(athlete.uploads).toHaveLength(1);
});

const simulatedSamples = generateRide({
  seed: 8,
  distanceM: 15_000,
  stops: [{ atS: 600, durationS: 120, isPause: true }],
});
const removePosition = ({ lat, lon, altM, ...readings }) => readings;

test.each([
  { kind: 'an outdoor ride', dataType: 'gpx.gz', samples: simulatedSamples },
  { kind: 'an indoor ride', dataType: 'fit.gz', samples: simulatedSamples.map(removePosition) },
  {
    kind: 'a ride with a late first fix',
    dataType: 'fit.gz',
    samples: simulatedSamples.map((sample) => (sample.t < 40 ? removePosition(sample) : sample)),
  },
  { kind: 'a ride without sensors', dataType: 'fit.gz', samples: buildSamples({ durationS: 60 }) },
])('the $dataType file of $kind imports with the same totals', async ({ dataType, samples }) => {
  const { rider, athlete } = await createRider();
  // An import that is older than its account would earn no points.
  const startedAt = startOfHour(addHours(Date.now(), 2)).toISOString();
  const ride = await runUpload(rider, await saveRide(rider, { startedAt, samples }));
  const [upload] = athlete.uploads;

  const importedRide = await importRide(await signInUser(server, SETTINGS), upload.content);

  expect(upload.dataType).toBe(dataType);
  expect(importedRide).toMatchObject({
    ...rideAnalysisSchema.parse(ride),
    startedAt,
    // FIT stores centimetres of distance and metres of ascent.
    distanceM: expect.closeTo(ride.distanceM, 1),
    ascentM: expect.closeTo(ride.ascentM, 0),
  });
});

test('an indoor ride that Strava cannot process is pending, then failed, and done after a retry', async () => {
  const { rider, athlete } = await createRider();
  server.strava.setBehaviour({ isProcessingPaused: true, processingError: 'Error parsing file.' });
  const samples = buildSamples({ durationS: 45 * 60, powerW: 200, cad: 90 });

  const ride = await saveRide(rider, { samples });

  expect((await runUpload(rider, ride)).uploadState).toBe('pending');
  const [{ dataType, content }] = athlete.uploads;
  const startS = Date.parse(ride.startedAt) / 1000;
  expect(dataType).toBe('fit.gz');
  expect((await readActivity(content)).records.map(({ t }) => t)).toEqual(
    samples.map(({ t }) => startS + t),
  );

  server.strava.reset();
  expect(await runUpload(rider, ride)).toMatchObject({
    uploadState: 'failed',
    uploadErrorCode: 'strava_rejected',
  });

  await requestUpload(rider, ride);
  expect(await runUpload(rider, ride)).toMatchObject({
    uploadState: 'done',
    uploadErrorCode: null,
  });
});

test.each([
  { duplicateErrorFormat: 'text', rejectsDuplicatesAtOnce: false, hasLink: true },
  { duplicateErrorFormat: 'link', rejectsDuplicatesAtOnce: false, hasLink: true },
  { duplicateErrorFormat: 'link', rejectsDuplicatesAtOnce: true, hasLink: true },
  { duplicateErrorFormat: 'withoutId', rejectsDuplicatesAtOnce: false, hasLink: false },
])('a duplicate marks the ride done: %o', async ({ hasLink, ...behaviour }) => {
  const { rider, athlete } = await createRider();
  const original = buildActivity({ name: 'activity 5', start_date: '2026-03-01T09:00:00Z' });
  athlete.activities.push(original);
  server.strava.setBehaviour(behaviour);

  const ride = await saveRide(rider, { startedAt: original.start_date });

  expect(await runUpload(rider, ride)).toMatchObject({
    uploadState: 'done',
    stravaActivityId: hasLink ? String(original.id) : null,
  });
});

test.each([
  { outage: 'unreachable', uploadErrorCode: 'strava_unavailable' },
  { outage: 'maintenance', uploadErrorCode: 'strava_unavailable' },
  { outage: 'inactive', uploadErrorCode: 'strava_application_refused' },
])('the outage $outage fails the upload at once', async ({ outage, uploadErrorCode }) => {
  const { rider } = await createRider();
  server.strava.setBehaviour({ outage });

  const ride = await saveRide(rider);
  await waitForJobs(server);

  expect(await fetchRide(rider, ride)).toMatchObject({ uploadState: 'failed', uploadErrorCode });
});

/** Saves a ride, and returns once Strava has accepted its file and is still processing it. */
async function startProcessing(rider) {
  server.strava.setBehaviour({ isProcessingPaused: true });
  const ride = await saveRide(rider);
  await waitForJobs(server);
  return ride;
}

test('polling outlasts an outage without posting the file again', async () => {
  const { rider, athlete } = await createRider();
  const ride = await startProcessing(rider);
  server.strava.setBehaviour({ outage: 'unreachable' });
  await runDelayedJobs(server);

  server.strava.reset();

  expect((await runUpload(rider, ride)).uploadState).toBe('done');
  expect(athlete.uploads).toHaveLength(1);
});

test('an upload that is still processing after 10 polls fails', async () => {
  const { rider } = await createRider();
  const ride = await startProcessing(rider);

  for (let pollCount = 0; pollCount < 10; pollCount += 1) {
    await runDelayedJobs(server);
  }

  expect((await fetchRide(rider, ride)).uploadState).toBe('failed');
});

test('an activity that is deleted before the poll gives no link', async () => {
  const { rider, athlete } = await createRider();
  const ride = await startProcessing(rider);

  athlete.activities = [];
  server.strava.reset();

  expect(await runUpload(rider, ride)).toMatchObject({
    uploadState: 'failed',
    stravaActivityId: null,
  });
});

test('a rate limit delays the upload until the next window', async () => {
  const { rider } = await createRider();
  server.clock.advanceTime(0);
  server.strava.setBehaviour({ readLimits: [0, 1000] });
  const ride = await saveRide(rider);

  expect((await runUpload(rider, ride)).uploadState).toBe('pending');
  expect(server.strava.listRequests('/uploads')).toHaveLength(1);

  server.strava.reset();
  server.clock.advanceTime(milliseconds({ minutes: 15 }));
  await runDelayedJobs(server);
  expect((await runUpload(rider, ride)).uploadState).toBe('done');
});

test('an imported ride uploads only on request', async () => {
  const { rider } = await createRider();

  const ride = await importRide(rider, buildFitFile());
  expect(ride.uploadState).toBe('none');

  await requestUpload(rider, ride);
  expect((await runUpload(rider, ride)).uploadState).toBe('done');
});

test('a longer import of an uploaded ride is listed with its link', async () => {
  const { rider } = await createRider();
  const { stravaActivityId } = await runUpload(rider, await saveRide(rider));
  const samples = buildSamples({ durationS: 900, getReadings: moveNorth(10) });

  await importRide(rider, buildFitFile({ samples }));

  expect((await rider.get('/rides')).body.items).toMatchObject([
    { source: 'imported', uploadState: 'done', stravaActivityId },
  ]);
});

test('without activity:write a ride is saved and its upload is refused', async () => {
  const { rider } = await createRider({ scopes: ['activity:read'] });

  const ride = await saveRide(rider, { uploadToStrava: true });

  expect(ride.uploadState).toBe('none');
  expect((await requestUpload(rider, ride)).body.code).toBe('strava_permission_missing');
});

test("a rider cannot upload another rider's ride", async () => {
  const { rider } = await createRider();
  const otherRide = await saveRide(await signInUser(server));

  expect((await requestUpload(rider, otherRide)).status).toBe(404);
});

test('disconnecting cancels a pending upload', async () => {
  const { rider } = await createRider();
  const ride = await startProcessing(rider);

  await rider.delete('/strava/connection');

  expect((await runUpload(rider, ride)).uploadState).toBe('none');
});
