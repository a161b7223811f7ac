import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation(['home', 'app']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useTodayDate();
  return (
    <LargeHeader
      title={t('app:tabs.home')}
      subtitle={formatDate(today, 'weekdayDayMonth')}
      actions={
        <IconButton
          icon="ribbon-outline"
          label={t('shortcuts.Badges')}
          onPress={() => navigation.navigate('Badges')}
        />
      }
    />
  );
}
