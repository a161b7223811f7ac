import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { RideCharts } from '#mobile/components/rides/RideCharts.tsx';
import { RideHeading } from '#mobile/components/rides/RideHeading.tsx';
import { RideMenu } from '#mobile/components/rides/RideMenu.tsx';
import { RideReport } from '#mobile/components/rides/RideReport.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { useRide, useRideSeries } from '#mobile/lib/hooks/useRides.ts';

export function RideDetailScreen({ route }: StaticScreenProps<{ rideId: string }>): ReactNode {
  const { t } = useTranslation('rides');
  // Of a ride that two devices recorded, the counted recording is shown.
  const rideId = useRide(route.params.rideId).ride?.duplicateOfId ?? route.params.rideId;
  const { ride, query } = useRide(rideId);
  const seriesQuery = useRideSeries(rideId);
  const series = seriesQuery.data;

  return (
    <Screen
      isPadded={false}
      header={<Header title={t('detail.title')} actions={ride && <RideMenu ride={ride} />} />}
    >
      {ride ? (
        <RideReport
          ride={ride}
          track={series?.track ?? [ride.outline]}
          heading={<RideHeading ride={ride} />}
        >
          {series ? (
            <RideCharts ride={ride} series={series} />
          ) : (
            <QueryFallback query={seriesQuery} />
          )}
        </RideReport>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
