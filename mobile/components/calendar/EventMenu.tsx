import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import type { SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { MenuButton } from '#mobile/components/ui/MenuButton.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

/** The header button of an event, and a coach's actions. */
export function EventMenu({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const { events } = useAccount();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const today = useTodayDate();

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('menu.deleteTitle', { name: event.name }),
      message: event.date < today ? t('menu.deletePastMessage') : t('menu.deleteUpcomingMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
      async onConfirm() {
        await events.deleteEvent(event.id);
        navigation.goBack();
        showToast(t('menu.deleted'));
      },
    });
  }

  const actions: SheetAction[] = [
    {
      label: t('menu.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EventForm', { event }),
    },
    {
      label: t('menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return <MenuButton actions={actions} />;
}
