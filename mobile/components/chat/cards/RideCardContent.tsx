import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideMessageCard } from '@bunchline/core/contract/messageCards.ts';
import { getAverageSpeedMs } from '@bunchline/core/rides/rideTotals.ts';
import { useRideLabels } from '#mobile/components/rides/useRideLabels.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { CardHeading } from './CardHeading.tsx';

export function RideCardContent({ card }: { card: RideMessageCard }): ReactNode {
  const { t } = useTranslation(['rides', 'chat']);
  const { formatClock, formatDistance, formatElevation, formatNumber, formatPower, formatSpeed } =
    useFormatters();
  const { defaultTitle, startLabel } = useRideLabels(card);
  const speedMs = getAverageSpeedMs(card);
  const hasDistance = card.distanceM > 0;

  return (
    <>
      <CardHeading
        leading={<IconAvatar icon="bicycle" />}
        caption={startLabel}
        title={card.title ?? defaultTitle}
      />
      <StatGrid>
        {hasDistance && (
          <Stat size="small" label={t('stats.distance')} {...formatDistance(card.distanceM)} />
        )}
        <Stat size="small" label={t('stats.time')} value={formatClock(card.durationS)} />
        {hasDistance && (
          <Stat size="small" label={t('stats.ascent')} {...formatElevation(card.ascentM)} />
        )}
        {speedMs !== null && (
          <Stat size="small" label={t('stats.averageSpeed')} {...formatSpeed(speedMs)} />
        )}
        {card.avgPowerW !== null && (
          <Stat
            size="small"
            label={t('chat:cards.averagePower')}
            {...formatPower(card.avgPowerW)}
          />
        )}
        {card.points > 0 && (
          <Stat size="small" label={t('chat:cards.points')} value={formatNumber(card.points)} />
        )}
      </StatGrid>
    </>
  );
}
