import { useTranslation } from 'react-i18next';

import { useToast } from '#mobile/components/ui/Toast.tsx';
import { deleteOtherSessions } from '#mobile/lib/api/auth.ts';
import { isRideInProgress } from '#mobile/lib/services/recording/recordingState.ts';

import { useAccount } from './useAccount.ts';
import { useConfirmation } from './useConfirmation.ts';
import { useServices } from './useServices.ts';

interface SignOutActions {
  confirmSignOut: () => void;
  confirmSignOutOtherDevices: () => void;
}

export function useSignOut(): SignOutActions {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const { api, outbox, recording } = useAccount();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();

  function getSignOutMessage(): string {
    if (isRideInProgress(recording.store.getState().status)) {
      return t('signOut.ridingMessage');
    }
    const count = outbox.store.getState().entries.length;
    return count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message');
  }

  function confirmSignOut(): void {
    requestConfirmation({
      title: t('signOut.title'),
      message: getSignOutMessage(),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
      onConfirm: session.signOut,
    });
  }

  function confirmSignOutOtherDevices(): void {
    requestConfirmation({
      title: t('signOutOthers.title'),
      message: t('signOutOthers.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
      onConfirm: async () => {
        await deleteOtherSessions(api);
        showToast(t('signOutOthers.done'));
      },
    });
  }

  return { confirmSignOut, confirmSignOutOtherDevices };
}
