import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#mobile/components/ui/Button.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';

import type { Period } from './calendarRows.ts';

interface CalendarStatusProps {
  query: UseInfiniteQueryResult;
  period: Period;
  isEmpty: boolean;
}

function EarlierEventsButton({ query }: Pick<CalendarStatusProps, 'query'>): ReactNode {
  const { t } = useTranslation('calendar');
  const { error, isPaused, isFetchingNextPage } = query;
  const loadEarlierEvents = (): void => void query.fetchNextPage();

  if (error || isPaused) {
    return <QueryFallback query={{ error, isPaused, refetch: loadEarlierEvents }} />;
  }
  return (
    <Button
      label={t('showEarlier')}
      variant="neutral"
      isLoading={isFetchingNextPage}
      onPress={loadEarlierEvents}
    />
  );
}

/** What follows the calendar's rows: the loading or empty state, or the way to earlier events. */
export function CalendarStatus({ query, period, isEmpty }: CalendarStatusProps): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const canEdit = useIsCoach();

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (period === 'past' && query.hasNextPage) {
    return <EarlierEventsButton query={query} />;
  }
  if (!isEmpty) {
    return null;
  }
  if (period === 'past') {
    return (
      <EmptyState
        icon="flag-outline"
        title={t('empty.pastTitle')}
        message={t('empty.pastMessage')}
      />
    );
  }
  const addAction = {
    label: t('empty.add'),
    onPress: () => navigation.navigate('EventForm', { event: null }),
  };
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('empty.upcomingTitle')}
      message={canEdit ? t('empty.upcomingForCoach') : t('empty.upcomingForRider')}
      action={canEdit ? addAction : undefined}
    />
  );
}
