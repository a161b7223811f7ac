import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { clampNumber } from '@bunchline/core/clampNumber.ts';
import type { WeekLoad } from '@bunchline/core/contract/performance.ts';
import { createScrubGesture } from '#mobile/components/charts/createScrubGesture.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { applyOpacity } from '#mobile/constants/theme.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

const PLOT_HEIGHT = 96;
const UNSELECTED_OPACITY = 0.35;

interface WeekBarsProps {
  weeks: WeekLoad[];
  selectedIndex: number;
  /** Describes the selected week to screen readers. */
  selectionLabel: string;
  onSelect: (index: number) => void;
}

/** A bar of TSS for each week. A tap or a drag selects one. */
export function WeekBars({
  weeks,
  selectedIndex,
  selectionLabel,
  onSelect,
}: WeekBarsProps): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'weeks' });
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const [width, setWidth] = useState(1);
  const maxTss = Math.max(1, ...weeks.map(({ tss }) => tss));

  function selectIndex(index: number): void {
    onSelect(clampNumber(index, 0, weeks.length - 1));
  }

  function selectOffset(offset: number): void {
    selectIndex(Math.floor((offset / width) * weeks.length));
  }

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={createScrubGesture({ onDrag: selectOffset, onTap: selectOffset })}>
        <View
          accessible
          role="slider"
          aria-label={t('title')}
          aria-valuetext={selectionLabel}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {weeks.map(({ weekStart, tss }, index) => (
            <View
              key={weekStart}
              style={[
                styles.bar,
                { height: (tss / maxTss) * PLOT_HEIGHT },
                index === selectedIndex && styles.selectedBar,
              ]}
            />
          ))}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" color="onSurfaceTertiary">
          {weeks[0] && formatDate(weeks[0].weekStart, 'dayMonth')}
        </Text>
        <Text variant="caption" color="onSurfaceTertiary">
          {t('thisWeek')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: SPACING.xs },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, height: PLOT_HEIGHT },
  bar: {
    flex: 1,
    minHeight: SPACING.xxs,
    borderRadius: RADII.xs,
    backgroundColor: applyOpacity(colors.primary, UNSELECTED_OPACITY),
  },
  selectedBar: { backgroundColor: colors.primary },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
