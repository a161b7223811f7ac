import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ride } from '@bunchline/core/contract/rides.ts';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';

/** Marks a listed ride whose upload is unfinished. */
export function UploadPill({ uploadState }: Pick<Ride, 'uploadState'>): ReactNode {
  const { t } = useTranslation('strava', { keyPrefix: 'upload' });
  if (uploadState === 'failed') {
    return <StatusPill icon="alert-circle-outline" tone="error" label={t('failedOnCard')} />;
  }
  return (
    uploadState === 'pending' && <StatusPill icon="cloud-upload-outline" label={t('pending')} />
  );
}
