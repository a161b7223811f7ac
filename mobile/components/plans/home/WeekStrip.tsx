import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RiderWeek } from '@bunchline/core/contract/plans.ts';
import { getWeekTotals, summarizeDays } from '@bunchline/core/plans/completion.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useCurrentWeek } from '#mobile/lib/hooks/usePlans.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { DayCells, useDaysDescription, WeekdayLabels } from '../week/DayCells.tsx';

function PublishedWeekCard({ week }: { week: RiderWeek }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const days = summarizeDays(week, useTodayDate());
  const daysDescription = useDaysDescription(days);
  const { riddenDurationS, plannedDurationS } = getWeekTotals(days);
  const title = t('week.names.current');
  const progress = t('home.progress', {
    ridden: formatDuration(riddenDurationS),
    planned: formatDuration(plannedDurationS),
  });
  return (
    <Card
      accessibilityLabel={[title, progress, daysDescription].join('. ')}
      onPress={() => navigation.navigate('Plan')}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {progress}
          </Text>
        </View>
        <Icon name="chevron-forward" size="sm" color="fieldOutline" />
      </View>
      <WeekdayLabels weekStart={week.weekStart} />
      <DayCells days={days} />
    </Card>
  );
}

/** Home's overview of the published week. It renders nothing without one. */
export function WeekStrip(): ReactNode {
  const week = useCurrentWeek().data;
  return week?.isPublished && <PublishedWeekCard week={week} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
