import type { Segment, Workout } from '#core/contract/plans.ts';
import type { Route } from '#core/contract/routes.ts';
import { getGroupLapDistanceM } from '#core/geo/groupLap.ts';
import { RouteIndex } from '#core/geo/routeIndex.ts';
import {
  advanceRouteProgress,
  getConfirmedDistanceM,
  INITIAL_ROUTE_PROGRESS,
  type RouteProgress,
} from '#core/geo/routeProgress.ts';
import { getWorkoutPosition, type WorkoutPosition } from '#core/workouts/workoutClock.ts';

import type { Fix } from './fix.ts';

/** Complete copies, so that a ride depends neither on the network nor on later edits. */
export interface RideSelection {
  route: Route | null;
  workout: Workout | null;
}

export interface GuideProgress {
  route: RouteProgress;
  /** The ride's unpaused time at which the workout time is 0. Skip and Back move it. */
  workoutStartMs: number;
}

export const EMPTY_SELECTION: RideSelection = { route: null, workout: null };

const INITIAL_PROGRESS: GuideProgress = { route: INITIAL_ROUTE_PROGRESS, workoutStartMs: 0 };

interface WorkoutProgress extends WorkoutPosition {
  elapsedMs: number;
}

export interface GuideState extends RideSelection {
  routeProgress: RouteProgress | null;
  workoutProgress: WorkoutProgress | null;
}

/** Null without a workout, and after its last segment. */
export function getActiveSegment({ workout, workoutProgress }: GuideState): Segment | null {
  return workoutProgress && (workout?.segments[workoutProgress.segmentIndex] ?? null);
}

/** The route and workout of a ride, and how far the rider is through each. */
export class RideGuide {
  private selection: RideSelection;
  private progress: GuideProgress;
  private routeIndex: RouteIndex | null;

  constructor(selection: RideSelection, progress = INITIAL_PROGRESS) {
    this.selection = selection;
    this.progress = progress;
    this.routeIndex = selection.route && new RouteIndex(selection.route);
  }

  /** Starts `route` from its beginning, even if it is the current one. */
  setRoute(route: Route | null): void {
    this.selection = { ...this.selection, route };
    this.progress = { ...this.progress, route: INITIAL_ROUTE_PROGRESS };
    this.routeIndex = route && new RouteIndex(route);
  }

  /** Starts `workout` at `unpausedMs`, unless it is already running. */
  setWorkout(workout: Workout | null, unpausedMs: number): void {
    if (workout?.id !== this.selection.workout?.id) {
      this.selection = { ...this.selection, workout };
      this.setWorkoutTime(0, unpausedMs);
    }
  }

  setWorkoutTime(elapsedMs: number, unpausedMs: number): void {
    this.progress = { ...this.progress, workoutStartMs: unpausedMs - elapsedMs };
  }

  addFix(fix: Fix): void {
    if (this.routeIndex) {
      const route = advanceRouteProgress(this.routeIndex, this.progress.route, fix);
      this.progress = { ...this.progress, route };
    }
  }

  /** Puts a rider who joined a circuit late on the lap of the riders next to them. */
  joinGroupLap(groupDistancesM: readonly number[]): void {
    const ownDistanceM = getConfirmedDistanceM(this.progress.route);
    if (this.routeIndex && ownDistanceM !== null) {
      const distanceM = getGroupLapDistanceM(this.routeIndex, ownDistanceM, groupDistancesM);
      this.progress = { ...this.progress, route: { ...this.progress.route, distanceM } };
    }
  }

  /** Returns the same object until the route or workout changes. */
  getSelection(): RideSelection {
    return this.selection;
  }

  getProgress(): GuideProgress {
    return this.progress;
  }

  getState(unpausedMs: number): GuideState {
    const { route, workout } = this.selection;
    const elapsedMs = unpausedMs - this.progress.workoutStartMs;
    return {
      route,
      workout,
      routeProgress: route && this.progress.route,
      workoutProgress: workout && { ...getWorkoutPosition(workout.segments, elapsedMs), elapsedMs },
    };
  }
}
