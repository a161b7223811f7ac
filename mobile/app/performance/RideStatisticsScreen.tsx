import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideStatistics } from '@bunchline/core/contract/performance.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { PowerCurveCard } from '#mobile/components/rides/PowerCurveCard.tsx';
import { RideTotalsCard } from '#mobile/components/rides/RideTotalsCard.tsx';
import { TrainingLoadCard } from '#mobile/components/rides/TrainingLoadCard.tsx';
import { useRideLabels } from '#mobile/components/rides/useRideLabels.ts';
import { ZoneTimes } from '#mobile/components/rides/ZoneTimes.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { useRideStatistics } from '#mobile/lib/hooks/usePerformance.ts';

type RideStatisticsScreenProps = StaticScreenProps<{ userId: string; rideId: string }>;

function StatisticsCards({ ride }: { ride: RideStatistics }): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'charts' });
  const { formatHeartRate, formatPower } = useFormatters();
  const { startLabel } = useRideLabels(ride);
  return (
    <>
      <Text role="heading" variant="title">
        {startLabel}
      </Text>
      <RideTotalsCard ride={ride} />
      <TrainingLoadCard ride={ride} />
      {ride.avgPowerW !== null && (
        <TitledCard
          title={t('powerW')}
          summary={t('averageAndMax', {
            average: formatPower(ride.avgPowerW).text,
            max: formatPower(ride.maxPowerW).text,
          })}
        >
          {ride.powerZoneTimesS && <ZoneTimes kind="power" timesS={ride.powerZoneTimesS} />}
        </TitledCard>
      )}
      {ride.avgHr !== null && (
        <TitledCard
          title={t('hr')}
          summary={t('averageAndMax', {
            average: formatHeartRate(ride.avgHr).text,
            max: formatHeartRate(ride.peakHr).text,
          })}
        >
          {ride.hrZoneTimesS && <ZoneTimes kind="heartRate" timesS={ride.hrZoneTimesS} />}
        </TitledCard>
      )}
      {ride.powerBests.length > 0 && <PowerCurveCard bests={ride.powerBests} />}
    </>
  );
}

/** A rider's ride as their coach sees it: figures without a track. */
export function RideStatisticsScreen({ route }: RideStatisticsScreenProps): ReactNode {
  const { userId, rideId } = route.params;
  const getName = useMemberNames();
  const query = useRideStatistics(userId, rideId);
  return (
    <Screen header={<Header title={getName(userId)} />}>
      {query.data ? <StatisticsCards ride={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
