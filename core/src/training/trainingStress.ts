import type { RideAnalysis, TrainingSettings } from '#core/contract/rides.ts';
import type { StravaRide } from '#core/contract/strava.ts';
import { getSum } from '#core/statistics.ts';

import { getHrZoneTimesS } from './zones.ts';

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

/** For a ride without samples. All of its moving time counts in the zone of its mean heart rate. */
export function estimateTssFromAverages(
  ride: Pick<StravaRide, 'movingS' | 'weightedPowerW' | 'avgPowerW' | 'avgHr'>,
  { ftpW, maxHr, restHr }: TrainingSettings,
): number | null {
  const { movingS, avgHr } = ride;
  const powerW = ride.weightedPowerW ?? ride.avgPowerW;
  return getTrainingStress({
    durationS: movingS,
    powerDurationS: movingS,
    intensityFactor: powerW !== null && ftpW !== null ? powerW / ftpW : null,
    hrZoneTimesS:
      avgHr !== null && restHr !== null && maxHr !== null
        ? getHrZoneTimesS([avgHr], restHr, maxHr).map((count) => count * movingS)
        : null,
  }).tss;
}
