import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { subDays } from 'date-fns/subDays';

/** Returns `hour` on the day `ageDays` ago, but no later than `minAgeMs` before now. */
export function getPastTimeMs(ageDays: number, hour: number, minAgeMs = 0): number {
  return Math.min(
    setHours(subDays(startOfToday(), ageDays), hour).getTime(),
    Date.now() - minAgeMs,
  );
}
