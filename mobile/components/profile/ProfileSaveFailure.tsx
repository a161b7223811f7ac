import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '#mobile/components/outbox/FailedWriteNotice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';
import { hasFailed } from '#mobile/lib/services/outbox/entryStatus.ts';

/** Shows the oldest queued profile update that the server rejected, if there is one. */
export function ProfileSaveFailure(): ReactNode {
  const { t } = useTranslation('settings');
  const entry = useOutboxEntries(useAccount().profile.updateQueue).find(hasFailed);
  return entry && <FailedWriteNotice entry={entry} title={t('profile.saveFailed')} canRetry />;
}
