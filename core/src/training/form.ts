import type { CurrentForm, FormDay, FormHistory } from '#core/contract/performance.ts';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK } from '#core/localDate.ts';

const CTL_TIME_CONSTANT_DAYS = 42;
const ATL_TIME_CONSTANT_DAYS = 7;
const USUAL_TSS_PER_HOUR = 50;
const PROVISIONAL_WEEK_COUNT = 6;
const HISTORY_DAY_COUNT = 90;
/** Rides from before ten time constants make up less than 0.005% of CTL. */
const WARM_UP_DAY_COUNT = 10 * CTL_TIME_CONSTANT_DAYS;

/** In descending order. A band starts at its `minTsb`, inclusive. */
const FORM_BANDS = [
  { band: 'veryFresh', minTsb: 26 },
  { band: 'fresh', minTsb: 6 },
  { band: 'neutral', minTsb: -10 },
  { band: 'building', minTsb: -30 },
  { band: 'overreaching', minTsb: -Infinity },
] as const;
export type FormBand = (typeof FORM_BANDS)[number]['band'];

type TrainingLoad = Pick<FormDay, 'ctl' | 'atl'>;

export interface FormInput {
  today: string;
  accountCreationDate: string;
  weeklyHours: number | null;
  /** Has an entry for each date with a ride, from `getFormStartDate(today)` on. */
  tssByDate: ReadonlyMap<string, number>;
}

/** Applies one day's total TSS to the load at the end of the previous day. */
export function stepForm({ ctl, atl }: TrainingLoad, date: string, tss: number): FormDay {
  return {
    date,
    tss,
    ctl: ctl + (tss - ctl) / CTL_TIME_CONSTANT_DAYS,
    atl: atl + (tss - atl) / ATL_TIME_CONSTANT_DAYS,
    tsb: ctl - atl,
  };
}

/** What the day's TSS did to CTL. The starting load from weekly hours is not a change. */
export function getCtlChange({ tss, ctl }: FormDay): number {
  return (tss - ctl) / (CTL_TIME_CONSTANT_DAYS - 1);
}

/** The earliest date whose rides `getFormHistory` reads. */
export function getFormStartDate(today: string): string {
  return addDaysToDate(today, 1 - HISTORY_DAY_COUNT - WARM_UP_DAY_COUNT);
}

// Formatting the dates costs more than stepping the load, and a team's riders mostly share them.
let lastFormDates: string[] = [];

function listFormDates(today: string): readonly string[] {
  if (lastFormDates.at(-1) !== today) {
    const startDate = getFormStartDate(today);
    lastFormDates = Array.from({ length: WARM_UP_DAY_COUNT + HISTORY_DAY_COUNT }, (_, dayIndex) =>
      addDaysToDate(startDate, dayIndex),
    );
  }
  return lastFormDates;
}

function hasRideInEachRecentWeek({ today, tssByDate }: FormInput): boolean {
  const startDate = addDaysToDate(today, 1 - PROVISIONAL_WEEK_COUNT * DAYS_PER_WEEK);
  const weekIndexes = [...tssByDate.keys()]
    .filter((date) => date >= startDate && date <= today)
    .map((date) => Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK));
  return new Set(weekIndexes).size === PROVISIONAL_WEEK_COUNT;
}

/** From a load of zero ATL rises much faster than CTL, so a steady rider would appear exhausted. */
function isFormProvisional(input: FormInput): boolean {
  const accountAgeDays = countDaysBetween(input.accountCreationDate, input.today);
  return (
    input.weeklyHours === null &&
    accountAgeDays < PROVISIONAL_WEEK_COUNT * DAYS_PER_WEEK &&
    !hasRideInEachRecentWeek(input)
  );
}

/** The 90 days that end today. */
export function getFormHistory(input: FormInput): FormHistory {
  const { today, accountCreationDate, weeklyHours, tssByDate } = input;
  const usualDailyTss = ((weeklyHours ?? 0) * USUAL_TSS_PER_HOUR) / DAYS_PER_WEEK;

  const days: FormDay[] = [];
  for (const date of listFormDates(today)) {
    let load: TrainingLoad = days.at(-1) ?? { ctl: 0, atl: 0 };
    if (date === accountCreationDate && load.ctl < usualDailyTss) {
      load = { ctl: usualDailyTss, atl: usualDailyTss };
    }
    days.push(stepForm(load, date, tssByDate.get(date) ?? 0));
  }
  return { items: days.slice(-HISTORY_DAY_COUNT), isProvisional: isFormProvisional(input) };
}

export function getCurrentForm({ items, isProvisional }: FormHistory): CurrentForm {
  const today = items.at(-1);
  if (!today) {
    throw new RangeError('A form history must have at least one day');
  }
  return { ...today, isProvisional };
}

/**
 * Today and each day up to `endDate`, if the rider follows the plan. Today counts the larger of
 * its ridden and its planned TSS.
 */
export function projectForm(
  today: FormDay,
  plannedTssByDate: ReadonlyMap<string, number>,
  endDate: string,
): FormDay[] {
  const remainingTss = Math.max((plannedTssByDate.get(today.date) ?? 0) - today.tss, 0);
  let day: FormDay = {
    date: today.date,
    tss: today.tss + remainingTss,
    ctl: today.ctl + remainingTss / CTL_TIME_CONSTANT_DAYS,
    atl: today.atl + remainingTss / ATL_TIME_CONSTANT_DAYS,
    tsb: today.tsb,
  };

  const days = [day];
  while (day.date < endDate) {
    const date = addDaysToDate(day.date, 1);
    day = stepForm(day, date, plannedTssByDate.get(date) ?? 0);
    days.push(day);
  }
  return days;
}

/** Uses the rounded TSB, so that one displayed value always has the same band. */
export function getFormBand(tsb: number): FormBand {
  return FORM_BANDS.find(({ minTsb }) => Math.round(tsb) >= minTsb)?.band ?? 'overreaching';
}
