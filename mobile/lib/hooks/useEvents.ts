import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { fetchEvent, fetchEventPage } from '#mobile/lib/api/events.ts';
import { eventKeys } from '#mobile/lib/services/events/eventCache.ts';
import {
  applyUnsentEventWrites,
  type LocalEvent,
} from '#mobile/lib/services/events/localEvents.ts';

import { useAccount } from './useAccount.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';

/** Every upcoming event and the loaded pages of past ones, earliest first. */
export function useEventList(): {
  events: LocalEvent[];
  query: UseInfiniteQueryResult<TeamEvent[]>;
} {
  const { api, events } = useAccount();
  const saves = useOutboxEntries(events.saveQueue);
  const deletions = useOutboxEntries(events.deletionQueue);
  const query = useInfiniteQuery({
    queryKey: eventKeys.list,
    queryFn: ({ pageParam }) => fetchEventPage(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  return { events: applyUnsentEventWrites(query.data ?? [], { saves, deletions }), query };
}

/** A listed or unsent event is available at once, also offline. Any other is fetched. */
export function useEvent(eventId: string): {
  event: LocalEvent | undefined;
  query: UseQueryResult<TeamEvent>;
} {
  const { api } = useAccount();
  const listedEvent = useEventList().events.find(({ id }) => id === eventId);
  const query = useQuery({
    queryKey: eventKeys.getDetail(eventId),
    queryFn: () => fetchEvent(api, eventId),
    enabled: !listedEvent,
    meta: { isPersisted: false },
  });
  return { event: listedEvent ?? (query.isSuccess ? query.data : undefined), query };
}
