import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '#mobile/components/charts/LineChart.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import type { ColorToken } from '#mobile/constants/theme.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

const TICK_STEPS_S = [15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200];
const MAX_TICK_STEP_COUNT = 4;

interface TimeChartCardProps {
  title: string;
  summary: string;
  color: ColorToken;
  /** In `unit`, one for each `intervalS` of timer time. */
  values: (number | null)[];
  unit: string;
  intervalS: number;
  minY?: number;
  /** Shown below the chart. */
  children?: ReactNode;
}

function getTimeTicksS(lastTimeS: number): number[] {
  const stepS = TICK_STEPS_S.find((step) => step * MAX_TICK_STEP_COUNT > lastTimeS) ?? lastTimeS;
  return Array.from({ length: Math.floor(lastTimeS / stepS) + 1 }, (_, index) => index * stepS);
}

export function TimeChartCard({
  title,
  summary,
  color,
  values,
  unit,
  intervalS,
  minY,
  children,
}: TimeChartCardProps): ReactNode {
  const { t } = useTranslation(['rides', 'format']);
  const { colors } = useTheme();
  const { formatClock, formatDuration, formatNumber } = useFormatters();
  const label = t('charts.legend', { title, unit });
  return (
    <TitledCard title={title} summary={summary}>
      <LineChart
        summary={summary}
        xValues={values.map((_, index) => index * intervalS)}
        series={[{ label, color: colors[color], values, variant: 'area' }]}
        xTicks={getTimeTicksS((values.length - 1) * intervalS)}
        formatXTick={formatDuration}
        formatX={formatClock}
        formatY={(value) => t('format:measurement', { value: formatNumber(value), unit })}
        minY={minY}
      />
      {children}
    </TitledCard>
  );
}
