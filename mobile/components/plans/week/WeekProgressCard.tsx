import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@bunchline/core/contract/plans.ts';
import { getWeekTotals } from '@bunchline/core/plans/completion.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { StatGrid } from '#mobile/components/ui/Stat.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { HoursStat, TssStat } from '../LoadStats.tsx';
import { usePlanLabels } from '../usePlanLabels.ts';

/** The week's ridden time and load against the plan's. */
export function WeekProgressCard({ days }: { days: DaySummary[] }): ReactNode {
  const { t } = useTranslation('plans');
  const { formatNumber } = useFormatters();
  const { formatHours } = usePlanLabels();
  const totals = getWeekTotals(days);
  return (
    <Card>
      <StatGrid>
        <HoursStat
          durationS={totals.riddenDurationS}
          caption={t('stats.ofPlanned', { amount: formatHours(totals.plannedDurationS) })}
        />
        <TssStat
          tss={totals.riddenTss}
          caption={t('stats.ofPlanned', { amount: formatNumber(totals.plannedTss) })}
        />
      </StatGrid>
    </Card>
  );
}
