import { randomUUID } from 'node:crypto';

import FitParser from 'fit-file-parser';
import { expect, test } from 'vitest';

import { analyzeRide } from '@bunchline/core/rides/analyzeRide.ts';
import { buildSamples, moveNorth } from '@bunchline/test/builders/samples.ts';

import { writeRideFit } from './rideFit.ts';

async function writeAndParseRecords(samples) {
  const analysis = analyzeRide(samples, { ftpW: null, maxHr: null, restHr: null });
  const ride = { ...analysis, id: randomUUID(), startedAt: '2027-03-01T09:00:00.000Z' };
  const fit = await new FitParser({ force: false }).parseAsync(
    Buffer.from(writeRideFit(samples, ride)),
  );
  return fit.records;
}

test('a record has its time, position, altitude, power, heart rate and cadence', async () => {
  const sample = { t: 61, lat: 45.5, lon: -6.25, altM: -20, powerW: 0, hr: 140, cad: 90 };

  expect(await writeAndParseRecords([sample])).toMatchObject([
    {
      timestamp: new Date('2027-03-01T09:01:01Z'),
      position_lat: expect.closeTo(45.5, 6),
      position_long: expect.closeTo(-6.25, 6),
      altitude: -20,
      power: 0,
      heart_rate: 140,
      cadence: 90,
    },
  ]);
});

test('a position on the antimeridian is written as 180° W', async () => {
  const [record] = await writeAndParseRecords([{ t: 0, lat: -16.8, lon: 180 }]);

  expect(record.position_long).toBe(-180);
});

test('distance never decreases when the first fix follows wheel speed', async () => {
  const samples = buildSamples(
    { durationS: 2, speedMs: 10 },
    { durationS: 2, getReadings: moveNorth(10) },
  );

  const records = await writeAndParseRecords(samples);

  expect(records.map(({ distance }) => distance)).toEqual([0, 0, 0, 10]);
});
