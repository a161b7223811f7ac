import type { Course } from '@bunchline/core/contract/routes.ts';
import { analyzeCourse, InvalidCourseError } from '@bunchline/core/geo/analyzeCourse.ts';
import { RequestError } from '#server/errors.ts';
import { readRouteGpx, type RouteFile } from '#server/formats/routeGpx.ts';

/** Reads and analyzes a GPX file. Each reason to reject it is a RequestError with its own code. */
export function parseRoute(bytes: Uint8Array, fileName?: string): RouteFile & { course: Course } {
  const file = readRouteGpx(bytes, fileName);
  try {
    return { ...file, course: analyzeCourse(file.segments) };
  } catch (error) {
    throw error instanceof InvalidCourseError
      ? new RequestError(422, error.code, error.message)
      : error;
  }
}
