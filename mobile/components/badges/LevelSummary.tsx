import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLevel, getLevelProgress } from '@bunchline/core/scoring/levels.ts';
import { ProgressBar } from '#mobile/components/ui/ProgressBar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

import { LevelMedal } from './LevelMedal.tsx';

interface LevelSummaryProps {
  points: number;
  /** Shown at the end of the heading. */
  accessory?: ReactNode;
}

/** The content of a card: the level and the progress towards the next one. */
export function LevelSummary({ points, accessory }: LevelSummaryProps): ReactNode {
  const { t } = useTranslation('scoring');
  const level = getLevel(points);
  const { fraction, remainingPoints } = getLevelProgress(points);
  const remainingLabel = t('level.remaining', { count: remainingPoints, level: level + 1 });
  return (
    <>
      <View style={styles.heading}>
        <LevelMedal level={level} size="small" />
        <View style={styles.titles}>
          <Text role="heading" variant="headline">
            {t('level.title', { level })}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('points', { count: points })}
          </Text>
        </View>
        {accessory}
      </View>
      <View style={styles.progress}>
        <ProgressBar label={remainingLabel} progress={fraction} />
        <Text aria-hidden variant="caption" color="onSurfaceTertiary">
          {remainingLabel}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1, marginLeft: SPACING.sm },
  progress: { gap: SPACING.sm },
});
