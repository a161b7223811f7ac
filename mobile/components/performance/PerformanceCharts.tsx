import type { ReactNode } from 'react';

import type { PowerBest } from '@bunchline/core/contract/performance.ts';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { useFormHistory, usePowerCurve, useWeekLoads } from '#mobile/lib/hooks/usePerformance.ts';

import { FormChartCard } from './FormChartCard.tsx';
import { PowerBestsCard } from './PowerBestsCard.tsx';
import { WeeklyLoadCard } from './WeeklyLoadCard.tsx';

interface PerformanceChartsProps {
  userId: string;
  weightKg?: number | null;
  onOpenBest: (best: PowerBest) => void;
}

export function PerformanceCharts({ userId, ...bestsProps }: PerformanceChartsProps): ReactNode {
  const formQuery = useFormHistory(userId);
  const weeksQuery = useWeekLoads(userId);
  const curveQuery = usePowerCurve(userId);
  const queryWithoutData = [formQuery, weeksQuery, curveQuery].find(({ data }) => !data);
  return (
    <>
      {formQuery.data && <FormChartCard history={formQuery.data} />}
      {weeksQuery.data && <WeeklyLoadCard weeks={weeksQuery.data} />}
      {curveQuery.data && <PowerBestsCard curve={curveQuery.data} {...bestsProps} />}
      {queryWithoutData && <QueryFallback query={queryWithoutData} />}
    </>
  );
}
