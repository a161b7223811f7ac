import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createRideCard } from '@bunchline/core/contract/messageCards.ts';
import { ShareCardSheet } from '#mobile/components/chat/cards/ShareCardSheet.tsx';
import { MenuButton } from '#mobile/components/ui/MenuButton.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { LocalRide } from '#mobile/lib/services/rides/localRides.ts';

import { useRideLabels } from './useRideLabels.ts';

/** The header button of a saved ride, and its actions. */
export function RideMenu({ ride }: { ride: LocalRide }): ReactNode {
  const { t } = useTranslation(['rides', 'chat', 'common']);
  const navigation = useNavigation();
  const { rides, files } = useAccount();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const { defaultTitle } = useRideLabels(ride);
  const [isSharing, setIsSharing] = useState(false);
  const isSynced = ride.syncState === 'synced';

  const exporting = useMutation({
    mutationFn: () =>
      files.shareDownload(`/rides/${ride.id}/gpx`, {
        title: `${ride.localDate} ${ride.title ?? defaultTitle}`,
        extension: 'gpx',
      }),
    onError: showError,
  });

  function getExportUnavailableReason(): string | undefined {
    if (ride.outline.length === 0) {
      return t('detail.exportNeedsTrack');
    }
    return isSynced ? undefined : t('detail.exportNeedsSync');
  }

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
      <MenuButton
        isLoading={exporting.isPending}
        actions={[
          {
            label: t('chat:share.title'),
            icon: 'chatbubble-outline',
            description: isSynced ? undefined : t('detail.exportNeedsSync'),
            isDisabled: !isSynced,
            onPress: () => setIsSharing(true),
          },
          {
            label: t('detail.exportGpx'),
            icon: 'share-outline',
            description: getExportUnavailableReason(),
            isDisabled: getExportUnavailableReason() !== undefined,
            onPress: () => exporting.mutate(),
          },
          {
            label: t('detail.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <ShareCardSheet
        card={createRideCard(ride)}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </>
  );
}
