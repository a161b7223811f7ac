import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';

import type { ChartSeries } from './series.ts';

interface ChartReadoutProps {
  series: readonly ChartSeries[];
  selection: { index: number; xLabel: string } | null;
  formatY: (y: number) => string;
}

/** The legend. While a value is selected, each series shows that value in place of its name. */
export function ChartReadout({ series, selection, formatY }: ChartReadoutProps): ReactNode {
  const { t } = useTranslation('format');

  function formatValue(value: number | null | undefined): string {
    return typeof value === 'number' ? formatY(value) : t('missingValue');
  }

  return (
    <View aria-hidden style={styles.row}>
      {series.map(({ label, color, values, variant }) => (
        <View key={label} style={styles.entry}>
          <View style={styles.swatch}>
            <View style={[styles.stroke, { backgroundColor: color }]} />
            {variant === 'dashed' && <View style={[styles.stroke, { backgroundColor: color }]} />}
          </View>
          {selection ? (
            <Text variant="captionStrong" isTabular>
              {formatValue(values[selection.index])}
            </Text>
          ) : (
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
          )}
        </View>
      ))}
      {selection && (
        <Text variant="caption" color="onSurfaceVariant" isTabular style={styles.xLabel}>
          {selection.xLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { flexDirection: 'row', gap: SPACING.xxs, width: SPACING.md },
  stroke: { flex: 1, height: 3, borderRadius: RADII.full },
  xLabel: { marginLeft: 'auto' },
});
