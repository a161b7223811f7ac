import type { RideSample } from '#core/contract/rides.ts';

import { addPosition, createPositionFilter, type PositionFilter } from './positionFilter.ts';
import { hasPosition } from './samples.ts';

/** 1 km/h. */
export const MIN_MOVING_SPEED_MS = 1 / 3.6;

/** The running totals that the live recorder and `analyzeRide` share. A shallow copy is a checkpoint. */
export interface RideTotals extends PositionFilter {
  durationS: number;
  movingS: number;
  elapsedS: number;
  /** `positionDistanceM` or, for a ride without positions, `speedDistanceM`. */
  distanceM: number;
  positionDistanceM: number;
  speedDistanceM: number;
  /** Seconds without speed or pedalling, which count as moving if the next step shows movement. */
  unknownSpeedS: number;
}

export function createRideTotals(): RideTotals {
  return {
    durationS: 0,
    movingS: 0,
    elapsedS: 0,
    distanceM: 0,
    positionDistanceM: 0,
    speedDistanceM: 0,
    unknownSpeedS: 0,
    ...createPositionFilter(),
  };
}

export function isPedalling({ powerW = 0, cad = 0 }: Pick<RideSample, 'powerW' | 'cad'>): boolean {
  return powerW > 0 || cad > 0;
}

/** Adds the next sanitized sample to `totals`, in constant time. */
export function addSampleToTotals(totals: RideTotals, sample: RideSample): void {
  const followsPause = sample.t !== totals.elapsedS;
  if (followsPause) {
    Object.assign(totals, createPositionFilter());
    totals.unknownSpeedS = 0;
  }
  totals.durationS += 1;
  totals.elapsedS = sample.t + 1;
  totals.speedDistanceM += sample.speedMs ?? 0;

  if (isPedalling(sample) || (sample.speedMs ?? 0) >= MIN_MOVING_SPEED_MS) {
    totals.movingS += 1;
  } else if (sample.speedMs === undefined) {
    totals.unknownSpeedS += 1;
  }

  const step = hasPosition(sample) ? addPosition(totals, sample) : null;
  if (step) {
    const stepDurationS = step.to.t - step.from.t;
    totals.positionDistanceM += step.distanceM;
    if (step.distanceM / stepDurationS >= MIN_MOVING_SPEED_MS) {
      totals.movingS += Math.min(totals.unknownSpeedS, stepDurationS);
    }
    totals.unknownSpeedS = 0;
  }
  totals.distanceM =
    totals.positionDistanceM > 0 ? totals.positionDistanceM : totals.speedDistanceM;
}

/** Over moving time; null for a ride without distance. */
export function getAverageSpeedMs({
  distanceM,
  movingS,
}: Pick<RideTotals, 'distanceM' | 'movingS'>): number | null {
  return distanceM > 0 && movingS > 0 ? distanceM / movingS : null;
}
