import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';

export function RideScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('appName')} />} />;
}
