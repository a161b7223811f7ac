import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfilePoint } from '@bunchline/core/contract/routes.ts';
import { convertToDisplayUnit, DISPLAY_UNITS } from '@bunchline/core/units/conversions.ts';
import { LineChart } from '#mobile/components/charts/LineChart.tsx';
import type { ChartSeries } from '#mobile/components/charts/series.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { GradeLegend } from './GradeLegend.tsx';
import { createGradeStops, getElevationRange } from './profileDrawing.ts';
import { ProfileReadout } from './ProfileReadout.tsx';

const CHART_HEIGHT = 140;

interface ElevationProfileProps {
  profile: readonly ProfilePoint[];
  selectedPoint: ProfilePoint | undefined;
  onSelect: (point: ProfilePoint | undefined) => void;
}

/** The profile coloured by gradient, with its legend. Dragging selects a point. */
export function ElevationProfile({
  profile,
  selectedPoint,
  onSelect,
}: ElevationProfileProps): ReactNode {
  const { t } = useTranslation('routes');
  const { colors } = useTheme();
  const { formatDistance, formatElevation, formatNumber } = useFormatters();
  const units = DISPLAY_UNITS[useCurrentUser().units];
  const { lowestM, highestM, topM } = getElevationRange(profile);
  const series: ChartSeries = {
    label: t('profile.title'),
    color: colors.onSurface,
    variant: 'area',
    fill: createGradeStops(profile),
    values: profile.map(({ elevationM }) => convertToDisplayUnit(elevationM, units.elevation)),
  };

  /** Only the first tick has the unit, so that the labels fit on a small phone. */
  function formatDistanceTick(distance: number): string {
    return distance === 0
      ? formatDistance(0, 0).text
      : formatNumber(distance, Number.isInteger(distance) ? 0 : 1);
  }

  return (
    <>
      <LineChart
        summary={t('profile.summary', {
          lowest: formatElevation(lowestM).text,
          highest: formatElevation(highestM).text,
        })}
        xValues={profile.map(({ distanceM }) => convertToDisplayUnit(distanceM, units.distance))}
        series={[series]}
        formatX={formatDistanceTick}
        formatY={formatNumber}
        minY={convertToDisplayUnit(lowestM, units.elevation)}
        maxY={convertToDisplayUnit(topM, units.elevation)}
        height={CHART_HEIGHT}
        readout={<ProfileReadout point={selectedPoint} lowestM={lowestM} highestM={highestM} />}
        onSelect={(index) => onSelect(index === null ? undefined : profile[index])}
      />
      <GradeLegend />
    </>
  );
}
