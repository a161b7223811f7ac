import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';

/** Shows the oldest queued profile update that the server rejected, if there is one. */
export function ProfileSaveFailure(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { profile, outbox } = useAccount();
  const showError = useErrorToast();
  const entry = useOutboxEntries(profile.updateQueue).find(({ errorCode }) => errorCode !== null);
  if (!entry?.errorCode) {
    return null;
  }
  return (
    <Notice
      tone="error"
      title={t('profile.saveFailed')}
      message={translateErrorCode(entry.errorCode)}
      action={{
        label: t('common:actions.retry'),
        onPress: () => void outbox.retryEntry(entry.id).catch(showError),
      }}
      secondaryAction={{
        label: t('common:actions.discard'),
        onPress: () => void outbox.discardEntry(entry.id).catch(showError),
      }}
    />
  );
}
