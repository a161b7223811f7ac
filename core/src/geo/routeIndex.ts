import Flatbush from 'flatbush';

import type { Course, CoursePoint } from '#core/contract/routes.ts';

import { getCourseSegments, interpolateValue } from './course.ts';
import { METRES_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from './haversine.ts';

type CourseLine = Pick<Course, 'distanceM' | 'points' | 'segmentStartIndexes' | 'toleranceM'>;

interface Edge {
  from: CoursePoint;
  to: CoursePoint;
}

/** A range of distances along the route. */
interface DistanceRange {
  minM: number;
  maxM: number;
}

/** The nearest point of one edge to a position. */
export interface Projection {
  /** Along the route, from its start. */
  distanceM: number;
  /** Between the position and the point. */
  offsetM: number;
}

const WHOLE_ROUTE: DistanceRange = { minM: 0, maxM: Infinity };

function getMetresPerLonDegree({ lat }: Position): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

function createEdges(course: CourseLine): Edge[] {
  return getCourseSegments(course).flatMap((points) =>
    points.flatMap((from, index) => {
      const to = points[index + 1];
      return to ? [{ from, to }] : [];
    }),
  );
}

/** Projects `position` onto the part of the edge in `range`, on a plane centred on `position`. */
function projectPosition(position: Position, { from, to }: Edge, range: DistanceRange): Projection {
  const metresPerLonDegree = getMetresPerLonDegree(position);
  const fromX = (from.lon - position.lon) * metresPerLonDegree;
  const fromY = (from.lat - position.lat) * METRES_PER_DEGREE;
  const edgeX = (to.lon - from.lon) * metresPerLonDegree;
  const edgeY = (to.lat - from.lat) * METRES_PER_DEGREE;
  const squaredLength = edgeX * edgeX + edgeY * edgeY;
  const nearestFraction = squaredLength > 0 ? -(fromX * edgeX + fromY * edgeY) / squaredLength : 0;

  const nearestM = interpolateValue(from.distanceM, to.distanceM, nearestFraction);
  const distanceM = Math.min(
    Math.max(nearestM, from.distanceM, range.minM),
    to.distanceM,
    range.maxM,
  );
  const lengthM = to.distanceM - from.distanceM;
  const fraction = lengthM > 0 ? (distanceM - from.distanceM) / lengthM : 0;
  return { distanceM, offsetM: Math.hypot(fromX + edgeX * fraction, fromY + edgeY * fraction) };
}

/** Finds the parts of a route near a position, without visiting the rest of it. */
export class RouteIndex {
  readonly course: CourseLine;
  private readonly edges: Edge[];
  private readonly tree: Flatbush;

  constructor(course: CourseLine) {
    this.course = course;
    this.edges = createEdges(course);
    this.tree = new Flatbush(this.edges.length);
    for (const { from, to } of this.edges) {
      this.tree.add(
        Math.min(from.lon, to.lon),
        Math.min(from.lat, to.lat),
        Math.max(from.lon, to.lon),
        Math.max(from.lat, to.lat),
      );
    }
    this.tree.finish();
  }

  /**
   * Returns a projection for each edge within `maxOffsetM`, by ascending distance. The limit grows
   * by `course.toleranceM`, because the simplified line can be that far from the road.
   */
  findProjections(position: Position, maxOffsetM: number, range = WHOLE_ROUTE): Projection[] {
    const radiusM = maxOffsetM + this.course.toleranceM;
    const latRadius = radiusM / METRES_PER_DEGREE;
    const lonRadius = radiusM / getMetresPerLonDegree(position);
    const { lat, lon } = position;
    return this.tree
      .search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)
      .sort((a, b) => a - b)
      .flatMap((index) => this.edges[index] ?? [])
      .filter(({ from, to }) => to.distanceM >= range.minM && from.distanceM <= range.maxM)
      .map((edge) => projectPosition(position, edge, range))
      .filter(({ offsetM }) => offsetM <= radiusM);
  }

  /** Returns the nearest point of each pass of the route by `position`: one per lap and leg. */
  findPasses(position: Position, maxOffsetM: number): Projection[] {
    const radiusM = maxOffsetM + this.course.toleranceM;
    const passes: Projection[] = [];
    for (const projection of this.findProjections(position, maxOffsetM)) {
      const pass = passes.at(-1);
      if (!pass || projection.distanceM - pass.distanceM > 2 * radiusM) {
        passes.push(projection);
      } else if (projection.offsetM < pass.offsetM) {
        passes[passes.length - 1] = projection;
      }
    }
    return passes;
  }
}
