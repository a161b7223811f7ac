import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount.ts';

interface LocationRequests {
  /** Asks for each permission about which the rider has not decided. */
  requestMissingAccess: () => Promise<void>;
  /** Leads to "Always". iOS lists it in Settings only after the app has prompted for it. */
  upgradeToAlways: () => Promise<void>;
}

export function useLocationRequests(): LocationRequests {
  const { t } = useTranslation(['recording', 'common']);
  const { native, recording } = useAccount();
  const { locationAccess, settings } = recording;

  /** Google Play requires the disclosure before the system's prompt. */
  async function requestBackgroundAccess(): Promise<void> {
    const isAccepted = await native.dialogs.requestConfirmation({
      title: t('disclosure.title'),
      message: t('disclosure.message'),
      confirmLabel: t('common:actions.continue'),
      cancelLabel: t('disclosure.decline'),
    });
    settings.setState({ backgroundDisclosure: isAccepted ? 'accepted' : 'declined' });
    if (isAccepted) {
      await native.location.requestBackgroundAccess();
      await locationAccess.refreshAccess();
    }
  }

  async function requestMissingAccess(): Promise<void> {
    if ((await locationAccess.refreshAccess()) === 'undetermined') {
      await native.location.requestForegroundAccess();
    }
    const access = await locationAccess.refreshAccess();
    if (access === 'whileInUse' && settings.getState().backgroundDisclosure === null) {
      await requestBackgroundAccess();
    }
  }

  function upgradeToAlways(): Promise<void> {
    const hasPrompted = settings.getState().backgroundDisclosure === 'accepted';
    return hasPrompted ? native.system.openSettings() : requestBackgroundAccess();
  }

  return { requestMissingAccess, upgradeToAlways };
}
