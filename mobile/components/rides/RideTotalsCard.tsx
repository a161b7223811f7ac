import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideAnalysis } from '@bunchline/core/contract/rides.ts';
import { getAverageSpeedMs } from '@bunchline/core/rides/rideTotals.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

export function RideTotalsCard({ ride }: { ride: RideAnalysis }): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'stats' });
  const { formatDistance, formatClock, formatElevation, formatSpeed, formatCadence } =
    useFormatters();
  return (
    <Card>
      <StatGrid>
        <Stat label={t('distance')} {...formatDistance(ride.distanceM)} />
        <Stat label={t('time')} value={formatClock(ride.durationS)} />
        <Stat label={t('ascent')} {...formatElevation(ride.ascentM)} />
        <Stat label={t('averageSpeed')} {...formatSpeed(getAverageSpeedMs(ride))} />
      </StatGrid>
      <Divider />
      <StatGrid columnCount={ride.avgCad === null ? 2 : 3}>
        <Stat size="small" label={t('moving')} value={formatClock(ride.movingS)} />
        <Stat size="small" label={t('elapsed')} value={formatClock(ride.elapsedS)} />
        {ride.avgCad !== null && (
          <Stat size="small" label={t('cadence')} {...formatCadence(ride.avgCad)} />
        )}
      </StatGrid>
    </Card>
  );
}
