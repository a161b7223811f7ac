import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSum } from '@bunchline/core/statistics.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import type { MonthRow } from './historyRows.ts';

export function MonthHeading({
  month: { key, rides, isComplete },
}: {
  month: MonthRow;
}): ReactNode {
  const { t } = useTranslation('rides');
  const { formatMonth, formatDistance, formatDuration } = useFormatters();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline">
        {formatMonth(key)}
      </Text>
      {isComplete && (
        <Text variant="bodySmall" color="onSurfaceTertiary">
          {t('history.monthTotals', {
            count: rides.length,
            distance: formatDistance(getSum(rides.map((ride) => ride.distanceM)), 0).text,
            duration: formatDuration(getSum(rides.map((ride) => ride.durationS))),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.sm } });
