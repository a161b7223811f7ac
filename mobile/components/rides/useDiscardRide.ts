import { useTranslation } from 'react-i18next';

import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';

/** Returns a function that asks the rider and then discards the unsaved recording. */
export function useDiscardRide(onDiscarded?: () => void): () => void {
  const { t } = useTranslation(['rides', 'common']);
  const { recording } = useAccount();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('summary.discardTitle'),
      message: t('summary.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
      onConfirm: () => recording.discardRide().then(onDiscarded),
    });
}
