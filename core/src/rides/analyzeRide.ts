import type { RideAnalysis, RideSample, TrainingSettings } from '#core/contract/rides.ts';
import { getRidePoints } from '#core/scoring/points.ts';
import { getMaximum, getMean } from '#core/statistics.ts';
import { getNormalizedPowerW } from '#core/training/normalizedPower.ts';
import { getPowerBests } from '#core/training/powerCurve.ts';
import { getTrainingStress } from '#core/training/trainingStress.ts';
import { getHrZoneTimesS, getPowerZoneTimesS } from '#core/training/zones.ts';

import { getRideAscentM } from './rideAscent.ts';
import { addSampleToTotals, createRideTotals } from './rideTotals.ts';

/** Totals that replace the computed ones, such as those of an imported file. */
export type KnownTotals = Partial<Pick<RideAnalysis, 'distanceM' | 'ascentM'>>;

type SensorSeries = Record<'speedsMs' | 'powersW' | 'heartRates' | 'pedallingCadences', number[]>;

/** Omits the seconds in which a reading is missing. */
function getSensorSeries(samples: readonly RideSample[]): SensorSeries {
  const series: SensorSeries = { speedsMs: [], powersW: [], heartRates: [], pedallingCadences: [] };
  for (const { speedMs, powerW, hr, cad = 0 } of samples) {
    if (speedMs !== undefined) {
      series.speedsMs.push(speedMs);
    }
    if (powerW !== undefined) {
      series.powersW.push(powerW);
    }
    if (hr !== undefined) {
      series.heartRates.push(hr);
    }
    if (cad > 0) {
      series.pedallingCadences.push(cad);
    }
  }
  return series;
}

/** Computes every statistic of a ride from its sanitized samples. */
export function analyzeRide(
  samples: readonly RideSample[],
  { ftpW, maxHr, restHr }: TrainingSettings,
  knownTotals: KnownTotals = {},
): RideAnalysis {
  const totals = createRideTotals();
  for (const sample of samples) {
    addSampleToTotals(totals, sample);
  }
  const { durationS, movingS, elapsedS } = totals;
  const distanceM = knownTotals.distanceM ?? totals.distanceM;
  const ascentM = knownTotals.ascentM ?? getRideAscentM(samples);

  const { speedsMs, powersW, heartRates, pedallingCadences } = getSensorSeries(samples);
  const npW = getNormalizedPowerW(powersW);
  const intensityFactor = npW !== null && ftpW !== null ? npW / ftpW : null;
  const powerZoneTimesS =
    powersW.length > 0 && ftpW !== null ? getPowerZoneTimesS(powersW, ftpW) : null;

  const hrZoneTimesS =
    heartRates.length > 0 && restHr !== null && maxHr !== null
      ? getHrZoneTimesS(heartRates, restHr, maxHr)
      : null;

  const { tss, tssMethod } = getTrainingStress({
    durationS,
    powerDurationS: powersW.length,
    intensityFactor,
    hrZoneTimesS,
  });

  return {
    ftpW,
    maxHr,
    restHr,
    durationS,
    movingS,
    elapsedS,
    distanceM,
    ascentM,
    maxSpeedMs: getMaximum(speedsMs),
    avgPowerW: getMean(powersW),
    maxPowerW: getMaximum(powersW),
    npW,
    avgHr: getMean(heartRates),
    peakHr: getMaximum(heartRates),
    avgCad: getMean(pedallingCadences),
    intensityFactor,
    tss,
    tssMethod,
    powerZoneTimesS,
    hrZoneTimesS,
    powerBests: getPowerBests(samples),
    points: getRidePoints({ distanceM, ascentM, tss }),
  };
}
