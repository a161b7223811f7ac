import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideAnalysis } from '@bunchline/core/contract/rides.ts';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

export function TrainingLoadCard({ ride }: { ride: RideAnalysis }): ReactNode {
  const { t } = useTranslation('rides');
  const { formatNumber, formatPower } = useFormatters();
  const { tss, tssMethod, npW, intensityFactor, ftpW } = ride;
  if (tss === null && npW === null) {
    return null;
  }
  return (
    <TitledCard
      title={t('load.title')}
      summary={
        tssMethod ? t(`load.methods.${tssMethod}`, { ftp: formatPower(ftpW).text }) : undefined
      }
    >
      <StatGrid columnCount={3}>
        <Stat
          label={t('stats.tss')}
          value={formatNumber(tss)}
          caption={tssMethod === 'heart_rate' ? t('stats.estimated') : undefined}
        />
        {npW !== null && <Stat label={t('stats.np')} {...formatPower(npW)} />}
        {npW !== null && (
          <Stat label={t('stats.intensity')} value={formatNumber(intensityFactor, 2)} />
        )}
      </StatGrid>
    </TitledCard>
  );
}
