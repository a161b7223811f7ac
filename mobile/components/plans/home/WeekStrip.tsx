import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RiderWeek } from '@bunchline/core/contract/plans.ts';
import { getWeekTotals, summarizeDays } from '@bunchline/core/plans/completion.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useAgenda } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useCurrentWeek } from '#mobile/lib/hooks/usePlans.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { DayCells, useDaysDescription, WeekdayLabels } from '../week/DayCells.tsx';

function WeekCard({ week }: { week: RiderWeek }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const { userId } = useAccount();
  const days = useAgenda(userId, summarizeDays(week, useTodayDate()));
  const daysDescription = useDaysDescription(days);
  const eventCount = days.flatMap((day) => day.events).length;
  if (!week.isPublished && eventCount === 0) {
    return null;
  }

  const { riddenDurationS, plannedDurationS } = getWeekTotals(days);
  const title = t('week.names.current');
  const progress = week.isPublished
    ? t('home.progress', {
        ridden: formatDuration(riddenDurationS),
        planned: formatDuration(plannedDurationS),
      })
    : t('home.eventCount', { count: eventCount });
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

/** Home's overview of the week. It renders nothing without a published plan or an event. */
export function WeekStrip(): ReactNode {
  const week = useCurrentWeek().data;
  return week && <WeekCard week={week} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
