import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrackThumbnail } from '#mobile/components/map/TrackThumbnail.tsx';
import { UploadPill } from '#mobile/components/strava/UploadPill.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Stat } from '#mobile/components/ui/Stat.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import type { LocalRide } from '#mobile/lib/services/rides/localRides.ts';

import { useRideLabels } from './useRideLabels.ts';

/** A ride in a list. It opens the ride's detail. */
export function RideCard({ ride }: { ride: LocalRide }): ReactNode {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { formatDistance, formatClock, formatElevation, formatNumber } = useFormatters();
  const { defaultTitle, startLabel } = useRideLabels(ride);

  return (
    <Card onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}>
      <View style={styles.heading}>
        <TrackThumbnail track={[ride.outline]} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {ride.title ?? defaultTitle}
          </Text>
          <View style={styles.details}>
            <Text variant="bodySmall" color="onSurfaceTertiary">
              {startLabel}
            </Text>
            {ride.isScored && (
              <Text variant="label" color="primary">
                {t('points.total', { count: ride.points })}
              </Text>
            )}
          </View>
        </View>
      </View>
      <View style={styles.stats}>
        <Stat
          size="small"
          label={t('stats.distance')}
          {...formatDistance(ride.distanceM)}
          style={styles.wideStat}
        />
        <Stat
          size="small"
          label={t('stats.time')}
          value={formatClock(ride.durationS)}
          style={styles.wideStat}
        />
        <Stat
          size="small"
          label={t('stats.ascent')}
          {...formatElevation(ride.ascentM)}
          style={styles.wideStat}
        />
        <Stat size="small" label={t('stats.tss')} value={formatNumber(ride.tss)} />
      </View>
      {ride.syncState === 'pending' && (
        <StatusPill icon="cloud-upload-outline" label={t('sync.pending')} />
      )}
      {ride.syncState === 'failed' && (
        <StatusPill icon="alert-circle-outline" tone="error" label={t('sync.failed')} />
      )}
      <UploadPill uploadState={ride.uploadState} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, rowGap: SPACING.sm },
  // Lines the columns up from card to card, and still lets large text wrap.
  wideStat: { minWidth: '27%' },
});
