import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RideAnalysis } from '@bunchline/core/contract/rides.ts';
import { getPointParts } from '@bunchline/core/scoring/points.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

const PART_NAMES = ['distance', 'ascent', 'tss'] as const;

export function PointsCard({ ride }: { ride: RideAnalysis }): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'points' });
  const { formatNumber } = useFormatters();
  const { units } = useCurrentUser();
  const parts = getPointParts(ride);
  return (
    <Card>
      <View accessible role="heading" style={styles.row}>
        <Text variant="headline" style={styles.label}>
          {t('title')}
        </Text>
        <Text variant="figure" color="primary">
          {t('earned', { points: formatNumber(ride.points) })}
        </Text>
      </View>
      <Divider />
      {PART_NAMES.map((name) => (
        <View key={name} accessible style={styles.row}>
          <View style={styles.label}>
            <Text>{t(`parts.${name}`)}</Text>
            <Text variant="caption" color="onSurfaceTertiary">
              {t(`rates.${units}.${name}`)}
            </Text>
          </View>
          <Text variant="bodyStrong" isTabular>
            {formatNumber(parts[name], 1)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
