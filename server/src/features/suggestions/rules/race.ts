import { countDaysBetween, DAYS_PER_WEEK } from '@bunchline/core/localDate.ts';
import type { SuggestionInput } from '#server/integrations/suggestionProvider.ts';

import { formatWeekday } from './formatters.ts';

export interface ImminentRace {
  name: string;
  weekday: string;
  /** From the suggestion's date: 0 on race day. */
  dayCount: number;
}

/** Returns the next race if it is less than a week away. */
export function findImminentRace({ date, nextRace }: SuggestionInput): ImminentRace | undefined {
  if (!nextRace) {
    return undefined;
  }
  const dayCount = countDaysBetween(date, nextRace.date);
  return dayCount < DAYS_PER_WEEK
    ? { name: nextRace.name, weekday: formatWeekday(nextRace.date), dayCount }
    : undefined;
}
