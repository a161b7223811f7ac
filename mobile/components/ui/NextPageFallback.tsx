import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from './QueryFallback.tsx';

/** Unlike `hasNextPage`, it is also true until the first page has loaded. */
export function hasUnloadedPage(query: UseInfiniteQueryResult): boolean {
  return query.hasNextPage || !query.data;
}

export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (hasUnloadedPage(query) && !query.isFetchingNextPage) {
    void query.fetchNextPage();
  }
}

/** The footer of a paged list. Renders nothing after the last page. */
export function NextPageFallback({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { error, isPaused } = query;
  return (
    hasUnloadedPage(query) && (
      <QueryFallback query={{ error, isPaused, refetch: () => loadNextPage(query) }} />
    )
  );
}
