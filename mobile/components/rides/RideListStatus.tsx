import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';

/** What a list without rides shows. */
export function RideListStatus({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <EmptyState
      icon="bicycle-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{
        label: t('history.record'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Ride' }, { pop: true }),
      }}
      secondaryAction={{
        label: t('history.import'),
        onPress: () => navigation.navigate('RideImport'),
      }}
    />
  );
}
