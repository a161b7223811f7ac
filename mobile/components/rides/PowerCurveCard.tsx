import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RidePowerBest } from '@bunchline/core/contract/rides.ts';
import { LineChart } from '#mobile/components/charts/LineChart.tsx';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

export function PowerCurveCard({ bests }: { bests: RidePowerBest[] }): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'charts' });
  const { colors } = useTheme();
  const { formatDuration, formatPower } = useFormatters();
  // The durations grow about geometrically, so equal spacing gives a logarithmic axis.
  const indexes = bests.map((_, index) => index);
  return (
    <TitledCard title={t('powerCurve')} summary={t('powerCurveSummary')}>
      <LineChart
        summary={t('powerCurveSummary')}
        xValues={indexes}
        xTicks={indexes.filter((index) => index % 2 === 0)}
        series={[
          {
            label: t('bestPower'),
            color: colors.primary,
            values: bests.map((best) => best.watts),
            hasPoints: true,
          },
        ]}
        formatX={(index) => formatDuration(bests[index]?.durationS ?? 0)}
        formatY={(watts) => formatPower(watts).text}
        minY={0}
      />
      <Divider />
      <StatGrid columnCount={4}>
        {bests.map(({ durationS, watts }) => (
          <Stat
            key={durationS}
            size="small"
            label={formatDuration(durationS)}
            {...formatPower(watts)}
          />
        ))}
      </StatGrid>
    </TitledCard>
  );
}
