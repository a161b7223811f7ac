import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@bunchline/core/geo/haversine.ts';

import { createRandom, type Random } from './random.ts';

export const COURSE_STEP_M = 10;

const DEFAULT_START = { lat: 45.8992, lon: 6.1294, ele: 450 };
const JUNCTION_COUNT = 7;
const HILL_WAVES = [
  { wavelengthM: 17_000, grade: 0.026 },
  { wavelengthM: 6_000, grade: 0.02 },
  { wavelengthM: 2_100, grade: 0.012 },
  { wavelengthM: 700, grade: 0.006 },
];

export interface CoursePoint {
  lat: number;
  lon: number;
  ele: number;
}

export interface CourseOptions {
  seed: number;
  distanceM: number;
  start?: CoursePoint;
  /** 0 is flat. 1, the default, climbs about 11 m per km. */
  hilliness?: number;
}

type Vertex = readonly [x: number, y: number];

function mapEdges<T>(loop: Vertex[], mapEdge: (from: Vertex, to: Vertex) => T[]): T[] {
  return loop.flatMap((from, index) => mapEdge(from, loop[(index + 1) % loop.length] ?? from));
}

function interpolateVertex(from: Vertex, to: Vertex, fraction: number): Vertex {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

function measureEdge(from: Vertex, to: Vertex): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** A loop of arbitrary scale: junctions around a centre, joined by winding roads. */
function generateOutline(random: Random): Vertex[] {
  const rotation = random.getUniform(0, 2 * Math.PI);
  let loop = Array.from({ length: JUNCTION_COUNT }, (_, index): Vertex => {
    const angle = rotation + (2 * Math.PI * (index + random.getUniform(0, 0.6))) / JUNCTION_COUNT;
    const radius = random.getUniform(0.45, 1.2);
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  for (const maxBend of [0.16, 0.2, 0.22, 0.22]) {
    loop = mapEdges(loop, (from, to): Vertex[] => {
      const [x, y] = interpolateVertex(from, to, random.getUniform(0.35, 0.65));
      const bend = random.getUniform(-maxBend, maxBend);
      return [from, [x - (to[1] - from[1]) * bend, y + (to[0] - from[0]) * bend]];
    });
  }
  // Chaikin's corner cutting.
  for (const cut of [0.2, 0.25]) {
    loop = mapEdges(loop, (from, to) => [
      interpolateVertex(from, to, cut),
      interpolateVertex(from, to, 1 - cut),
    ]);
  }
  return loop;
}

/** Scales `loop` to `distanceM` and returns a vertex every `COURSE_STEP_M`, in metres. */
function resampleOutline(loop: Vertex[], distanceM: number): Vertex[] {
  const edgeLengths = mapEdges(loop, (from, to) => [measureEdge(from, to)]);
  const scale = distanceM / edgeLengths.reduce((sum, length) => sum + length);
  let offsetM = 0;
  return mapEdges(loop, (from, to) => {
    const edgeM = measureEdge(from, to) * scale;
    const vertices: Vertex[] = [];
    for (; offsetM < edgeM; offsetM += COURSE_STEP_M) {
      const [x, y] = interpolateVertex(from, to, offsetM / edgeM);
      vertices.push([x * scale, y * scale]);
    }
    offsetM -= edgeM;
    return vertices;
  });
}

/** A closed loop over hills, with a point every `COURSE_STEP_M`. */
export function generateCourse(options: CourseOptions): CoursePoint[] {
  const { seed, distanceM, start = DEFAULT_START, hilliness = 1 } = options;
  const random = createRandom(seed);
  const vertices = resampleOutline(generateOutline(random), distanceM);
  const waves = HILL_WAVES.map(({ wavelengthM, grade }) => {
    // A whole number of cycles makes the loop end at its starting elevation.
    const frequency = (2 * Math.PI * Math.max(1, Math.round(distanceM / wavelengthM))) / distanceM;
    const amplitudeM = (hilliness * grade * random.getUniform(0.7, 1.3)) / frequency;
    return { frequency, amplitudeM, phase: random.getUniform(0, 2 * Math.PI) };
  });
  const getHeightM = (offsetM: number): number =>
    waves.reduce(
      (sum, wave) => sum + wave.amplitudeM * Math.sin(wave.frequency * offsetM + wave.phase),
      0,
    );

  const [startX, startY] = vertices[0] ?? [0, 0];
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(start.lat * RADIANS_PER_DEGREE);
  const baseEle = start.ele - getHeightM(0);
  return vertices.map(([x, y], index) => ({
    lat: start.lat + (y - startY) / METRES_PER_DEGREE,
    lon: start.lon + (x - startX) / metresPerLonDegree,
    ele: baseEle + getHeightM(index * COURSE_STEP_M),
  }));
}
