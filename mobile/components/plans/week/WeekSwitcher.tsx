import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
} from '@bunchline/core/localDate.ts';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { usePlanLabels } from '../usePlanLabels.ts';

const NAMES_BY_WEEK_OFFSET = new Map<number, 'last' | 'current' | 'next'>([
  [-1, 'last'],
  [0, 'current'],
  [1, 'next'],
]);

interface WeekSwitcherProps {
  weekStart: string;
  onChange: (weekStart: string) => void;
}

export function WeekSwitcher({ weekStart, onChange }: WeekSwitcherProps): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'week' });
  const { formatDate } = useFormatters();
  const { formatWeekRange } = usePlanLabels();
  const weekOffset = countDaysBetween(getWeekStart(useTodayDate()), weekStart) / DAYS_PER_WEEK;
  const name = NAMES_BY_WEEK_OFFSET.get(weekOffset);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="text"
        label={t('previous')}
        onPress={() => onChange(addDaysToDate(weekStart, -DAYS_PER_WEEK))}
      />
      <View accessible aria-live="polite" style={styles.titles}>
        <Text variant="bodyStrong" align="center">
          {name ? t(`names.${name}`) : t('weekOf', { date: formatDate(weekStart) })}
        </Text>
        <Text variant="bodySmall" color="onSurfaceTertiary" align="center">
          {formatWeekRange(weekStart)}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        variant="text"
        label={t('next')}
        onPress={() => onChange(addDaysToDate(weekStart, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
