// The package root would bundle every weight.
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { DashPathEffect, Group, LinearGradient, useFont, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import {
  Area,
  CartesianChart,
  Line,
  Scatter,
  type ChartBounds,
  type PointsArray,
} from 'victory-native';

import { applyOpacity } from '#mobile/constants/theme.ts';
import { SPACING, TYPOGRAPHY } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import type { ChartSeries } from './series.ts';

const DEFAULT_TICK_COUNT = 4;
const DASH_INTERVALS = [4, 6];

/** Converts a value to a distance from the canvas's left or top edge. */
interface Scale {
  (value: number): number;
  invert: (offset: number) => number;
  range: () => number[];
}

export type ChartScales = Record<'x' | 'y', Scale>;

interface ChartCanvasProps {
  xValues: readonly number[];
  series: readonly ChartSeries[];
  xTicks: number[] | undefined;
  minY: number | undefined;
  maxY: number | undefined;
  formatXTick: (x: number) => string;
  formatYTick: (y: number) => string;
  onScalesChange: (scales: ChartScales) => void;
}

interface SeriesPathsProps {
  series: ChartSeries;
  points: PointsArray;
  bounds: ChartBounds;
}

function SeriesPaths({ series, points, bounds }: SeriesPathsProps): ReactNode {
  const { color, variant, fill, hasPoints } = series;
  return (
    <Group>
      {variant === 'area' && (
        <Area points={points} y0={bounds.bottom}>
          {fill ? (
            <LinearGradient start={vec(points[0]?.x, 0)} end={vec(points.at(-1)?.x, 0)} {...fill} />
          ) : (
            <LinearGradient
              start={vec(0, bounds.top)}
              end={vec(0, bounds.bottom)}
              colors={[applyOpacity(color, 0.3), applyOpacity(color, 0.03)]}
            />
          )}
        </Area>
      )}
      <Line points={points} color={color} strokeWidth={2} strokeCap="round" strokeJoin="round">
        {variant === 'dashed' && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Line>
      {hasPoints && <Scatter points={points} radius={3} color={color} />}
    </Group>
  );
}

function getYDomain(minY?: number, maxY?: number): [number] | [number, number] | undefined {
  if (minY === undefined) {
    return undefined;
  }
  return maxY === undefined ? [minY] : [minY, maxY];
}

export function ChartCanvas({
  xValues,
  series,
  xTicks,
  minY,
  maxY,
  formatXTick,
  formatYTick,
  onScalesChange,
}: ChartCanvasProps): ReactNode {
  const { colors } = useTheme();
  const font = useFont(Inter_500Medium, TYPOGRAPHY.tabLabel.fontSize);
  const labelStyle = { font, labelColor: colors.onSurfaceTertiary, labelOffset: SPACING.xs };
  const rows = xValues.map((x, index): { x: number; [key: `y${number}`]: number | null } => ({
    ...Object.fromEntries(
      series.map(({ values }, seriesIndex) => [`y${seriesIndex}`, values[index] ?? null]),
    ),
    x,
  }));

  return (
    <CartesianChart
      data={rows}
      xKey="x"
      yKeys={series.map((_, seriesIndex) => `y${seriesIndex}` as const)}
      // The default x domain ends at the outermost ticks, which would clip the values beyond them.
      domain={{ x: [xValues[0] ?? 0, xValues.at(-1) ?? 0], y: getYDomain(minY, maxY) }}
      domainPadding={{ left: SPACING.xs, right: SPACING.xs, top: SPACING.md, bottom: SPACING.xs }}
      xAxis={{
        ...labelStyle,
        lineWidth: 0,
        tickValues: xTicks,
        tickCount: xTicks?.length ?? DEFAULT_TICK_COUNT,
        formatXLabel: formatXTick,
      }}
      yAxis={[
        {
          ...labelStyle,
          lineColor: colors.outline,
          tickCount: DEFAULT_TICK_COUNT,
          formatYLabel: (y) => (y === null ? '' : formatYTick(y)),
        },
      ]}
      onScaleChange={(x: Scale, y: Scale) => onScalesChange({ x, y })}
    >
      {({ points, chartBounds }) =>
        series.map((item, seriesIndex) => (
          <SeriesPaths
            key={item.label}
            series={item}
            points={points[`y${seriesIndex}`] ?? []}
            bounds={chartBounds}
          />
        ))
      }
    </CartesianChart>
  );
}
