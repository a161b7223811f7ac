import type {
  DaySummary,
  RiderWeek,
  ScheduledWorkout,
  Segment,
  WeekRide,
} from '#core/contract/plans.ts';
import { addDaysToDate, DAYS_PER_WEEK } from '#core/localDate.ts';
import { getSum } from '#core/statistics.ts';
import { getPlannedTss, getWorkoutDurationS } from '#core/workouts/totals.ts';

import { listAllRides } from './riderWeek.ts';

/** A matched ride below this share of the planned duration completes its workout only in part. */
const MIN_COMPLETED_PCT = 80;

/** A day is hard if it reaches either limit. Race openers and a few sprints stay below both. */
const HARD_DAY_MIN_TSS = 100;
const HARD_DAY_MIN_EFFORT_S = 10 * 60;
/** The lower bound of sweet spot. */
const EFFORT_MIN_PCT_FTP = 88;

/** A day takes the first of these that one of its workouts has. */
const WORKOUT_STATUSES = ['missed', 'planned', 'partial', 'completed'] as const;
export type WorkoutStatus = (typeof WORKOUT_STATUSES)[number];

export interface WeekDay {
  /** 0 is Monday. */
  day: number;
  date: string;
  workouts: ScheduledWorkout[];
  unmatchedRides: WeekRide[];
}

export function getWorkoutStatus(
  { date, segments, ride }: ScheduledWorkout,
  today: string,
): WorkoutStatus {
  if (!ride) {
    return date < today ? 'missed' : 'planned';
  }
  const isCompleted = ride.durationS * 100 >= getWorkoutDurationS(segments) * MIN_COMPLETED_PCT;
  return isCompleted ? 'completed' : 'partial';
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, day) => addDaysToDate(weekStart, day));
}

export function listWeekDays({ weekStart, workouts, unmatchedRides }: RiderWeek): WeekDay[] {
  return listWeekDates(weekStart).map((date, day) => ({
    day,
    date,
    workouts: workouts.filter((workout) => workout.date === date),
    unmatchedRides: unmatchedRides.filter((ride) => ride.localDate === date),
  }));
}

function isHardDay(segments: Segment[], plannedTss: number): boolean {
  const efforts = segments.filter(({ targetPctFtp }) => targetPctFtp >= EFFORT_MIN_PCT_FTP);
  return plannedTss >= HARD_DAY_MIN_TSS || getWorkoutDurationS(efforts) >= HARD_DAY_MIN_EFFORT_S;
}

function summarizeDay({ date, workouts, unmatchedRides }: WeekDay, today: string): DaySummary {
  const statuses = workouts.map((workout) => getWorkoutStatus(workout, today));
  const rides = listAllRides({ workouts, unmatchedRides });
  const statusWithoutWorkout = rides.length > 0 ? 'unplanned' : 'rest';
  const plannedTss = getSum(workouts.map((workout) => getPlannedTss(workout.segments)));
  const segments = workouts.flatMap((workout) => workout.segments);
  return {
    date,
    status: WORKOUT_STATUSES.find((status) => statuses.includes(status)) ?? statusWithoutWorkout,
    plannedDurationS: getWorkoutDurationS(segments),
    plannedTss,
    isHard: isHardDay(segments, plannedTss),
    riddenDurationS: getSum(rides.map(({ durationS }) => durationS)),
    riddenTss: getSum(rides.map(({ tss }) => tss ?? 0)),
  };
}

/** A matched ride counts on its workout's day, also if it was ridden on another. */
export function summarizeDays(week: RiderWeek, today: string): DaySummary[] {
  return listWeekDays(week).map((weekDay) => summarizeDay(weekDay, today));
}

export function getWeekTotals(days: DaySummary[]): Omit<DaySummary, 'date' | 'status' | 'isHard'> {
  return {
    plannedDurationS: getSum(days.map((day) => day.plannedDurationS)),
    plannedTss: getSum(days.map((day) => day.plannedTss)),
    riddenDurationS: getSum(days.map((day) => day.riddenDurationS)),
    riddenTss: getSum(days.map((day) => day.riddenTss)),
  };
}
