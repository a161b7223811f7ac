import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LatestSuggestion } from '@bunchline/core/contract/suggestions.ts';
import { createSuggestion, fetchLatestSuggestion } from '#mobile/lib/api/suggestions.ts';

import { useAccount } from './useAccount.ts';

const QUERY_KEY = ['suggestions', 'latest'] as const;

export function useLatestSuggestion(): UseQueryResult<LatestSuggestion> {
  const { api } = useAccount();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => fetchLatestSuggestion(api) });
}

export function useSuggestionRequest(): UseMutationResult<LatestSuggestion, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => createSuggestion(api),
    onSuccess: (latest) => queryClient.setQueryData(QUERY_KEY, latest),
  });
}
