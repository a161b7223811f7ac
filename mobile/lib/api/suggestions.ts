import {
  latestSuggestionSchema,
  type LatestSuggestion,
} from '@bunchline/core/contract/suggestions.ts';

import type { ApiClient } from './client.ts';

export function fetchLatestSuggestion(api: ApiClient): Promise<LatestSuggestion> {
  return api.requestJson('/suggestions/latest', latestSuggestionSchema);
}

export function createSuggestion(api: ApiClient): Promise<LatestSuggestion> {
  return api.requestJson('/suggestions', latestSuggestionSchema, { method: 'POST', data: {} });
}
