import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteMessageCard } from '@bunchline/core/contract/messageCards.ts';
import { TrackThumbnail } from '#mobile/components/map/TrackThumbnail.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { getErrorCode } from '#mobile/lib/errors.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRoute } from '#mobile/lib/hooks/useRoutes.ts';

import { CardHeading } from './CardHeading.tsx';

/** Loads the route for its outline, which also makes the route available offline. */
export function RouteCardContent({ card }: { card: RouteMessageCard }): ReactNode {
  const { t } = useTranslation(['routes', 'chat']);
  const { formatDistance, formatElevation } = useFormatters();
  const { route, query } = useRoute(card.id);
  const isDeleted = getErrorCode(query.error) === 'not_found';

  return (
    <>
      <CardHeading
        leading={<TrackThumbnail track={route?.outline ?? []} />}
        caption={t(isDeleted ? 'chat:cards.deletedRoute' : 'chat:message.route')}
        title={card.title}
        isDeleted={isDeleted}
      />
      <StatGrid>
        <Stat size="small" label={t('stats.distance')} {...formatDistance(card.distanceM)} />
        {card.ascentM !== null && (
          <Stat size="small" label={t('stats.ascent')} {...formatElevation(card.ascentM)} />
        )}
      </StatGrid>
    </>
  );
}
