import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { RecentRides } from '#mobile/components/rides/RecentRides.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('app');
  const { queryClient } = useAccount();
  return (
    <Screen
      header={<LargeHeader title={t('tabs.home')} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <RecentRides />
    </Screen>
  );
}
