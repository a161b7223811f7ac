import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PowerBest, PowerCurve } from '@bunchline/core/contract/performance.ts';
import { findPowerBest } from '@bunchline/core/training/powerCurve.ts';
import { LineChart } from '#mobile/components/charts/LineChart.tsx';
import { SegmentedControl } from '#mobile/components/ui/SegmentedControl.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { PowerBestTable } from './PowerBestTable.tsx';
import { SettingPrompt } from './SettingPrompt.tsx';

const POWER_UNITS = ['watts', 'wattsPerKg'] as const;

interface PowerBestsCardProps {
  curve: PowerCurve;
  /** Null asks for it. Undefined, for another rider's private weight, offers no W/kg. */
  weightKg?: number | null;
  onOpenBest: (best: PowerBest) => void;
}

export function PowerBestsCard({ curve, weightKg, onOpenBest }: PowerBestsCardProps): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'powerCurve' });
  const { colors } = useTheme();
  const { formatDuration, formatNumber, formatPower } = useFormatters();
  const [unit, setUnit] = useState<(typeof POWER_UNITS)[number]>('watts');
  const divisorKg = unit === 'wattsPerKg' ? weightKg : undefined;
  const durationsS = curve.allTime.map(({ durationS }) => durationS);
  // The durations grow about geometrically, so equal spacing gives a logarithmic axis.
  const indexes = durationsS.map((_, index) => index);

  function convertWatts(watts: number): number {
    return divisorKg ? watts / divisorKg : watts;
  }

  function formatValue(value: number): string {
    return divisorKg ? t('wattsPerKg', { value: formatNumber(value, 2) }) : formatPower(value).text;
  }

  function listValues(bests: PowerBest[]): (number | null)[] {
    return durationsS.map((durationS) => {
      const best = findPowerBest(bests, durationS);
      return best ? convertWatts(best.watts) : null;
    });
  }

  if (durationsS.length === 0) {
    return (
      <TitledCard title={t('title')}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('empty')}
        </Text>
      </TitledCard>
    );
  }
  return (
    <TitledCard title={t('title')} summary={t('summary')}>
      {weightKg !== undefined && (
        <SegmentedControl
          label={t('unitLabel')}
          options={POWER_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      )}
      {divisorKg === null && <SettingPrompt setting="weight" />}
      <LineChart
        summary={t('chartSummary')}
        xValues={indexes}
        xTicks={indexes.filter((index) => index % 2 === 0)}
        series={[
          {
            label: t('allTime'),
            color: colors.onSurfaceVariant,
            values: listValues(curve.allTime),
            variant: 'dashed',
          },
          {
            label: t('last90Days'),
            color: colors.primary,
            values: listValues(curve.last90Days),
            variant: 'area',
            hasPoints: true,
          },
        ]}
        formatX={(index) => formatDuration(durationsS[index] ?? 0)}
        formatY={formatValue}
        minY={0}
      />
      <PowerBestTable
        curve={curve}
        formatWatts={(watts) => formatValue(convertWatts(watts))}
        onOpenBest={onOpenBest}
      />
    </TitledCard>
  );
}
