import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '#mobile/components/ui/ActionSheet.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import type { LocalRide } from '#mobile/lib/services/rides/localRides.ts';

/** The header button of a saved ride, and its actions. */
export function RideMenu({ ride }: { ride: LocalRide }): ReactNode {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useNavigation();
  const { rides } = useAccount();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
      async onConfirm() {
        await rides.deleteRide(ride.id);
        navigation.goBack();
        showToast(t('detail.deleted'));
      },
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="neutral"
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('detail.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
