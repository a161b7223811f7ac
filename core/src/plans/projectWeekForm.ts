import type { FormDay } from '#core/contract/performance.ts';
import type { EditablePlan, RiderWeek } from '#core/contract/plans.ts';
import { addDaysToDate, DAYS_PER_WEEK } from '#core/localDate.ts';
import { projectForm } from '#core/training/form.ts';
import { getPlannedTss } from '#core/workouts/totals.ts';

/**
 * The rider's form after Sunday's training, if they ride every workout from today on as planned.
 * Null for a week that has ended.
 */
export function projectWeekForm(
  { form, interveningLoads }: Pick<EditablePlan, 'form' | 'interveningLoads'>,
  { weekStart, workouts }: RiderWeek,
): Pick<FormDay, 'ctl' | 'tsb'> | null {
  const sunday = addDaysToDate(weekStart, DAYS_PER_WEEK - 1);
  const weekLoads = workouts.map(({ date, segments }) => ({ date, tss: getPlannedTss(segments) }));
  const plannedTssByDate = new Map<string, number>();
  for (const { date, tss } of [...interveningLoads, ...weekLoads]) {
    plannedTssByDate.set(date, (plannedTssByDate.get(date) ?? 0) + tss);
  }

  const lastDay = projectForm(form, plannedTssByDate, sunday).at(-1);
  return lastDay?.date === sunday ? { ctl: lastDay.ctl, tsb: lastDay.ctl - lastDay.atl } : null;
}
