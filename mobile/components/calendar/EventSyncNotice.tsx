import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

/** The state of the open event's unsent write. Discarding the write closes the screen. */
export function EventSyncNotice({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();

  function confirmDiscarding(): void {
    requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
      async onConfirm() {
        await outbox.discardEntry(entry.id);
        navigation.goBack();
      },
    });
  }

  if (entry.errorCode === null) {
    return (
      <Notice
        icon="cloud-upload-outline"
        title={t('sync.pending')}
        message={t('sync.pendingMessage')}
      />
    );
  }
  return (
    <Notice
      tone="error"
      title={t('sync.failed')}
      message={translateErrorCode(entry.errorCode)}
      action={{
        label: t('common:actions.retry'),
        onPress: () => void outbox.retryEntry(entry.id).catch(showError),
      }}
      secondaryAction={{ label: t('sync.discard'), onPress: confirmDiscarding }}
    />
  );
}
