import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';

/** One notice for each renaming or deletion that the server refused. */
export function FailedRouteChanges(): ReactNode {
  const { t } = useTranslation('routes');
  const { routes, outbox } = useAccount();
  const showError = useErrorToast();
  return useOutboxEntries(routes.changeQueue).map(
    ({ id, errorCode, payload: { type, name } }) =>
      errorCode !== null && (
        <Notice
          key={id}
          tone="error"
          title={t(`changeFailed.${type}`, { name })}
          message={translateErrorCode(errorCode)}
          action={{
            label: t('import.dismiss'),
            onPress: () => void outbox.discardEntry(id).catch(showError),
          }}
        />
      ),
  );
}
