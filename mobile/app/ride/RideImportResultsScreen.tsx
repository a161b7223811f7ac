import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ImportResultList } from '#mobile/components/rideImport/ImportResultList.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useRideImports } from '#mobile/lib/hooks/useRideImports.ts';

export function RideImportResultsScreen({
  route,
}: StaticScreenProps<{ importId: string }>): ReactNode {
  const { t } = useTranslation('rideImport', { keyPrefix: 'results' });
  const rideImport = useRideImports().data?.find(({ id }) => id === route.params.importId);
  return (
    <Screen header={<Header title={t('title')} />} isScrollable={false}>
      {rideImport ? (
        <ImportResultList rideImport={rideImport} />
      ) : (
        <EmptyState icon="time-outline" title={t('expiredTitle')} message={t('expiredMessage')} />
      )}
    </Screen>
  );
}
