import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { MenuButton } from '#mobile/components/ui/MenuButton.tsx';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';

/** The header button that leads to the blocked members and, for admins, to the reports. */
export function ModerationMenu(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { role } = useMembership();
  const actions: SheetAction[] = [
    {
      label: t('blocks.title'),
      icon: 'ban-outline',
      onPress: () => navigation.navigate('BlockedMembers'),
    },
  ];
  if (role === 'admin') {
    actions.push({
      label: t('reports.title'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Reports'),
    });
  }
  return <MenuButton actions={actions} />;
}
