import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DaySummary, WeekRide } from '@bunchline/core/contract/plans.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { STATUS_APPEARANCE } from './statusAppearance.ts';
import { usePlanLabels } from '../usePlanLabels.ts';

interface CompletionMarkProps {
  status: DaySummary['status'];
  ride: WeekRide | null;
}

/** The outcome of a workout, or a ride without one. A workout that is still planned has no mark. */
export function CompletionMark({ status, ride }: CompletionMarkProps): ReactNode {
  const { t } = useTranslation('plans');
  const { formatLoad } = usePlanLabels();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const colorStyle = { color: useTheme().tones[tone].content };
  if (status === 'planned') {
    return null;
  }
  const label = t(`statuses.${status}`);
  return (
    <View style={styles.row}>
      <Icon name={icon} size="sm" style={colorStyle} />
      <Text variant="captionStrong" style={[styles.text, colorStyle]}>
        {ride
          ? t('rideResult', { status: label, load: formatLoad(ride.durationS, ride.tss) })
          : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
