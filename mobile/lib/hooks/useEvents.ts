import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import type { DaySummary } from '@bunchline/core/contract/plans.ts';
import { createAgenda, listAttendedEvents, type AgendaDay } from '@bunchline/core/plans/agenda.ts';
import { fetchEvent, fetchEventPage } from '#mobile/lib/api/events.ts';
import { eventKeys } from '#mobile/lib/services/events/eventCache.ts';
import {
  applyUnsentEventWrites,
  type LocalEvent,
} from '#mobile/lib/services/events/localEvents.ts';

import { useAccount } from './useAccount.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';
import { useTodayDate } from './useTodayDate.ts';

/** Every upcoming event and the loaded pages of past ones, earliest first. */
export function useEventList(): {
  events: LocalEvent[];
  query: UseInfiniteQueryResult<TeamEvent[]>;
} {
  const { api, events, userId } = useAccount();
  const saves = useOutboxEntries(events.saveQueue);
  const deletions = useOutboxEntries(events.deletionQueue);
  const rsvps = useOutboxEntries(events.rsvpQueue);
  const query = useInfiniteQuery({
    queryKey: eventKeys.list,
    queryFn: ({ pageParam }) => fetchEventPage(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  return {
    events: applyUnsentEventWrites(query.data ?? [], { saves, deletions, rsvps }, userId),
    query,
  };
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

/** Adds the events that the rider is going to to `days`. */
export function useAgenda(riderId: string, days: DaySummary[]): AgendaDay[] {
  const { events } = useEventList();
  return createAgenda(days, listAttendedEvents(events, riderId), useTodayDate());
}
