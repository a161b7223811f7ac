import type { SuggestionProvider } from '#server/integrations/suggestionProvider.ts';

import { suggestForPlannedDay } from './rules/plannedDay.ts';
import { suggestForUnplannedDay } from './rules/unplannedDay.ts';

/** Its texts never say "today" or "tomorrow", because a rider may read them a day later. */
export const ruleBasedProvider: SuggestionProvider = {
  generateSuggestion: (input) =>
    Promise.resolve(
      input.plannedWorkouts
        ? suggestForPlannedDay(input, input.plannedWorkouts)
        : suggestForUnplannedDay(input),
    ),
};
