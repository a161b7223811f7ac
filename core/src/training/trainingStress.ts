import type { RideAnalysis } from '#core/contract/rides.ts';
import { getSum } from '#core/statistics.ts';

const MIN_POWER_COVERAGE_PCT = 80;
const HR_ZONE_TSS_PER_HOUR = [30, 55, 70, 90, 120];
const SECONDS_PER_HOUR = 3600;

interface TrainingStressInput extends Pick<
  RideAnalysis,
  'durationS' | 'intensityFactor' | 'hrZoneTimesS'
> {
  /** Seconds with a power reading. */
  powerDurationS: number;
}

export function getPowerTss(durationS: number, intensityFactor: number): number {
  return (durationS / SECONDS_PER_HOUR) * intensityFactor ** 2 * 100;
}

function getHrTss(hrZoneTimesS: readonly number[]): number {
  const weightedTimes = hrZoneTimesS.map(
    (timeS, zoneIndex) => timeS * (HR_ZONE_TSS_PER_HOUR[zoneIndex] ?? 0),
  );
  return getSum(weightedTimes) / SECONDS_PER_HOUR;
}

/** Scores a ride by the most accurate method that its data allows. */
export function getTrainingStress({
  durationS,
  powerDurationS,
  intensityFactor,
  hrZoneTimesS,
}: TrainingStressInput): Pick<RideAnalysis, 'tss' | 'tssMethod'> {
  if (intensityFactor !== null && powerDurationS * 100 >= durationS * MIN_POWER_COVERAGE_PCT) {
    return { tss: getPowerTss(durationS, intensityFactor), tssMethod: 'power' };
  }
  if (hrZoneTimesS) {
    return { tss: getHrTss(hrZoneTimesS), tssMethod: 'heart_rate' };
  }
  if (intensityFactor !== null) {
    return { tss: getPowerTss(powerDurationS, intensityFactor), tssMethod: 'partial_power' };
  }
  return { tss: null, tssMethod: null };
}
