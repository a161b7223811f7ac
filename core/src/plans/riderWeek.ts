import type {
  PlannedWorkout,
  RiderWeek,
  ScheduledWorkout,
  WeekRide,
} from '#core/contract/plans.ts';
import { addDaysToDate, getWeekStart } from '#core/localDate.ts';
import { getWorkoutDurationS } from '#core/workouts/totals.ts';

interface Candidate {
  workout: ScheduledWorkout;
  ride: WeekRide;
  isFollowed: boolean;
  differenceS: number;
}

/** A week without rides. `workouts` is null when no plan is published. */
export function createRiderWeek(weekStart: string, workouts: PlannedWorkout[] | null): RiderWeek {
  return {
    weekStart,
    isPublished: workouts !== null,
    workouts: (workouts ?? [])
      .map((workout) => ({ ...workout, date: addDaysToDate(weekStart, workout.day), ride: null }))
      .sort((a, b) => a.day - b.day),
    unmatchedRides: [],
  };
}

function listCandidates(workouts: ScheduledWorkout[], ride: WeekRide): Candidate[] {
  const isFollowed = workouts.some(({ id }) => id === ride.workoutId);
  return workouts
    .filter(({ id, date }) => (isFollowed ? id === ride.workoutId : date === ride.localDate))
    .filter((workout) => workout.ride === null)
    .map((workout) => ({
      workout,
      ride,
      isFollowed,
      differenceS: Math.abs(getWorkoutDurationS(workout.segments) - ride.durationS),
    }));
}

/** Pairs rides and workouts one to one: followed workouts first, then by closest duration. */
function matchRides(
  workouts: ScheduledWorkout[],
  rides: WeekRide[],
): Map<ScheduledWorkout, WeekRide> {
  const candidates = rides
    .flatMap((ride) => listCandidates(workouts, ride))
    .sort((a, b) => Number(b.isFollowed) - Number(a.isFollowed) || a.differenceS - b.differenceS);

  const ridesByWorkout = new Map<ScheduledWorkout, WeekRide>();
  const matchedRides = new Set<WeekRide>();
  for (const { workout, ride } of candidates) {
    if (!ridesByWorkout.has(workout) && !matchedRides.has(ride)) {
      ridesByWorkout.set(workout, ride);
      matchedRides.add(ride);
    }
  }
  return ridesByWorkout;
}

/**
 * Adds the rides that followed one of the week's workouts or lie in the week. A ride that followed
 * one of `adjacentWorkouts`, which belong to other weeks, matches nothing here.
 */
export function addRidesToWeek(
  week: RiderWeek,
  rides: WeekRide[],
  adjacentWorkouts: PlannedWorkout[] = [],
): RiderWeek {
  const otherWeekIds = new Set<string | null>(adjacentWorkouts.map(({ id }) => id));
  week.workouts.forEach(({ id }) => otherWeekIds.delete(id));
  const ridesByWorkout = matchRides(
    week.workouts,
    rides.filter(({ workoutId }) => !otherWeekIds.has(workoutId)),
  );

  const matchedRides = new Set(ridesByWorkout.values());
  const unmatchedRides = rides.filter(
    (ride) => !matchedRides.has(ride) && getWeekStart(ride.localDate) === week.weekStart,
  );
  return {
    ...week,
    workouts: week.workouts.map((workout) => ({
      ...workout,
      ride: ridesByWorkout.get(workout) ?? workout.ride,
    })),
    unmatchedRides: [...week.unmatchedRides, ...unmatchedRides],
  };
}

export function listAllRides({
  workouts,
  unmatchedRides,
}: Pick<RiderWeek, 'workouts' | 'unmatchedRides'>): WeekRide[] {
  return [...workouts.flatMap(({ ride }) => ride ?? []), ...unmatchedRides];
}

/** The week as it would be with other workouts, such as those of a draft. */
export function replaceWeekWorkouts(week: RiderWeek, workouts: PlannedWorkout[]): RiderWeek {
  return addRidesToWeek(createRiderWeek(week.weekStart, workouts), listAllRides(week));
}
