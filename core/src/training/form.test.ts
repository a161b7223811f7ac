import { describe, expect, test } from 'vitest';

import { addDaysToDate } from '#core/localDate.ts';

import { getCurrentForm, getFormBand, getFormHistory, projectForm, stepForm } from './form.ts';

const TODAY = '2027-03-20';

const getDateAgo = (dayCount) => addDaysToDate(TODAY, -dayCount);

/** `tssByAge` maps the number of days before today to that day's TSS. */
function buildHistory({ tssByAge = {}, accountAgeDays = 0, weeklyHours = null }) {
  return getFormHistory({
    today: TODAY,
    accountCreationDate: getDateAgo(accountAgeDays),
    weeklyHours,
    tssByDate: new Map(Object.entries(tssByAge).map(([age, tss]) => [getDateAgo(age), tss])),
  });
}

const buildForm = (input) => getCurrentForm(buildHistory(input));

describe('the history', () => {
  test('covers the 90 days that end today', () => {
    const { items } = buildHistory({});

    expect(items).toHaveLength(90);
    expect([items[0].date, items[89].date]).toEqual(['2026-12-21', TODAY]);
  });

  test('decays on rest days', () => {
    const form = buildForm({ tssByAge: { 3: 42 } });

    expect(form.ctl).toBeCloseTo((41 / 42) ** 3, 9);
    expect(form.atl).toBeCloseTo(6 * (6 / 7) ** 3, 9);
  });

  test("leaves today's ride out of today's TSB", () => {
    expect(buildForm({ tssByAge: { 0: 210 } })).toMatchObject({ ctl: 5, atl: 30, tsb: 0 });
  });

  test('is within 0.005 of stepping through all of ten years', () => {
    const [firstDay] = buildHistory({ tssByAge: new Array(3650).fill(100) }).items;

    expect(firstDay.ctl).toBeCloseTo(100, 2);
  });
});

describe('usual weekly hours', () => {
  test('keep a rider who rides as usual at a TSB of 0', () => {
    const form = buildForm({ weeklyHours: 7, accountAgeDays: 2, tssByAge: [50, 50, 50] });

    expect(form).toMatchObject({ ctl: 50, atl: 50, tsb: 0 });
  });

  test('never lower the CTL of an imported history', () => {
    const tssByAge = new Array(200).fill(80);

    expect(buildForm({ weeklyHours: 7, tssByAge }).ctl).toBe(buildForm({ tssByAge }).ctl);
  });
});

test.each([
  ['a 41-day-old account', true, { accountAgeDays: 41 }],
  ['a 42-day-old account', false, { accountAgeDays: 42 }],
  ['usual weekly hours of 0', false, { weeklyHours: 0 }],
  ['a ride in each of six weeks', false, { tssByAge: { 6: 9, 7: 9, 14: 9, 21: 9, 28: 9, 41: 9 } }],
  ['no ride in the sixth week', true, { tssByAge: { 6: 9, 7: 9, 14: 9, 21: 9, 28: 9, 42: 9 } }],
])('with %s, isProvisional is %s', (_description, expected, input) => {
  expect(buildHistory(input).isProvisional).toBe(expected);
});

describe('a projection', () => {
  const yesterday = { ctl: 50, atl: 60 };

  test("counts today's workout while it is still to be ridden", () => {
    const [day] = projectForm(stepForm(yesterday, TODAY, 0), new Map([[TODAY, 100]]), TODAY);

    expect(day.ctl).toBeCloseTo(51.19, 2);
    expect(day.atl).toBeCloseTo(65.71, 2);
  });

  test("does not count today's workout again after the ride", () => {
    const today = stepForm(yesterday, TODAY, 110);

    expect(projectForm(today, new Map([[TODAY, 100]]), TODAY)).toEqual([today]);
  });

  test('treats a day without a workout as a rest day', () => {
    const today = stepForm(yesterday, TODAY, 0);
    const restDay = stepForm(today, '2027-03-21', 0);

    expect(projectForm(today, new Map([['2027-03-22', 80]]), '2027-03-22')).toEqual([
      today,
      restDay,
      stepForm(restDay, '2027-03-22', 80),
    ]);
  });
});

test.each([
  [26, 'veryFresh'],
  [25.4, 'fresh'],
  [5.4, 'neutral'],
  [-10.4, 'neutral'],
  [-10.6, 'building'],
  [-30, 'building'],
  [-31, 'overreaching'],
])('a TSB of %d is in the band %s', (tsb, expected) => {
  expect(getFormBand(tsb)).toBe(expected);
});
