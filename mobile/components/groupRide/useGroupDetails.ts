import { useTranslation } from 'react-i18next';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import type { Route } from '@bunchline/core/contract/routes.ts';
import { getMaximum } from '@bunchline/core/statistics.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRoute } from '#mobile/lib/hooks/useRoutes.ts';

interface GroupDetails {
  event: TeamEvent | undefined;
  route: Route | undefined;
  name: string;
  /** The number of riders, and how far the leader has come. */
  summary: string;
}

/** `riders` have the same group id. */
export function useGroupDetails(riders: LiveRider[]): GroupDetails {
  const { t } = useTranslation('groupRide', { keyPrefix: 'group' });
  const { formatDistance } = useFormatters();
  const { route } = useRoute(riders[0]?.routeId ?? null);
  const event = useEventList().events.find(({ id }) =>
    riders.some(({ eventId }) => eventId === id),
  );
  const leaderDistanceM = getMaximum(riders.flatMap(({ routeDistanceM }) => routeDistanceM ?? []));
  const riderCount = t('riderCount', { count: riders.length });
  const summary =
    route && leaderDistanceM !== null
      ? t('progress', {
          riderCount,
          distance: formatDistance(leaderDistanceM).value,
          total: formatDistance(route.distanceM).text,
        })
      : riderCount;
  return { event, route, name: event?.name ?? route?.name ?? t('unplanned'), summary };
}
