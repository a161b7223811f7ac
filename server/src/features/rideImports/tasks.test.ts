import { secondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { FitEncoder } from 'fit-file-parser';
import { describe, expect, test } from 'vitest';

import { buildFitFile, buildTcxFile } from '@bunchline/test/builders/activityFiles.ts';
import { buildSamples } from '@bunchline/test/builders/samples.ts';
import { MAX_RECORD_COUNT } from '#server/formats/activities/activity.ts';

import { convertErrorToResult } from './outcomes.ts';
import { rideImportTasks } from './tasks.ts';

const START_MS = Date.parse('2026-03-01T09:00:00Z');

/** Returns the ride of a file, or the reason why it has none. */
function readRide(content) {
  return rideImportTasks
    .processActivityFile({
      content: Buffer.from(content),
      timeZone: 'UTC',
      settings: { ftpW: 200, restHr: null, maxHr: null },
      accountCreatedAtMs: 0,
      nowMs: START_MS,
    })
    .then(
      ({ ride }) => ride,
      (error) => convertErrorToResult(error).reason,
    );
}

/** Records without readings: one segment for each array of times. */
function buildSegments(...segmentTimes) {
  return segmentTimes.map((times) => times.map((t) => ({ t })));
}

function buildGpxFile({ segments = buildSegments([0, 1]), trackElements = '', extensions = '' }) {
  const writePoint = ({ t }) =>
    `<trkpt lat="45" lon="6"><time>${new Date(START_MS + t * 1000).toISOString()}</time>` +
    `<extensions>${extensions}</extensions></trkpt>`;
  const trackSegments = segments.map(
    (records) => `<trkseg>${records.map(writePoint).join('')}</trkseg>`,
  );
  return `<gpx><trk>${trackElements}${trackSegments.join('')}</trk></gpx>`;
}

function replaceFitCrc(fit) {
  fit.writeUInt16LE(FitEncoder.calculateCRC(fit.subarray(0, -2)), fit.length - 2);
  return fit;
}

describe('FIT', () => {
  test('timer events make a pause', async () => {
    const file = buildFitFile({ segments: buildSegments([0, 9], [15, 24]) });

    expect(await readRide(file)).toMatchObject({ durationS: 20, elapsedS: 25 });
  });

  test('a long gap between records is not a pause', async () => {
    const file = buildFitFile({ segments: buildSegments([0, 599]) });

    expect(await readRide(file)).toMatchObject({ durationS: 600 });
  });

  test('a multisport file gives its cycling session', async () => {
    const file = buildFitFile(
      { sport: 'swimming', distanceM: 100, segments: buildSegments([0, 59]) },
      { sport: 'cycling', distanceM: 1000, segments: buildSegments([60, 159]) },
      { sport: 'running', distanceM: 300, segments: buildSegments([160, 259]) },
    );

    expect(await readRide(file)).toMatchObject({
      startedAt: '2026-03-01T09:01:00.000Z',
      durationS: 100,
      distanceM: 1000,
    });
  });

  test.each([0, 4_000_000])(
    'a distance of %d m is replaced by the computed one',
    async (distanceM) => {
      expect((await readRide(buildFitFile({ distanceM }))).distanceM).toBeCloseTo(5990, 0);
    },
  );

  test('an impossible ascent is replaced by the computed one', async () => {
    expect((await readRide(buildFitFile({ ascentM: 60_000 }))).ascentM).toBe(0);
  });

  test('a file whose data size was never written is truncated', async () => {
    expect(await readRide(buildFitFile().fill(0, 4, 8))).toBe('file_truncated');
  });

  test('a file with too many messages is refused', async () => {
    const encoder = new FitEncoder();
    for (let count = 0; count <= MAX_RECORD_COUNT; count++) {
      encoder.writeMessage(20, [{ number: 3, size: 1, baseType: 2, value: 140 }]);
    }

    expect(await readRide(encoder.close())).toBe('too_many_records');
  });

  test('any changed bytes under a valid CRC give a ride or a reason', async () => {
    const fit = buildFitFile({ samples: buildSamples({ durationS: 5, powerW: 200, altM: 50 }) });
    const arbitraryChanges = fc.array(fc.tuple(fc.nat(fit.length - 1), fc.nat(255)), {
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(arbitraryChanges, async (changes) => {
        const file = Object.assign(Buffer.from(fit), Object.fromEntries(changes));
        await expect(readRide(replaceFitCrc(file))).resolves.toBeDefined();
      }),
      { numRuns: 1000 },
    );
  });
});

describe('a chain of FIT files', () => {
  const firstFile = buildFitFile({ distanceM: 100, segments: buildSegments([0, 9]) });
  const secondFile = buildFitFile({ distanceM: 50, segments: buildSegments([15, 24]) });

  test('is one ride', async () => {
    const ride = await readRide(Buffer.concat([firstFile, secondFile]));

    expect(ride).toMatchObject({ durationS: 20, elapsedS: 25, distanceM: 150 });
  });

  test('may end in padding', async () => {
    expect((await readRide(Buffer.concat([firstFile, Buffer.alloc(64)]))).durationS).toBe(10);
  });

  test('is truncated if its last file is', async () => {
    const chain = Buffer.concat([firstFile, secondFile.subarray(0, -1)]);

    expect(await readRide(chain)).toBe('file_truncated');
  });

  test('is refused above 100 files', async () => {
    expect(await readRide(Buffer.concat(Array(101).fill(firstFile)))).toBe('multiple_activities');
  });
});

describe.each([
  ['GPX', buildGpxFile],
  ['TCX', buildTcxFile],
])('%s', (_, buildFile) => {
  test('a segment boundary is a pause', async () => {
    const file = buildFile({ segments: buildSegments([0, 9], [15, 24]) });

    expect(await readRide(file)).toMatchObject({ durationS: 20, elapsedS: 25 });
  });

  test('a gap is a pause from 31 s', async () => {
    const file = buildFile({ segments: buildSegments([0, 30, 61]) });

    expect(await readRide(file)).toMatchObject({ durationS: 32, elapsedS: 62 });
  });

  test.each([
    ['', '2026-03-01T09:00:00.000Z'],
    ['+02:00', '2026-03-01T07:00:00.000Z'],
    ['-0530', '2026-03-01T14:30:00.000Z'],
  ])('09:00 with the offset "%s" is %s', async (offset, startedAt) => {
    expect(await readRide(buildFile({}).replaceAll('.000Z', offset))).toMatchObject({ startedAt });
  });

  test('a file without one readable time is damaged', async () => {
    expect(await readRide(buildFile({}).replaceAll('2026-03-01', '01/03/2026'))).toBe(
      'file_corrupt',
    );
  });
});

test('the laps of a TCX file have no pause between them', async () => {
  const file = buildTcxFile(
    { segments: buildSegments([0, 9]) },
    { segments: buildSegments([15, 24]) },
  );

  expect((await readRide(file)).durationS).toBe(25);
});

test('the distance of a TCX file is that of its laps', async () => {
  const file = buildTcxFile(
    { distanceM: 7000 },
    { distanceM: 80, segments: buildSegments([600, 609]) },
  );

  expect((await readRide(file)).distanceM).toBe(7080);
});

test('a TCX file of several rides is refused', async () => {
  const file = buildTcxFile().replace(/<Activity .*<\/Activity>/s, '$&$&');

  expect(await readRide(file)).toBe('multiple_activities');
});

test.each([
  '<power>250</power><gpxtpx:hr>150</gpxtpx:hr><gpxtpx:cad>90</gpxtpx:cad>',
  '<pwr:PowerInWatts>250</pwr:PowerInWatts><heartrate>150</heartrate><cadence>90</cadence>',
])('the GPX extensions %s are read', async (extensions) => {
  const ride = await readRide(buildGpxFile({ extensions }));

  expect(ride).toMatchObject({ avgPowerW: 250, avgHr: 150, avgCad: 90 });
});

test.each([
  ['Caf&#233;\n  &amp; back', 'Café & back'],
  [`${'a'.repeat(79)}🚴`, 'a'.repeat(79)],
  [' ', null],
])('the GPX name %j gives the title %j', async (name, title) => {
  const ride = await readRide(buildGpxFile({ trackElements: `<name>${name}</name>` }));

  expect(ride.title).toBe(title);
});

test.each(['', '1', 'cycling', 'VirtualRide', 'mountain_biking', 'mtb_easy'])(
  'the GPX type "%s" is cycling',
  async (type) => {
    const ride = await readRide(buildGpxFile({ trackElements: `<type>${type}</type>` }));

    expect(ride.source).toBe('imported');
  },
);

test('the sport "Other" is cycling if the activity has power', async () => {
  expect((await readRide(buildTcxFile({ sport: 'Other' }))).source).toBe('imported');
});

test.each([
  ['a FIT run', buildFitFile({ sport: 'running' })],
  ['a FIT motorcycle ride', buildFitFile({ sport: 'motorcycling' })],
  ['a TCX run', buildTcxFile({ sport: 'Running' })],
  ['"Other" without power', buildTcxFile({ sport: 'Other', segments: buildSegments([0, 9]) })],
  ['a GPX hike', buildGpxFile({ trackElements: '<type>hiking</type>' })],
  ['a run of an older Strava export', buildGpxFile({ trackElements: '<type>9</type>' })],
])('%s is another sport', async (_, file) => {
  expect(await readRide(file)).toBe('other_sport');
});

test.each([
  ['a FIT course', buildFitFile({ fileType: 'course' })],
  ['a TCX course', '<TrainingCenterDatabase><Courses><Course/></Courses></TrainingCenterDatabase>'],
  ['a GPX route', '<gpx><rte><rtept lat="45" lon="6"/></rte></gpx>'],
])('%s is a planned route', async (_, file) => {
  expect(await readRide(file)).toBe('planned_route');
});

test('a single record is no ride', async () => {
  expect(await readRide(buildFitFile({ segments: buildSegments([0]) }))).toBe('no_records');
});

test('a ride may have 48 hours of timer time and no more', async () => {
  const atLimit = await readRide(
    buildFitFile({ segments: buildSegments([0, 2 * secondsInDay - 1]) }),
  );
  const aboveLimit = await readRide(
    buildFitFile({ segments: buildSegments([0, 2 * secondsInDay]) }),
  );

  expect(atLimit.durationS).toBe(2 * secondsInDay);
  expect(aboveLimit).toBe('ride_too_long');
});

test('a ride may last 7 days and no longer', async () => {
  const atLimit = await readRide(
    buildFitFile({ segments: buildSegments([0], [7 * secondsInDay - 1]) }),
  );
  const aboveLimit = await readRide(
    buildFitFile({ segments: buildSegments([0], [7 * secondsInDay]) }),
  );

  expect(atLimit.elapsedS).toBe(7 * secondsInDay);
  expect(aboveLimit).toBe('ride_too_long');
});

test.each(['1990-01-01T00:00:00Z', '2026-03-02T09:00:01Z'])(
  'a start at %s is invalid',
  async (startedAt) => {
    expect(await readRide(buildFitFile({ startedAt }))).toBe('invalid_start_time');
  },
);
