import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormHistory } from '@bunchline/core/contract/performance.ts';
import { getCurrentForm } from '@bunchline/core/training/form.ts';
import { LineChart } from '#mobile/components/charts/LineChart.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { FormSummary } from './FormSummary.tsx';

const MIN_POINT_COUNT = 2;
const CHART_HEIGHT = 200;

function FormChart({ days }: { days: FormHistory['items'] }): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'form' });
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const indexes = days.map((_, index) => index);
  // The lines skip the days before any load, because fitness can start from an estimate above zero.
  const firstLoadIndex = days.findIndex(({ ctl }) => Math.round(ctl) > 0);
  const startIndex = Math.min(firstLoadIndex, days.length - MIN_POINT_COUNT);

  function listValues(key: 'ctl' | 'atl' | 'tsb'): (number | null)[] {
    return days.map((day, index) => (index < startIndex ? null : day[key]));
  }

  function formatDay(index: number): string {
    const day = days[index];
    return day ? formatDate(day.date, 'dayMonth') : '';
  }

  return (
    <LineChart
      summary={t('chartSummary', {
        dayCount: days.length,
        firstCtl: formatNumber(days[0]?.ctl),
        lastCtl: formatNumber(days.at(-1)?.ctl),
      })}
      height={CHART_HEIGHT}
      xValues={indexes}
      xTicks={indexes.filter((index) => days[index]?.date.endsWith('-01'))}
      series={[
        {
          label: t('fitness'),
          color: colors.primary,
          values: listValues('ctl'),
          variant: 'area',
        },
        {
          label: t('fatigue'),
          color: colors.info,
          values: listValues('atl'),
          variant: 'dashed',
        },
        { label: t('form'), color: colors.onSurfaceVariant, values: listValues('tsb') },
      ]}
      formatXTick={formatDay}
      formatX={(index) =>
        t('readout', { date: formatDay(index), tss: formatNumber(days[index]?.tss) })
      }
      formatY={(value) => formatNumber(value)}
    />
  );
}

/** Shows any result of `getFormHistory`. */
export function FormChartCard({ history }: { history: FormHistory }): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'form' });
  const form = getCurrentForm(history);
  return (
    <Card>
      <FormSummary form={form} />
      <Divider />
      {form.ctl > 0 && <FormChart days={history.items} />}
      <Text variant="caption" color="onSurfaceTertiary">
        {t('explanation')}
      </Text>
    </Card>
  );
}
