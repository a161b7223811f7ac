import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '#mobile/components/account/AccountSettings.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';

/** Takes the place of Settings for a user without a team. */
export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('manage')} />}>
      <AccountSettings />
    </Screen>
  );
}
