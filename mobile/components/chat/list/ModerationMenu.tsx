import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';

/** The header button that leads to the blocked members and, for admins, to the reports. */
export function ModerationMenu(): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const { role } = useMembership();
  const [isVisible, setIsVisible] = useState(false);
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
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet isVisible={isVisible} actions={actions} onClose={() => setIsVisible(false)} />
    </>
  );
}
