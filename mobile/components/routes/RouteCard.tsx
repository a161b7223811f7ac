import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { TrackThumbnail } from '#mobile/components/map/TrackThumbnail.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Stat } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { RouteMenu } from './RouteMenu.tsx';

const THUMBNAIL_SIZE = 76;

/** A route in the library. The menu is outside the card, so that screen readers reach both. */
export function RouteCard({ route }: { route: RouteSummary }): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'stats' });
  const navigation = useNavigation();
  const { formatDistance, formatElevation } = useFormatters();
  return (
    <View>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      >
        <TrackThumbnail track={route.outline} size={THUMBNAIL_SIZE} />
        <View style={styles.body}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {route.name}
          </Text>
          <View style={styles.stats}>
            <Stat
              size="small"
              label={t('distance')}
              {...formatDistance(route.distanceM)}
              style={styles.distance}
            />
            {route.ascentM !== null && (
              <Stat size="small" label={t('ascent')} {...formatElevation(route.ascentM)} />
            )}
          </View>
        </View>
      </Card>
      <View style={styles.menu}>
        <RouteMenu key={route.id} route={route} variant="plain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  body: { flex: 1, gap: SPACING.xs },
  name: { marginRight: SPACING.xxl },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  distance: { minWidth: '42%' },
  menu: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
