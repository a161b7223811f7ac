import { useTranslation } from 'react-i18next';

import { useToast } from '#mobile/components/ui/Toast.tsx';
import { deleteOtherSessions } from '#mobile/lib/api/auth.ts';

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
  const { api, outbox } = useAccount();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();

  function confirmSignOut(): void {
    const unsentCount = outbox.store.getState().entries.length;
    requestConfirmation({
      title: t('signOut.title'),
      message:
        unsentCount > 0 ? t('signOut.unsentMessage', { count: unsentCount }) : t('signOut.message'),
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
