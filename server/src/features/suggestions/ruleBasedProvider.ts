import type { SuggestionProvider } from '#server/integrations/suggestionProvider.ts';

export const ruleBasedProvider: SuggestionProvider = {};
