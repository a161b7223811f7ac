import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfilePoint } from '@bunchline/core/contract/routes.ts';
import { Stat } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { useGradeFormatter } from './useGradeFormatter.ts';

interface ProfileReadoutProps {
  point: ProfilePoint | undefined;
  lowestM: number;
  highestM: number;
}

/** The figures of the selected point or, without one, the range of the whole profile. */
export function ProfileReadout({ point, lowestM, highestM }: ProfileReadoutProps): ReactNode {
  const { t } = useTranslation('routes');
  const { formatDistance, formatElevation } = useFormatters();
  const formatGrade = useGradeFormatter();
  const statProps = { size: 'small', style: styles.cell } as const;

  if (point) {
    return (
      <View testID="profile-readout" style={styles.row}>
        <Stat {...statProps} label={t('stats.distance')} {...formatDistance(point.distanceM)} />
        <Stat {...statProps} label={t('stats.elevation')} {...formatElevation(point.elevationM)} />
        <Stat {...statProps} label={t('stats.grade')} {...formatGrade(point.gradePct)} />
      </View>
    );
  }
  const { value: highest, unit } = formatElevation(highestM);
  const range = t('profile.range', { lowest: formatElevation(lowestM).value, highest });
  return (
    <View style={styles.row}>
      <Stat {...statProps} label={t('profile.title')} value={range} unit={unit} />
      <Text aria-hidden variant="caption" color="onSurfaceTertiary">
        {t('profile.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
