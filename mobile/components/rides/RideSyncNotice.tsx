import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';
import type { LocalRide } from '#mobile/lib/services/rides/localRides.ts';

export function RideSyncNotice({ ride }: { ride: LocalRide }): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'sync' });
  const { rides } = useAccount();
  const showError = useErrorToast();

  if (ride.syncErrorCode !== null) {
    return (
      <Notice
        tone="error"
        title={t('failed')}
        message={t('failedMessage', { reason: translateErrorCode(ride.syncErrorCode) })}
        action={{
          label: t('retry'),
          onPress: () => void rides.retrySync(ride.id).catch(showError),
        }}
      />
    );
  }
  return (
    ride.syncState === 'pending' && (
      <Notice icon="cloud-upload-outline" title={t('pending')} message={t('pendingMessage')} />
    )
  );
}
