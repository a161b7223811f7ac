import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '#mobile/components/ui/Card.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useRideList } from '#mobile/lib/hooks/useRides.ts';

import { RideCard } from './RideCard.tsx';
import { RideListStatus } from './RideListStatus.tsx';

const RECENT_RIDE_COUNT = 2;

/** Home's section of the latest rides. */
export function RecentRides(): ReactNode {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { rides, query } = useRideList();
  const historyAction = {
    label: t('history.seeAll'),
    onPress: () => navigation.navigate('RideHistory'),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('history.recent')}
        action={rides.length > 0 ? historyAction : undefined}
      />
      {rides.slice(0, RECENT_RIDE_COUNT).map((ride) => (
        <RideCard key={ride.id} ride={ride} />
      ))}
      {rides.length === 0 && (
        <Card isPadded={false}>
          <RideListStatus query={query} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
