import type { RideSample } from '@bunchline/core/contract/rides.ts';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@bunchline/core/geo/haversine.ts';

import {
  COURSE_STEP_M,
  type CourseOptions,
  type CoursePoint,
  generateCourse,
} from './generateCourse.ts';
import { createDriftingNoise, createRandom } from './random.ts';

const GRAVITY = 9.81;
const ROLLING_RESISTANCE = 0.005;
/** Half of air density × drag area, in kg/m. */
const DRAG_FACTOR = 0.2;
const BIKE_KG = 9;
const MAX_SPEED_MS = 17;
const COASTING_SPEED_MS = 13.5;
const BRAKING_MS2 = 2.5;
const TYPICAL_SPEED_MS = 7.4;

interface Stop {
  /** The `t` at which the rider starts to brake. */
  atS: number;
  durationS: number;
  /** Leaves the stop's samples out, as a paused timer does. */
  isPause?: boolean;
}

export interface RideOptions extends Omit<CourseOptions, 'distanceM'> {
  /** Replaces the generated loop. It has a point every `COURSE_STEP_M`. */
  course?: CoursePoint[];
  /** The length of the loop. The default suits `durationS`, or is 40 km. */
  distanceM?: number;
  /** Elapsed seconds, with as many laps as that takes. The default is one lap. */
  durationS?: number;
  ftpW?: number;
  /** Power on the flat as a fraction of `ftpW`. */
  intensity?: number;
  weightKg?: number;
  restHr?: number;
  maxHr?: number;
  stops?: Stop[];
  /** Standard deviation of the position error. The altitude error is 1.5 times as large. */
  gpsNoiseM?: number;
}

function locateOnCourse(course: CoursePoint[], offsetM: number): CoursePoint & { grade: number } {
  const index = Math.floor(offsetM / COURSE_STEP_M);
  const from = course[index % course.length];
  const to = course[(index + 1) % course.length];
  if (!from || !to) {
    throw new RangeError('distanceM must be positive');
  }
  const fraction = offsetM / COURSE_STEP_M - index;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    ele: from.ele + (to.ele - from.ele) * fraction,
    grade: (to.ele - from.ele) / COURSE_STEP_M,
  };
}

function computeNextSpeed(speedMs: number, powerW: number, grade: number, massKg: number): number {
  const resistanceN = massKg * GRAVITY * (grade + ROLLING_RESISTANCE) + DRAG_FACTOR * speedMs ** 2;
  const energyJ = 0.5 * massKg * speedMs ** 2 + powerW - resistanceN * speedMs;
  return Math.min(MAX_SPEED_MS, Math.sqrt((2 * Math.max(0, energyJ)) / massKg));
}

function roundTo(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}

/**
 * One sample per second of a ride around `generateCourse(options)`. Power follows the gradient,
 * speed follows from power, and heart rate lags behind it. Equal options give equal samples.
 */
export function generateRide(options: RideOptions): Required<RideSample>[] {
  const { seed, durationS, stops = [], gpsNoiseM = 0 } = options;
  const { ftpW = 250, intensity = 0.7, weightKg = 72, restHr = 52, maxHr = 186 } = options;
  const distanceM = options.distanceM ?? (durationS ? durationS * TYPICAL_SPEED_MS : 40_000);
  const course = options.course ?? generateCourse({ ...options, distanceM });
  const random = createRandom(seed);
  const getEffortNoise = createDriftingNoise(random, 0.13, 70);
  const getNorthNoiseM = createDriftingNoise(random, gpsNoiseM, 40);
  const getEastNoiseM = createDriftingNoise(random, gpsNoiseM, 40);
  const getAltitudeNoiseM = createDriftingNoise(random, 1.5 * gpsNoiseM, 20);

  const samples: Required<RideSample>[] = [];
  let offsetM = 0;
  let speedMs = 0;
  let hr = restHr + 30;
  let sprintEndS = 0;
  for (let t = 0; durationS === undefined ? offsetM < distanceM : t < durationS; t += 1) {
    const { lat, lon, ele, grade } = locateOnCourse(course, offsetM);
    const stop = stops.find((stop) => t >= stop.atS && t < stop.atS + stop.durationS);
    if (random.getUniform(0, 900) < 1) {
      sprintEndS = t + random.getUniform(6, 22);
    }
    const sprintEffort = Math.max(0, Math.min(2.2, (sprintEndS - t) / 7));
    const steadyEffort = Math.min(1.25, intensity * (1 + 6 * grade + getEffortNoise()));
    const effort = (steadyEffort + sprintEffort) * (1 + 0.05 * random.getNormal());
    const isPedalling = !stop && speedMs < COASTING_SPEED_MS && effort > 0.15;
    const powerW = isPedalling ? Math.round(ftpW * effort) : 0;
    const cad = 89 - 170 * Math.max(0, grade) + 9 * sprintEffort + 1.5 * random.getNormal();
    const targetHr = restHr + (maxHr - restHr) * (0.3 + (0.55 * powerW) / ftpW);
    hr = Math.min(maxHr, hr + (targetHr - hr) / 30);

    if (!stop?.isPause) {
      const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
      samples.push({
        t,
        lat: roundTo(lat + getNorthNoiseM() / METRES_PER_DEGREE, 1e7),
        lon: roundTo(lon + getEastNoiseM() / metresPerLonDegree, 1e7),
        altM: roundTo(ele + getAltitudeNoiseM(), 10),
        speedMs: roundTo(speedMs, 1000),
        powerW,
        hr: Math.round(hr),
        cad: isPedalling ? Math.round(cad) : 0,
      });
    }
    speedMs = stop
      ? Math.max(0, speedMs - BRAKING_MS2)
      : computeNextSpeed(speedMs, powerW, grade, weightKg + BIKE_KG);
    offsetM += speedMs;
  }
  return samples;
}
