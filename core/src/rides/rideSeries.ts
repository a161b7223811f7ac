import type { RideSample, RideSeries } from '#core/contract/rides.ts';
import type { Position } from '#core/geo/haversine.ts';
import { simplifyTrack } from '#core/geo/simplifyTrack.ts';
import { getMean } from '#core/statistics.ts';

import { addPosition, createPositionFilter } from './positionFilter.ts';
import { getReadings, hasPosition, splitTimerIntervals, type Reading } from './samples.ts';

/** About one value for each point of a phone's width. */
const MAX_CHART_VALUE_COUNT = 300;

/** The lines that the distance of one timer interval is measured along, so without outliers. */
function getTrackSegments(interval: readonly RideSample[]): Position[][] {
  const filter = createPositionFilter();
  const segments: Position[][] = [];
  let segment: Position[] = [];
  for (const position of interval.filter(hasPosition)) {
    const step = addPosition(filter, position);
    if (!step) {
      continue;
    }
    if (step.from !== segment.at(-1)) {
      segment = [step.from];
      segments.push(segment);
    }
    segment.push(step.to);
  }
  return segments;
}

export function getRideTrack(samples: readonly RideSample[]): Position[][] {
  return simplifyTrack(splitTimerIntervals(samples).flatMap(getTrackSegments));
}

function getChartValues(
  samples: readonly RideSample[],
  reading: Reading,
  intervalS: number,
): (number | null)[] | null {
  const values: (number | null)[] = [];
  for (let startIndex = 0; startIndex < samples.length; startIndex += intervalS) {
    const mean = getMean(getReadings(samples.slice(startIndex, startIndex + intervalS), reading));
    values.push(mean === null ? null : Math.round(mean * 100) / 100);
  }
  return values.some((value) => value !== null) ? values : null;
}

/** Reduces sanitized samples to a map track and to chart values over timer time. */
export function getRideSeries(samples: readonly RideSample[]): RideSeries {
  const intervalS = Math.ceil(samples.length / MAX_CHART_VALUE_COUNT);
  return {
    track: getRideTrack(samples),
    intervalS,
    powerW: getChartValues(samples, 'powerW', intervalS),
    hr: getChartValues(samples, 'hr', intervalS),
    altM: getChartValues(samples, 'altM', intervalS),
    speedMs: getChartValues(samples, 'speedMs', intervalS),
  };
}
