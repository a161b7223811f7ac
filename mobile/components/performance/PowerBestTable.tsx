import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PowerBest, PowerCurve } from '@bunchline/core/contract/performance.ts';
import { findPowerBest } from '@bunchline/core/training/powerCurve.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

const PERIODS = ['last90Days', 'allTime'] as const;

interface CellHandlers {
  formatWatts: (watts: number) => string;
  onOpenBest: (best: PowerBest) => void;
}

interface BestCellProps extends CellHandlers {
  period: keyof PowerCurve;
  best: PowerBest | undefined;
}

function BestCell({ period, best, formatWatts, onOpenBest }: BestCellProps): ReactNode {
  const { t } = useTranslation(['performance', 'format']);
  const styles = useStyles();
  const { formatDate, formatDuration } = useFormatters();
  if (!best) {
    return (
      <Text color="onSurfaceTertiary" align="right" style={styles.column}>
        {t('format:missingValue')}
      </Text>
    );
  }

  const power = formatWatts(best.watts);
  const date = formatDate(best.date);
  return (
    <Touchable
      aria-label={t('powerCurve.best', {
        period: t(`powerCurve.${period}`),
        duration: formatDuration(best.durationS),
        power,
        date,
      })}
      feedback="fade"
      onPress={() => onOpenBest(best)}
      style={[styles.column, styles.cell]}
    >
      <Text
        variant="bodyStrong"
        color={period === 'last90Days' ? 'primary' : 'onSurface'}
        align="right"
        isTabular
      >
        {power}
      </Text>
      <Text variant="caption" color="onSurfaceTertiary" align="right">
        {date}
      </Text>
    </Touchable>
  );
}

export function PowerBestTable({
  curve,
  ...handlers
}: CellHandlers & { curve: PowerCurve }): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'powerCurve' });
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.header}>
        <View style={styles.duration} />
        {PERIODS.map((period) => (
          <Text
            key={period}
            variant="overline"
            color="onSurfaceTertiary"
            align="right"
            style={styles.column}
          >
            {t(period)}
          </Text>
        ))}
      </View>
      {curve.allTime.map(({ durationS }) => (
        <View key={durationS} style={styles.row}>
          <Text variant="label" style={styles.duration}>
            {formatDuration(durationS)}
          </Text>
          {PERIODS.map((period) => (
            <BestCell
              key={period}
              period={period}
              best={findPowerBest(curve[period], durationS)}
              {...handlers}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  duration: { flex: 3 },
  column: { flex: 5 },
  cell: { justifyContent: 'center', minHeight: SIZES.listRow },
}));
