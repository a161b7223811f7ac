import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { EventPage, TeamEvent } from '@bunchline/core/contract/events.ts';
import { replacePagedItem } from '#mobile/lib/services/replacePagedItem.ts';

export const eventKeys = {
  list: ['events', 'list'] as const,
  getDetail: (eventId: string) => ['events', 'detail', eventId] as const,
};

export function replaceCachedEvent(
  queryClient: QueryClient,
  eventId: string,
  replacement: TeamEvent | null,
): void {
  queryClient.setQueryData<InfiniteData<EventPage>>(
    eventKeys.list,
    (list) => list && replacePagedItem(list, eventId, replacement),
  );
  // This also cancels a fetch in progress, whose reply would predate the change.
  void queryClient.invalidateQueries({ queryKey: ['events'] });
}
