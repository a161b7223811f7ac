import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NewPowerBest } from '@bunchline/core/contract/scoring.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

interface NewPowerBestsProps {
  period: NewPowerBest['period'];
  bests: NewPowerBest[];
}

/** Those of `bests` that belong to `period`, each with its gain. */
export function NewPowerBests({ period, bests }: NewPowerBestsProps): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'celebration' });
  const styles = useStyles();
  const { formatDuration, formatPower } = useFormatters();
  const periodBests = bests.filter((best) => best.period === period);
  if (periodBests.length === 0) {
    return null;
  }
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <IconAvatar icon={period === 'allTime' ? 'trophy' : 'flash'} size="xs" />
        <Text role="heading" variant="label" style={styles.title}>
          {t(period, { count: periodBests.length })}
        </Text>
      </View>
      <StatGrid columnCount={3}>
        {periodBests.map(({ durationS, watts, previousWatts }) => (
          <Stat
            key={durationS}
            size="small"
            label={formatDuration(durationS)}
            {...formatPower(watts)}
            caption={
              previousWatts === null
                ? undefined
                : t('gain', { power: formatPower(watts - previousWatts).text })
            }
          />
        ))}
      </StatGrid>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: colors.surfaceContainerHigh,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
