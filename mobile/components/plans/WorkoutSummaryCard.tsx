import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Segment } from '@bunchline/core/contract/plans.ts';
import {
  getPlannedIntensityFactor,
  getPlannedTss,
  getWorkoutDurationS,
} from '@bunchline/core/workouts/totals.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { HoursStat, TssStat } from './LoadStats.tsx';
import { WorkoutProfile } from './WorkoutProfile.tsx';

export function WorkoutSummaryCard({ segments }: { segments: Segment[] }): ReactNode {
  const { t } = useTranslation('plans');
  const { formatNumber } = useFormatters();
  const intensityFactor = getPlannedIntensityFactor(segments);
  return (
    <Card>
      <WorkoutProfile segments={segments} height={88} />
      <StatGrid columnCount={3}>
        <HoursStat durationS={getWorkoutDurationS(segments)} />
        <TssStat tss={getPlannedTss(segments)} />
        <Stat label={t('stats.intensity')} value={formatNumber(intensityFactor, 2)} />
      </StatGrid>
    </Card>
  );
}
