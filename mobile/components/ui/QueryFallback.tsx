import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

import { ErrorState, LoadingState, OfflineState } from './StateViews.tsx';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
}

/** What a screen shows while its query has no data: the offline, error or loading state. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (query.isPaused) {
    return <OfflineState />;
  }
  if (query.error) {
    return <ErrorState message={translateError(query.error)} onRetry={() => query.refetch()} />;
  }
  return <LoadingState />;
}
