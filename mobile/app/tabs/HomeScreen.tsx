import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CelebrationSheet } from '#mobile/components/badges/CelebrationSheet.tsx';
import { Shortcuts } from '#mobile/components/home/Shortcuts.tsx';
import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { FormCard } from '#mobile/components/performance/FormCard.tsx';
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
      <Shortcuts />
      <FormCard />
      <RecentRides />
      <CelebrationSheet />
    </Screen>
  );
}
