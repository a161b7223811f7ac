import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { FtpOffer } from '#mobile/components/performance/FtpOffer.tsx';
import { PerformanceCharts } from '#mobile/components/performance/PerformanceCharts.tsx';
import { RiderRides } from '#mobile/components/performance/RiderRides.tsx';
import { SettingPrompt } from '#mobile/components/performance/SettingPrompt.tsx';
import { StravaPerformance } from '#mobile/components/strava/StravaPerformance.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SegmentedControl } from '#mobile/components/ui/SegmentedControl.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';
import { usePowerCurve } from '#mobile/lib/hooks/usePerformance.ts';
import { useRefreshRider } from '#mobile/lib/hooks/useRiderQuery.ts';
import { useRefreshStrava, useStravaStatus } from '#mobile/lib/hooks/useStrava.ts';
import { useMembers } from '#mobile/lib/hooks/useTeam.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

type PerformanceScreenProps = StaticScreenProps<{ userId: string } | undefined>;

function SavedRidesPerformance(): ReactNode {
  const { t } = useTranslation('performance');
  const navigation = useNavigation();
  const { id, weightKg } = useCurrentUser();
  const recentBests = usePowerCurve(id).data?.last90Days;

  return (
    <>
      {recentBests && <FtpOffer bests={recentBests} />}
      <PerformanceCharts
        userId={id}
        weightKg={weightKg}
        onOpenBest={({ rideId }) => navigation.navigate('RideDetail', { rideId })}
      />
      <ListGroup>
        <ListRow
          icon="calculator-outline"
          title={t('zones.title')}
          subtitle={t('zones.description')}
          onPress={() => navigation.navigate('ZoneCalculator')}
        />
        <ListRow
          icon="download-outline"
          title={t('import.title')}
          subtitle={t('import.description')}
          onPress={() => navigation.navigate('RideImport')}
        />
        <ListRow
          icon="refresh-outline"
          title={t('recalculation.title')}
          subtitle={t('recalculation.description')}
          onPress={() => navigation.navigate('Recalculation')}
        />
      </ListGroup>
    </>
  );
}

function OwnPerformance(): ReactNode {
  const { t } = useTranslation(['performance', 'strava']);
  const { id, ftpW, maxHr, restHr } = useCurrentUser();
  const hasStrava = useStravaStatus().data?.isEnabled;
  const [source, setSource] = useState<'savedRides' | 'strava'>('savedRides');
  const showsStrava = hasStrava && source === 'strava';
  const refreshRider = useRefreshRider(id);
  const refreshStrava = useRefreshStrava();

  return (
    <Screen
      header={<Header title={t('title')} />}
      onRefresh={showsStrava ? refreshStrava : refreshRider}
    >
      {hasStrava && (
        <SegmentedControl
          label={t('strava:performance.choice')}
          options={[
            { value: 'savedRides', label: t('strava:performance.ownRides') },
            { value: 'strava', label: t('strava:title') },
          ]}
          value={source}
          onChange={setSource}
        />
      )}
      {ftpW === null && <SettingPrompt setting="ftp" />}
      {(maxHr === null || restHr === null) && <SettingPrompt setting="heartRates" />}
      {showsStrava ? <StravaPerformance /> : <SavedRidesPerformance />}
    </Screen>
  );
}

function RiderPerformance({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation(['performance', 'team']);
  const navigation = useNavigation();
  const { formatPower } = useFormatters();
  const isCoach = useIsCoach();
  const membersQuery = useMembers();
  const refreshRider = useRefreshRider(userId);
  const rider = membersQuery.data?.find((member) => member.userId === userId);

  if (!rider || !isCoach) {
    return (
      <Screen header={<Header title={t('title')} />}>
        {membersQuery.data ? (
          <EmptyState
            icon="lock-closed-outline"
            title={t('rider.unavailableTitle')}
            message={t('rider.unavailableMessage')}
          />
        ) : (
          <QueryFallback query={membersQuery} />
        )}
      </Screen>
    );
  }
  const subtitle = rider.ftpW
    ? t('team:ftp', { power: formatPower(rider.ftpW).text })
    : t('rider.noFtp');
  return (
    <Screen
      header={<Header title={getMemberName(rider)} subtitle={subtitle} />}
      onRefresh={refreshRider}
    >
      <PerformanceCharts
        userId={userId}
        onOpenBest={({ rideId }) => navigation.navigate('RideStatistics', { userId, rideId })}
      />
      <RiderRides userId={userId} />
    </Screen>
  );
}

/** The user's own performance or, for a coach, that of the rider `userId`. */
export function PerformanceScreen({ route }: PerformanceScreenProps): ReactNode {
  const ownUserId = useAccount().userId;
  const userId = route.params?.userId ?? ownUserId;
  return userId === ownUserId ? <OwnPerformance /> : <RiderPerformance userId={userId} />;
}
