import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildSegment, buildWorkout } from '@bunchline/test/builders/plans.ts';

import { ruleBasedProvider } from './ruleBasedProvider.ts';

const WEDNESDAY = '2027-03-10';
const BALANCED_BASIS = {
  ctl: 50,
  atl: 52,
  tsb: -2,
  isProvisional: false,
  rampRate: 2,
  monotony: 1.1,
  daysSinceRest: 0,
  rideCount: 24,
  hardTimePct: 15,
};
const FATIGUE_SIGNS = [{ tsb: -31 }, { daysSinceRest: 7 }, { rampRate: 9 }, { monotony: 2.5 }];

const threshold = buildWorkout({
  title: 'Threshold',
  segments: [buildSegment(2400, 60), buildSegment(1800, 100)],
});

function buildRide(overrides = {}) {
  const ride = { localDate: '2027-03-08', durationS: 5400, tss: 80 };
  return { ...ride, powerZoneTimesS: null, hrZoneTimesS: null, ...overrides };
}

function generateSuggestion({ basis = {}, ...overrides }) {
  const input = {
    date: WEDNESDAY,
    basis: { ...BALANCED_BASIS, ...basis },
    rides: [buildRide()],
    ftpW: 200,
    plannedWorkouts: null,
    nextRace: null,
    ...overrides,
  };
  return ruleBasedProvider.generateSuggestion(input, new AbortController().signal);
}

describe('without a plan', () => {
  test.each([
    [{}, 'Ride 2 × 15 min at sweet spot', 'form at −2'],
    [{ tsb: 12 }, 'Ride 5 × 4 min hard', 'form at +12'],
    [{ tsb: -30 }, 'Ride steadily for 1 h 30 min', 'form at −30'],
    [{ tsb: -31 }, 'Take a day off the bike', 'down to −31'],
    [{ daysSinceRest: 7 }, 'Take a day off the bike', '7 days in a row'],
    [{ rampRate: 9 }, 'Spin easily for 45 min', '9 points in a week'],
    [{ monotony: 2.5 }, 'Spin easily for 45 min', 'much alike'],
    [{ monotony: 2.5, atl: 15 }, 'Ride 2 × 15 min at sweet spot', 'form at −2'],
    [{ hardTimePct: 31 }, 'Ride steadily for 1 h 30 min', '31% of the last six weeks'],
    [{ hardTimePct: 3 }, 'Ride 3 × 8 min at threshold', '3% of the last six weeks'],
    [{ hardTimePct: null }, 'Ride steadily for 1 h 30 min', 'Without power or heart rate'],
  ])('%o gives "%s"', async (basis, title, reason) => {
    expect(await generateSuggestion({ basis })).toEqual({
      title,
      text: expect.stringContaining(reason),
    });
  });

  test.each([
    ['no rides', [], 'no rides'],
    ['a break', [buildRide({ localDate: '2027-02-24' })], '14 days since'],
    ['a long day', [buildRide({ localDate: '2027-03-09', tss: 150 })], 'a hard one'],
    [
      'a day of intervals',
      [buildRide({ localDate: '2027-03-09', hrZoneTimesS: [0, 4200, 0, 900, 300] })],
      'a hard one',
    ],
  ])('after %s, a fresh rider gets no intervals', async (_name, rides, reason) => {
    expect(await generateSuggestion({ rides, basis: { tsb: 12 } })).toEqual({
      title: expect.stringMatching(/^Ride steadily/),
      text: expect.stringContaining(reason),
    });
  });

  test.each([
    ['2027-03-10', 'Warm up for 20 min, then race', 'for Spring Classic'],
    ['2027-03-11', 'Open your legs for 45 min', 'Spring Classic is on Thursday'],
    ['2027-03-12', 'Spin easily for 45 min', 'Spring Classic is on Friday'],
    ['2027-03-16', 'Ride a short, sharp hour', 'Spring Classic is on Tuesday'],
    ['2027-03-17', 'Ride 2 × 15 min at sweet spot', 'form at −2'],
  ])('a race on %s gives "%s"', async (date, title, reason) => {
    expect(await generateSuggestion({ nextRace: { name: 'Spring Classic', date } })).toEqual({
      title,
      text: expect.stringContaining(reason),
    });
  });

  test('targets are in watts', async () => {
    expect((await generateSuggestion({ ftpW: 200 })).text).toContain('at 176–186\u00A0W');
  });

  test('targets are in words without an FTP', async () => {
    expect((await generateSuggestion({ ftpW: null })).text).toContain('at a firm, controlled');
  });

  test.each(FATIGUE_SIGNS)('%o changes nothing while form is provisional', async (sign) => {
    const expected = await generateSuggestion({ basis: { isProvisional: true } });

    expect(await generateSuggestion({ basis: { ...sign, isProvisional: true } })).toEqual(expected);
  });
});

describe('with a plan', () => {
  test('a recovered rider follows it', async () => {
    expect(await generateSuggestion({ plannedWorkouts: [threshold] })).toEqual({
      title: 'Ride “Threshold” as planned',
      text: expect.stringContaining('1 h 10 min, with nothing above 200\u00A0W'),
    });
  });

  test('an exhausted rider rests and tells the coach', async () => {
    const basis = { tsb: -35 };

    expect(await generateSuggestion({ plannedWorkouts: [threshold], basis })).toEqual({
      title: 'Rest instead of “Threshold”',
      text: expect.stringContaining('Tell your coach'),
    });
  });

  test('a recovery ride is no longer than the workout that it replaces', async () => {
    const plannedWorkouts = [buildWorkout({ title: 'Test', segments: [buildSegment(1200, 105)] })];

    expect(await generateSuggestion({ plannedWorkouts, basis: { rampRate: 9 } })).toEqual({
      title: 'Swap “Test” for an easy spin',
      text: expect.stringContaining('Ride 20 min at 90–110\u00A0W'),
    });
  });

  test('a workout that is easier than a recovery ride is kept', async () => {
    const plannedWorkouts = [buildWorkout({ title: 'Spin', segments: [buildSegment(1800, 40)] })];

    const { title } = await generateSuggestion({ plannedWorkouts, basis: { rampRate: 9 } });

    expect(title).toBe('Ride “Spin” as planned');
  });

  test.each(FATIGUE_SIGNS)('%o changes nothing while form is provisional', async (sign) => {
    const basis = { ...sign, isProvisional: true };

    expect(await generateSuggestion({ plannedWorkouts: [threshold], basis })).toEqual({
      title: 'Ride “Threshold” as planned',
      text: expect.stringContaining('still settling'),
    });
  });

  test('no form or race adds riding to a rest day', async () => {
    const arbitraryInput = fc.record({
      basis: fc.record({
        tsb: fc.integer({ min: -60, max: 60 }),
        hardTimePct: fc.option(fc.nat(100)),
        isProvisional: fc.boolean(),
      }),
      nextRace: fc.option(fc.nat(9).map((day) => ({ name: 'Crit', date: `2027-03-1${day}` }))),
    });

    await fc.assert(
      fc.asyncProperty(arbitraryInput, async (input) => {
        const { title } = await generateSuggestion({ ...input, plannedWorkouts: [] });
        expect(['Take the rest day', 'No training on race day']).toContain(title);
      }),
    );
  });
});
