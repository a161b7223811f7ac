import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import {
  MAX_ACTIVITY_BYTES,
  MAX_ARCHIVE_ACTIVITY_COUNT,
} from '@bunchline/core/contract/rideImports.ts';
import {
  buildArchive,
  buildDailyRideArchive,
  buildFitFile,
  buildTcxFile,
} from '#test/builders/activityFiles.ts';
import { runImport } from '#test/builders/rideImports.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

/** Offsets in a header of the central directory. */
const HEADER_OFFSETS = { flags: 8, crc: 16, uncompressedSize: 24 };

const server = await startServerForFile();
const fit = buildFitFile();
const laterFit = buildFitFile({ startedAt: '2026-03-02T09:00:00Z' });

/** Imports as a new user, and returns the outcome and reason of each file, by name. */
async function importArchive(archive) {
  const results = await runImport(await signInUser(server), archive, { fileName: 'export.zip' });
  return Object.fromEntries(
    results.map(({ fileName, outcome, reason }) => [
      fileName,
      reason ? `${outcome}: ${reason}` : outcome,
    ]),
  );
}

/** An archive of two rides, with one field of the first one's header replaced. */
function buildAlteredArchive(fieldName, value) {
  const archive = buildArchive({ 'altered.fit': fit, 'intact.fit': laterFit });
  archive.writeUInt16LE(value, archive.indexOf('PK\x01\x02') + HEADER_OFFSETS[fieldName]);
  return archive;
}

test('a Strava archive gives an outcome for each file, and only a damaged activity fails', async () => {
  const archive = buildArchive({
    'activities.csv': 'Activity ID,Activity Date',
    'activities/': '',
    'activities/1.fit.gz': gzipSync(fit.subarray(0, 1000)),
    'activities/2.fit.gz': gzipSync(fit),
    'activities/3.tcx.gz': gzipSync(
      `          ${buildTcxFile({ startedAt: '2026-03-02T09:00:00Z' })}`,
    ),
    'activities/4.fit.gz': gzipSync(buildFitFile({ sport: 'running' })),
    'activities/5.fit': fit,
    'activities/6.gpx': '',
    'media/summit.jpg': Buffer.from('ffd8ffe0', 'hex'),
    'routes/1.gpx': '<gpx><trk><trkseg><trkpt lat="45" lon="6"/></trkseg></trk></gpx>',
  });

  expect(await importArchive(archive)).toEqual({
    'activities.csv': 'skipped: not_an_activity',
    'activities/1.fit.gz': 'failed: file_truncated',
    'activities/2.fit.gz': 'imported',
    'activities/3.tcx.gz': 'imported',
    'activities/4.fit.gz': 'skipped: other_sport',
    'activities/5.fit': 'duplicate: same_file',
    'activities/6.gpx': 'failed: file_truncated',
    'media/summit.jpg': 'skipped: not_an_activity',
    'routes/1.gpx': 'skipped: planned_route',
  });
});

test('an entry that is gzipped twice is imported', async () => {
  const archive = buildArchive({ '1.fit.gz.gz': gzipSync(gzipSync(fit)) });

  expect(await importArchive(archive)).toEqual({ '1.fit.gz.gz': 'imported' });
});

test('a Garmin archive gives the rides of its nested archives, without the monitoring files', async () => {
  const part = buildArchive({ '1.fit': buildFitFile({ fileType: 'monitoring' }), '2.fit': fit });

  expect(await importArchive(buildArchive({ 'DI_CONNECT/Part1.zip': part }))).toEqual({
    'DI_CONNECT/Part1.zip/1.fit': 'skipped: not_an_activity',
    'DI_CONNECT/Part1.zip/2.fit': 'imported',
  });
});

test('the metadata that macOS adds to an archive is not reported', async () => {
  const archive = buildArchive({ 'Café.fit': fit, '__MACOSX/._Café.fit': '0', '.DS_Store': '0' });

  expect(await importArchive(archive)).toEqual({ 'Café.fit': 'imported' });
});

test('an activity is recognised under any path', async () => {
  const archive = buildArchive({ '../ride.txt': fit, '/ri\0de': gzipSync(laterFit) });

  expect(await importArchive(archive)).toEqual({ '../ride.txt': 'imported', '/ride': 'imported' });
});

test.each([
  ['a wrong CRC', 'crc', 0, 'file_corrupt'],
  ['more bytes than it declares', 'uncompressedSize', 100, 'file_corrupt'],
  ['encryption', 'flags', 1, 'unsupported_compression'],
])('an entry with %s fails alone', async (_, fieldName, value, reason) => {
  expect(await importArchive(buildAlteredArchive(fieldName, value))).toEqual({
    'altered.fit': `failed: ${reason}`,
    'intact.fit': 'imported',
  });
});

test('an entry that decompresses to more than 50 MB fails alone', async () => {
  const archive = buildArchive({ 'large.gpx': Buffer.alloc(MAX_ACTIVITY_BYTES + 1), 'a.fit': fit });

  expect(await importArchive(archive)).toEqual({
    'large.gpx': 'failed: file_too_large',
    'a.fit': 'imported',
  });
});

test('a truncated nested archive fails alone', async () => {
  const part = buildArchive({ 'b.fit': laterFit }).subarray(0, -50);

  expect(await importArchive(buildArchive({ 'part.zip': part, 'a.fit': fit }))).toEqual({
    'part.zip': 'failed: file_truncated',
    'a.fit': 'imported',
  });
});

test('an archive in a nested archive is not opened', async () => {
  const archive = buildArchive({
    'a.zip': buildArchive({ 'b.zip': buildArchive({ 'c.fit': fit }) }),
  });

  expect(await importArchive(archive)).toEqual({ 'a.zip/b.zip': 'failed: archive_too_deep' });
});

test.each([
  ['is truncated', buildArchive({ 'a.fit': fit }).subarray(0, -50), 'file_truncated'],
  ['is empty', buildArchive({}), 'empty_archive'],
  ['has no activity', buildArchive({ 'notes.txt': 'Notes' }), 'empty_archive'],
])('an archive that %s fails as a whole', async (_, archive, reason) => {
  expect(await importArchive(archive)).toEqual({ 'export.zip': `failed: ${reason}` });
});

test('an archive of more than 10,000 activities fails before any is imported', async () => {
  const entries = Array.from({ length: MAX_ARCHIVE_ACTIVITY_COUNT }, (_, index) => [
    `${index}.gpx`,
    '<gpx/>',
  ]);
  const archive = buildArchive({ 'a.fit': fit, ...Object.fromEntries(entries) }, 0);

  expect(await importArchive(archive)).toEqual({ 'export.zip': 'failed: too_many_activities' });
});

test('the list of imports counts the outcomes', async () => {
  const user = await signInUser(server);
  await runImport(user, buildArchive({ 'a.fit': fit, 'b.fit': fit, 'c.fit': '', 'd.csv': '' }));

  expect((await user.get('/ride-imports')).body.items).toMatchObject([
    {
      fileCount: 4,
      otherFileCount: 1,
      outcomeCounts: { imported: 1, duplicate: 1, skipped: 1, failed: 1 },
    },
  ]);
});

test('the activities of an import can be filtered by outcome, and omit other files', async () => {
  const user = await signInUser(server);
  const id = randomUUID();
  const run = buildFitFile({ sport: 'running' });
  await runImport(user, buildArchive({ 'ride.fit': fit, 'run.fit': run, 'a.csv': '' }), { id });

  const { body } = await user.get(`/ride-imports/${id}/activities?outcome=skipped`);
  expect(body.items).toMatchObject([{ fileName: 'run.fit' }]);
});

test('paging returns each activity once', async () => {
  const user = await signInUser(server);
  const id = randomUUID();
  const archive = buildDailyRideArchive(51, buildSamples({ durationS: 5 }));
  const results = await runImport(user, archive, { id });

  const firstPage = (await user.get(`/ride-imports/${id}/activities`)).body;
  const lastPage = (await user.get(`/ride-imports/${id}/activities?cursor=${firstPage.cursor}`))
    .body;
  expect([...firstPage.items, ...lastPage.items]).toEqual(results);
  expect(lastPage).toMatchObject({ items: [{ outcome: 'imported' }], cursor: null });
});
