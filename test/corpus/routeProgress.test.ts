import { describe, expect, it } from 'vitest';

import { hasPosition } from '@bunchline/core/rides/samples.ts';
import { parseRoute } from '@bunchline/server/features/routes/parseRoute.ts';
import {
  buildFlatCourse,
  followCourse,
  getMaxErrorM,
  getStatusChanges,
  simulatePositions,
} from '#test/builders/routeRides.ts';

import { readCorpusFile } from './corpusFiles.ts';
import { replays } from './replays.ts';

const MAX_ERROR_M = 80;
/** This track records 500 m of GPS drift during a stop, in which no position tells the distance. */
const MAX_ERROR_OVERRIDES_M = { 'gpx/expertgps-1.0-cdata.gpx': 500 };

const routeFiles = JSON.parse(readCorpusFile('expected.json').toString())
  .gpx.filter(({ distanceWithinSegmentsM }) => distanceWithinSegmentsM > 0)
  .map(({ file }) => file);

describe.each(routeFiles)('the longest segment of %s, with 5 m of GPS noise', (file) => {
  const { segments } = parseRoute(readCorpusFile(file));
  const line = segments.toSorted((a, b) => b.length - a.length)[0];
  const start = line.slice(0, 1000);

  it.each([
    ['once', line],
    ['out, back and out again', [...start, ...start.toReversed(), ...start]],
  ])('is followed %s', (_name, riddenLine) => {
    const positions = simulatePositions(riddenLine, { noiseM: 5 });

    const history = followCourse(buildFlatCourse(riddenLine), positions);

    expect(getMaxErrorM(history)).toBeLessThan(MAX_ERROR_OVERRIDES_M[file] ?? MAX_ERROR_M);
    expect(getStatusChanges(history)).toEqual(['onRoute', 'finished']);
  });
});

it.each(replays.filter(({ computed }) => computed.fixCount > 0))(
  'the ride $name follows its own track, through its stops and pauses',
  ({ loadSamples }) => {
    const samples = loadSamples().filter(hasPosition);
    const positions = samples.map((sample) => ({ ...sample, timeMs: sample.t * 1000 }));

    const history = followCourse(buildFlatCourse(samples), positions);

    expect(getStatusChanges(history)).toEqual(['onRoute', 'finished']);
  },
);
