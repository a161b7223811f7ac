import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RidePowerBest } from '@bunchline/core/contract/rides.ts';
import { findHigherFtp } from '@bunchline/core/training/ftpEstimate.ts';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

/** Offers the FTP that `bests` support, if it is higher than the profile's. */
export function FtpOffer({ bests }: { bests: readonly RidePowerBest[] }): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'ftpOffer' });
  const { profile, reportError } = useAccount();
  const { ftpW } = useCurrentUser();
  const { formatDuration, formatPower } = useFormatters();
  const update = useMutation({ mutationFn: profile.updateProfile, onError: reportError });
  const estimate = findHigherFtp(bests, ftpW);

  if (!estimate) {
    return (
      update.isSuccess && (
        <Notice tone="success" message={t('accepted', { ftp: formatPower(ftpW).text })} />
      )
    );
  }
  const ftp = formatPower(estimate.ftpW).text;
  const basis = t('basis', {
    power: formatPower(estimate.basis.watts).text,
    duration: formatDuration(estimate.basis.durationS),
  });
  return (
    <Notice
      tone={update.error ? 'error' : 'success'}
      icon="trending-up"
      title={t('title', { ftp })}
      message={update.error ? translateError(update.error) : basis}
      action={{
        label: t('accept', { ftp }),
        onPress: () => update.mutate({ ftpW: estimate.ftpW }),
      }}
    />
  );
}
