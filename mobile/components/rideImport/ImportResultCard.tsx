import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportResult } from '@bunchline/core/contract/rideImports.ts';
import { useRideLabels } from '#mobile/components/rides/useRideLabels.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { OUTCOME_APPEARANCE } from './outcomes.ts';

function RideLines({ ride }: { ride: NonNullable<ImportResult['ride']> }): ReactNode {
  const { t } = useTranslation('rideImport');
  const { formatDistance } = useFormatters();
  const { defaultTitle, startLabel } = useRideLabels(ride);
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {ride.title ?? defaultTitle}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('result.ride', { start: startLabel, distance: formatDistance(ride.distanceM).text })}
      </Text>
    </>
  );
}

/** What became of one file. It opens the file's ride, if there is one. */
export function ImportResultCard({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation('rideImport');
  const navigation = useNavigation();
  const { outcome, reason, ride, rideId } = result;
  const fileName = result.fileName.split('/').at(-1);
  const isRideDeleted = !ride && (outcome === 'imported' || outcome === 'duplicate');
  const explanation = isRideDeleted ? t('result.deleted') : t(`reasons.${reason ?? 'imported'}`);

  return (
    <Card onPress={rideId ? () => navigation.navigate('RideDetail', { rideId }) : undefined}>
      <View accessible={!ride} style={styles.row}>
        <IconAvatar {...OUTCOME_APPEARANCE[outcome]} />
        {ride ? (
          <View style={styles.texts}>
            <RideLines ride={ride} />
            <Text variant="caption" color="onSurfaceTertiary">
              {t('result.source', { explanation, fileName })}
            </Text>
          </View>
        ) : (
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {fileName}
            </Text>
            <Text variant="bodySmall" color={outcome === 'failed' ? 'error' : 'onSurfaceVariant'}>
              {explanation}
            </Text>
          </View>
        )}
        {ride && <Icon name="chevron-forward" size="sm" color="fieldOutline" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
