import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { ChartCanvas, type ChartScales } from './ChartCanvas.tsx';
import { ChartReadout } from './ChartReadout.tsx';
import { createScrubGesture } from './createScrubGesture.ts';
import { findNearestIndex, type ChartSeries } from './series.ts';

const DOT_SIZE = 12;

interface LineChartProps {
  /** What the chart shows, in a sentence for screen readers. */
  summary: string;
  /** In ascending order. */
  xValues: readonly number[];
  series: readonly ChartSeries[];
  /** Formats the readout, and the ticks unless `formatXTick` is set. */
  formatX: (x: number) => string;
  /** Formats the readout, with the unit. */
  formatY: (y: number) => string;
  xTicks?: number[];
  formatXTick?: (x: number) => string;
  /** The default is the lowest value. */
  minY?: number;
  /** The default is the highest value. It requires `minY`. */
  maxY?: number;
  height?: number;
  /** Replaces the legend and the selected values. */
  readout?: ReactNode;
  onSelect?: (index: number | null) => void;
}

interface ChartCursorProps {
  series: readonly ChartSeries[];
  scales: ChartScales;
  index: number;
  x: number;
}

/** Made of views, so that a drag does not redraw the canvas. */
function ChartCursor({ series, scales, index, x }: ChartCursorProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cursor, { left: scales.x(x), height: Math.max(...scales.y.range()) }]}>
      {series.map(({ label, color, values }) => {
        const value = values[index];
        return (
          typeof value === 'number' && (
            <View
              key={label}
              style={[styles.dot, { top: scales.y(value) - DOT_SIZE / 2, backgroundColor: color }]}
            />
          )
        );
      })}
    </View>
  );
}

/** Dragging selects a value, which stays selected. A tap selects one or clears the selection. */
export function LineChart({
  summary,
  xValues,
  series,
  formatX,
  formatY,
  xTicks,
  formatXTick,
  minY,
  maxY,
  height = 160,
  readout,
  onSelect,
}: LineChartProps): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const [scales, setScales] = useState<ChartScales | null>(null);
  const [index, setIndex] = useState<number | null>(null);
  const x = index === null ? undefined : xValues[index];
  const selection = index === null || x === undefined ? null : { index, x, xLabel: formatX(x) };

  function selectOffset(offset: number | null): void {
    const newIndex =
      scales && offset !== null ? findNearestIndex(xValues, scales.x.invert(offset)) : null;
    setIndex(newIndex);
    onSelect?.(newIndex);
  }

  function formatPlainTick(y: number): string {
    return formatNumber(y, Number.isInteger(y) ? 0 : 1);
  }

  const gesture = createScrubGesture({
    onDrag: selectOffset,
    onTap: (offset) => selectOffset(selection ? null : offset),
  });

  return (
    <View style={styles.chart}>
      {readout ?? <ChartReadout series={series} selection={selection} formatY={formatY} />}
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={summary} style={{ height }}>
          <View style={styles.canvas}>
            <ChartCanvas
              xValues={xValues}
              series={series}
              xTicks={xTicks}
              minY={minY}
              maxY={maxY}
              formatXTick={formatXTick ?? formatX}
              formatYTick={formatPlainTick}
              onScalesChange={setScales}
            />
            {scales && selection && <ChartCursor series={series} scales={scales} {...selection} />}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: SPACING.sm },
  // Keeps touches from the gesture root that victory-native nests here.
  canvas: { flex: 1, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    alignItems: 'center',
    width: 1,
    backgroundColor: colors.onSurfaceTertiary,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.surfaceContainer,
  },
}));
