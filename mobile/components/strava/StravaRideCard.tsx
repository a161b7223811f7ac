import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StravaRide } from '@bunchline/core/contract/strava.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Stat } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

import { ActivityLink } from './ActivityLink.tsx';

export function StravaRideCard({ ride }: { ride: StravaRide }): ReactNode {
  const { t } = useTranslation(['strava', 'rides']);
  const { formatClock, formatDistance, formatHeartRate, formatPower, formatRelativeDay } =
    useFormatters();
  const date = formatRelativeDay(ride.localDate, useTodayMs());
  // Strava's terms require naming a Garmin device beside its data.
  const { name, deviceName } = ride;

  return (
    <Card>
      <View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="bodySmall" color="onSurfaceTertiary">
          {deviceName ? t('performance.dateAndDevice', { date, deviceName }) : date}
        </Text>
      </View>
      <View style={styles.stats}>
        <Stat
          size="small"
          style={styles.stat}
          label={t('rides:stats.distance')}
          {...formatDistance(ride.distanceM, 0)}
        />
        <Stat
          size="small"
          style={styles.stat}
          label={t('rides:stats.time')}
          value={formatClock(ride.movingS)}
        />
        <Stat
          size="small"
          style={styles.stat}
          label={t('performance.power')}
          {...formatPower(ride.avgPowerW)}
        />
        <Stat
          size="small"
          style={styles.stat}
          label={t('performance.heartRate')}
          {...formatHeartRate(ride.avgHr)}
        />
      </View>
      <View style={styles.link}>
        <ActivityLink
          activityId={ride.id}
          accessibilityLabel={t('performance.viewRide', { name })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
  // Lines the columns up from card to card, and still lets large text wrap.
  stat: { flexGrow: 1, minWidth: '22%' },
  // The link's touch target is taller than its text.
  link: { marginVertical: -SPACING.sm },
});
