import { useTranslation } from 'react-i18next';

import type { Segment } from '@bunchline/core/contract/plans.ts';
import { getTargetPowerW } from '@bunchline/core/workouts/targets.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import type { Measurement } from '#mobile/lib/i18n/measurementFormatters.ts';

/** Formats a segment's target in watts or, without an FTP, as a percentage. */
export function useTargetFormatter(): (segment: Segment) => Measurement {
  const { t } = useTranslation('guide');
  const { formatPower } = useFormatters();
  const { ftpW } = useCurrentUser();
  return ({ targetPctFtp }) =>
    ftpW === null
      ? {
          value: String(targetPctFtp),
          unit: t('workout.percentUnit'),
          text: t('workout.percentOfFtp', { percent: targetPctFtp }),
        }
      : formatPower(getTargetPowerW(targetPctFtp, ftpW));
}
