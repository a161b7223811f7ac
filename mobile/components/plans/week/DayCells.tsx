import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DaySummary } from '@bunchline/core/contract/plans.ts';
import { listWeekDates } from '@bunchline/core/plans/completion.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { STATUS_APPEARANCE } from './statusAppearance.ts';
import { usePlanLabels } from '../usePlanLabels.ts';

const COMPACT_TEXT_PROPS = {
  variant: 'captionStrong',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
} as const;

/** The column headings of `DayCells`. */
export function WeekdayLabels({ weekStart }: { weekStart: string }): ReactNode {
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const today = useTodayDate();
  return (
    <View aria-hidden style={styles.row}>
      {listWeekDates(weekStart).map((date) => (
        <View
          key={date}
          style={[styles.label, date === today && { backgroundColor: colors.primary }]}
        >
          <Text {...COMPACT_TEXT_PROPS} color={date === today ? 'onPrimary' : 'onSurfaceTertiary'}>
            {formatDate(date, 'weekdayShort')}
          </Text>
        </View>
      ))}
    </View>
  );
}

function DayCell({ day }: { day: DaySummary }): ReactNode {
  const { formatHours } = usePlanLabels();
  const { tone, icon } = STATUS_APPEARANCE[day.status];
  const { container, content } = useTheme().tones[tone];
  if (day.status === 'rest') {
    return (
      <View style={styles.cell}>
        <Icon name={icon} size="xs" color="fieldOutline" />
      </View>
    );
  }
  const isOutstanding = day.status === 'planned' || day.status === 'missed';
  return (
    <View style={[styles.cell, { backgroundColor: container }]}>
      <Icon name={icon} size="xs" style={{ color: content }} />
      <Text {...COMPACT_TEXT_PROPS} style={{ color: content }}>
        {formatHours(isOutstanding ? day.plannedDurationS : day.riddenDurationS)}
      </Text>
    </View>
  );
}

/** What `DayCells` shows, as text for screen readers. */
export function useDaysDescription(days: DaySummary[]): string {
  const { t } = useTranslation('plans');
  const { formatDate, formatDuration } = useFormatters();
  const descriptions = days.map(({ date, status, plannedDurationS, riddenDurationS }) =>
    t(status === 'rest' ? 'daySummary' : 'daySummaryWithTimes', {
      day: formatDate(date, 'weekday'),
      status: t(`statuses.${status}`),
      ridden: formatDuration(riddenDurationS),
      planned: formatDuration(plannedDurationS),
    }),
  );
  return descriptions.join('. ');
}

/** Each day's status, with its ridden time or, until then, its planned time. */
export function DayCells({ days }: { days: DaySummary[] }): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {days.map((day) => (
        <DayCell key={day.date} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  label: { flex: 1, paddingVertical: SPACING.xxs, borderRadius: RADII.full },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.sm,
  },
});
