import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '#mobile/components/outbox/FailedWriteNotice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';

/** One notice for each renaming or deletion that the server refused. */
export function FailedRouteChanges(): ReactNode {
  const { t } = useTranslation('routes');
  return useOutboxEntries(useAccount().routes.changeQueue).map((entry) => {
    const { type, name } = entry.payload;
    return (
      <FailedWriteNotice key={entry.id} entry={entry} title={t(`changeFailed.${type}`, { name })} />
    );
  });
}
