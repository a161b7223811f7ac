import { useTranslation } from 'react-i18next';

import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import type { Measurement } from '#mobile/lib/i18n/measurementFormatters.ts';

export function useGradeFormatter(): (gradePct: number | null) => Measurement {
  const { t } = useTranslation('routes');
  const { formatNumber } = useFormatters();
  return (gradePct) => {
    const value = formatNumber(gradePct, 1);
    return { value, unit: t('stats.percentSign'), text: t('stats.percentage', { value }) };
  };
}
