import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat } from '#mobile/components/ui/Stat.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { usePlanLabels } from './usePlanLabels.ts';

interface CaptionProps {
  caption?: string;
}

export function HoursStat({ durationS, caption }: CaptionProps & { durationS: number }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'stats' });
  const value = usePlanLabels().formatHours(durationS);
  return <Stat label={t('time')} value={value} unit={t('hoursUnit')} caption={caption} />;
}

export function TssStat({ tss, caption }: CaptionProps & { tss: number }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'stats' });
  const value = useFormatters().formatNumber(tss);
  return <Stat label={t('tss')} value={value} unit={t('tssUnit')} caption={caption} />;
}
