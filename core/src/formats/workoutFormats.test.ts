import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  parseFitMessages,
  parseFitWorkout,
  parseIntervalsText,
  parseZwo,
} from '@bunchline/test/support/workoutParsers.ts';
import {
  MAX_SEGMENT_COUNT,
  MAX_WORKOUT_DURATION_S,
  MAX_WORKOUT_TITLE_LENGTH,
  TARGET_PCT_FTP_RANGE,
} from '#core/contract/plans.ts';

import { writeFitWorkout } from './fitWorkout.ts';
import { writeIntervalsText } from './intervalsText.ts';
import { writeZwo } from './zwo.ts';

const CREATED_AT_MS = Date.UTC(2027, 2, 9, 10);
const SPECIAL_TITLE = 'Over/under & <sprints> \\ "40/20" 🚴‍♀️🔥';

function buildWorkout(overrides = {}) {
  return {
    id: '7d444840-9dc0-4d1e-b245-5ffdce74fad2',
    title: 'Tempo',
    note: '',
    segments: [{ label: 'Settle', durationS: 600, targetPctFtp: 75 }],
    ...overrides,
  };
}

const writeFit = (overrides = {}) => writeFitWorkout(buildWorkout(overrides), CREATED_AT_MS);
const omitLabels = (segments) => segments.map(({ label, ...step }) => step);

const tenRepeats = Array.from({ length: 10 }, () => [
  { label: 'On', durationS: 40, targetPctFtp: 120 },
  { label: '', durationS: 20, targetPctFtp: 50 },
]).flat();

const arbitraryText = fc
  .string({ unit: fc.constantFrom(...'aé中🚴 5m%&<>"\'/\\', '&amp;', ']]>'), maxLength: 8 })
  .map((text) => text.trim());

const arbitraryContent = fc.record(
  {
    title: arbitraryText,
    segments: fc.array(
      fc.record(
        {
          label: arbitraryText,
          durationS: fc.integer({ min: 1, max: MAX_WORKOUT_DURATION_S }),
          targetPctFtp: fc.integer(TARGET_PCT_FTP_RANGE),
        },
        { noNullPrototype: true },
      ),
      { minLength: 1, maxLength: MAX_SEGMENT_COUNT, size: 'max' },
    ),
  },
  { noNullPrototype: true },
);
const examples = [[{ title: SPECIAL_TITLE, segments: tenRepeats }]];

describe('a .zwo file', () => {
  test('parses back to the same title and segments', () => {
    fc.assert(
      fc.property(arbitraryContent, (content) => {
        expect(parseZwo(writeZwo(buildWorkout(content)))).toMatchObject(content);
      }),
      { examples },
    );
  });

  test('gives durations in seconds and power as a fraction of FTP', () => {
    const xml = writeZwo(buildWorkout({ segments: tenRepeats }));

    expect(xml.match(/<SteadyState Duration="40" Power="1\.2"/g)).toHaveLength(10);
    expect(xml.match(/<SteadyState Duration="20" Power="0\.5"/g)).toHaveLength(10);
  });

  test('is a bike workout with the note as its description', () => {
    const note = 'Cadence > 90\nEat & drink';

    expect(parseZwo(writeZwo(buildWorkout({ note })))).toMatchObject({ note, sportType: 'bike' });
  });

  test('omits control characters', () => {
    expect(parseZwo(writeZwo(buildWorkout({ title: 'Tem\u0008po' }))).title).toBe('Tempo');
  });
});

describe('Intervals.icu text', () => {
  test('parses back to the same steps', () => {
    fc.assert(
      fc.property(arbitraryContent, (content) => {
        const text = writeIntervalsText(buildWorkout(content));

        expect(parseIntervalsText(text)).toEqual(omitLabels(content.segments));
      }),
      { examples },
    );
  });

  test('gives steps shorter than a minute in seconds', () => {
    expect(writeIntervalsText(buildWorkout({ segments: tenRepeats }))).toBe(
      '- 40s 120%\n- 20s 50%\n'.repeat(10),
    );
  });

  test.each([
    { durationS: 600, expected: '- 10m 75%\n' },
    { durationS: 90, expected: '- 1m30s 75%\n' },
    { durationS: 3600, expected: '- 1h 75%\n' },
    { durationS: 3750, expected: '- 1h2m30s 75%\n' },
  ])('writes $durationS s in whole units', ({ durationS, expected }) => {
    const segments = [{ label: '', durationS, targetPctFtp: 75 }];

    expect(writeIntervalsText(buildWorkout({ segments }))).toBe(expected);
  });

  test('has no label that could be read as a duration', () => {
    const segments = [{ label: '200m sprint', durationS: 15, targetPctFtp: 170 }];

    expect(writeIntervalsText(buildWorkout({ segments }))).toBe('- 15s 170%\n');
  });
});

describe('a FIT workout', () => {
  test('parses back to the same title and segments', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryContent, async (content) => {
        expect(await parseFitWorkout(writeFit(content))).toEqual(content);
      }),
      { examples },
    );
  });

  test('identifies itself as a cycling workout', async () => {
    expect(await parseFitMessages(writeFit({ segments: tenRepeats }))).toMatchObject({
      file_id: [{ type: 'workout', time_created: new Date(CREATED_AT_MS) }],
      workout: [{ sport: 'cycling', num_valid_steps: 20 }],
    });
  });

  test('has timed steps with a power range around the target', async () => {
    expect((await parseFitMessages(writeFit())).workout_step).toMatchObject([
      {
        message_index: { value: 0 },
        duration_type: 'time',
        target_type: 'power',
        target_value: 0,
        custom_target_value_low: 70,
        custom_target_value_high: 80,
      },
    ]);
  });

  test('has a serial number that differs between workouts', async () => {
    const first = await parseFitMessages(writeFit());
    const second = await parseFitMessages(writeFit({ id: 'f81d4fae-7dec-41d0-a765-00a0c91e6bf6' }));

    expect(first.file_id[0].serial_number).not.toBe(second.file_id[0].serial_number);
  });

  test('truncates a title that exceeds the field at a code point boundary', async () => {
    const bytes = writeFit({ title: '🚴'.repeat(MAX_WORKOUT_TITLE_LENGTH) });

    expect((await parseFitWorkout(bytes)).title).toBe('🚴'.repeat(63));
  });
});
