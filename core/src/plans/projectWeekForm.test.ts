import { expect, test } from 'vitest';

import { buildSegment, buildWorkout } from '@bunchline/test/builders/plans.ts';

import { projectWeekForm } from './projectWeekForm.ts';
import { createRiderWeek } from './riderWeek.ts';

const SATURDAY = '2026-03-07';

const form = { date: SATURDAY, tss: 0, ctl: 50, atl: 60, tsb: -10, isProvisional: false };
const plan = { form, interveningLoads: [] };

test("the projection includes Sunday's workout", () => {
  const workout = buildWorkout({ day: 6, segments: [buildSegment(3600, 100)] });

  expect(projectWeekForm(plan, createRiderWeek('2026-03-02', [workout]))).toEqual({
    ctl: expect.closeTo(51.19),
    tsb: expect.closeTo(51.19 - 65.71),
  });
});

test('a workout before today adds no load', () => {
  const week = createRiderWeek('2026-03-02', [buildWorkout({ day: 0 })]);

  expect(projectWeekForm(plan, week)?.ctl).toBeCloseTo(50 * (41 / 42));
});

test('a later week starts from the load that is planned before it', () => {
  const interveningLoads = [{ date: '2026-03-08', tss: 100 }];

  const projection = projectWeekForm({ form, interveningLoads }, createRiderWeek('2026-03-09', []));
  expect(projection?.ctl).toBeCloseTo(51.19 * (41 / 42) ** 7);
});

test('a week that has ended has no projection', () => {
  expect(projectWeekForm(plan, createRiderWeek('2026-02-23', []))).toBeNull();
});
