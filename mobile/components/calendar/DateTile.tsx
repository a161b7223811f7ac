import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { KIND_APPEARANCE } from './kindAppearance.ts';

interface DateTileProps {
  event: Pick<TeamEvent, 'kind' | 'date'>;
  /** What is shown above the day of the month. */
  captionStyle: 'weekdayShort' | 'monthShort';
}

export function DateTile({ event, captionStyle }: DateTileProps): ReactNode {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const { colors, tones } = useTheme();
  const today = useTodayDate();
  const isToday = event.date === today;
  const tone = tones[event.date < today ? 'neutral' : KIND_APPEARANCE[event.kind].tone];
  const color = isToday ? colors.onPrimary : tone.content;

  return (
    <View style={[styles.tile, { backgroundColor: isToday ? tone.content : tone.container }]}>
      <Text variant="captionStrong" style={{ color }}>
        {isToday ? t('countdown.today') : formatDate(event.date, captionStyle)}
      </Text>
      <Text variant="figure" style={{ color }}>
        {formatDate(event.date, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: SIZES.field,
    padding: SPACING.sm,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
  },
});
