import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@bunchline/core/groupBy.ts';
import { FailedWriteNotice } from '#mobile/components/outbox/FailedWriteNotice.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';
import { hasFailed, isPending } from '#mobile/lib/services/outbox/entryStatus.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

interface FailedWeekNoticeProps {
  weekStart: string;
  entries: OutboxEntry[];
}

/** Each change is based on the one before, so the first refusal explains the rest. */
function FailedWeekNotice({ weekStart, entries }: FailedWeekNoticeProps): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'unsent' });
  const { formatDate } = useFormatters();
  const { outbox, plans } = useAccount();
  const showError = useErrorToast();
  const resending = useMutation({ mutationFn: plans.resendFailedChanges, onError: showError });
  const errorCode = entries[0]?.errorCode;

  function discardEntries(): void {
    outbox.discardEntries(entries).catch(showError);
  }

  if (!errorCode || resending.isPending) {
    return null;
  }
  return (
    <Notice
      tone="error"
      title={t('planFailed', { date: formatDate(weekStart, 'dayMonth') })}
      message={errorCode === 'not_found' ? t('riderLeft') : translateErrorCode(errorCode)}
      action={{ label: t('keepMine'), onPress: () => resending.mutate(weekStart) }}
      secondaryAction={{ label: t('discardMine'), onPress: discardEntries }}
    />
  );
}

/** A coach's changes that wait for a connection or that the server has refused. */
export function UnsentChangeNotices(): ReactNode {
  const { t } = useTranslation('plans');
  const { plans } = useAccount();
  const planEntries = useOutboxEntries(plans.changeQueue);
  const libraryEntries = useOutboxEntries(plans.libraryQueue);
  const isWaiting = [...planEntries, ...libraryEntries].some(isPending);
  const failedEntriesByWeek = groupBy(
    planEntries.filter(hasFailed),
    ({ payload }) => payload.weekStart,
  );
  return (
    <>
      {isWaiting && <OfflineNotice message={t('unsent.waiting')} />}
      {[...failedEntriesByWeek].map(([weekStart, entries]) => (
        <FailedWeekNotice key={weekStart} weekStart={weekStart} entries={entries} />
      ))}
      {libraryEntries.map((entry) => (
        <FailedWriteNotice
          key={entry.id}
          entry={entry}
          title={t('unsent.libraryFailed')}
          canRetry
        />
      ))}
    </>
  );
}
