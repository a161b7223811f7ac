import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideStatistics } from '@bunchline/core/contract/performance.ts';
import { useRideLabels } from '#mobile/components/rides/useRideLabels.ts';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRecentRideStatistics } from '#mobile/lib/hooks/usePerformance.ts';

function RideRow({ ride }: { ride: RideStatistics }): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'rider' });
  const navigation = useNavigation();
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const { startLabel } = useRideLabels(ride);
  return (
    <ListRow
      title={startLabel}
      subtitle={t('rideTotals', {
        distance: formatDistance(ride.distanceM).text,
        duration: formatDuration(ride.durationS),
      })}
      value={ride.tss === null ? undefined : t('tss', { tss: formatNumber(ride.tss) })}
      onPress={() =>
        navigation.navigate('RideStatistics', { userId: ride.userId, rideId: ride.id })
      }
    />
  );
}

/** A rider's latest rides, as their coach sees them. */
export function RiderRides({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation(['performance', 'rides']);
  const query = useRecentRideStatistics(userId);
  return (
    <ListGroup title={t('rides:history.recent')} footer={t('rider.privacy')}>
      {query.data?.map((ride) => (
        <RideRow key={ride.id} ride={ride} />
      ))}
      {query.data?.length === 0 && <ListRow title={t('rides:history.emptyTitle')} />}
      {!query.data && <QueryFallback query={query} />}
    </ListGroup>
  );
}
