import { QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';

import type { Topic } from '@bunchline/core/contract/socket.ts';
import type { KeyValueStore } from '#mobile/lib/database/keyValueStore.ts';
import { isTransientError } from '#mobile/lib/errors.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';

const STALE_TIME_MS = 30_000;
const MAX_STORED_AGE_MS = milliseconds({ days: 30 });
const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Topic, ...unknown[]];
    queryMeta: { isPersisted?: boolean };
  }
}

export interface QueryCache {
  queryClient: QueryClient;
  /** Loads the stored replies, so that screens render before any request returns. */
  restoreQueries: () => Promise<void>;
  /** Erases every reply except the current user, in memory and in SQLite. */
  clearQueries: () => Promise<void>;
}

export function createQueryCache(
  storage: KeyValueStore,
  { appVersion, reportError }: DeviceContext,
): QueryCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Writes that can wait go through the outbox. A mutation fails at once while offline.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  // One row per query, so that a reply never serializes the rest of the cache.
  const persister = experimental_createQueryPersister({
    storage,
    maxAge: MAX_STORED_AGE_MS,
    buster: appVersion,
  });

  function persistNewReplies(): void {
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && event.query.meta?.isPersisted !== false) {
        persister.persistQuery(event.query as Query).catch(reportError);
      }
    });
  }

  return {
    queryClient,
    async restoreQueries() {
      await persister.restoreQueries(queryClient);
      persistNewReplies();
    },
    async clearQueries() {
      void queryClient.resetQueries({ predicate: (query) => query.queryKey[0] !== 'me' });
      await persister.removeQueries();
    },
  };
}
