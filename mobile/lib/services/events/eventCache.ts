import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { EventPage, TeamEvent } from '@bunchline/core/contract/events.ts';

export const eventKeys = {
  list: ['events', 'list'] as const,
  getDetail: (eventId: string) => ['events', 'detail', eventId] as const,
};

/** Removes the event from the cached pages and adds `replacement` to the first. Readers sort. */
export function replaceCachedEvent(
  queryClient: QueryClient,
  eventId: string,
  replacement: TeamEvent | null,
): void {
  function updatePage(page: EventPage, pageIndex: number): EventPage {
    const items = page.items.filter(({ id }) => id !== eventId);
    return { ...page, items: replacement && pageIndex === 0 ? [replacement, ...items] : items };
  }

  queryClient.setQueryData<InfiniteData<EventPage>>(
    eventKeys.list,
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
  // This also cancels a fetch in progress, whose reply would predate the change.
  void queryClient.invalidateQueries({ queryKey: ['events'] });
}
