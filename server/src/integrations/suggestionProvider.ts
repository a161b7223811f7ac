import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import type { Workout } from '@bunchline/core/contract/plans.ts';
import type { Ride } from '@bunchline/core/contract/rides.ts';
import type { SuggestionBasis, SuggestionContent } from '@bunchline/core/contract/suggestions.ts';

export type RecentRide = Pick<
  Ride,
  'localDate' | 'durationS' | 'tss' | 'powerZoneTimesS' | 'hrZoneTimesS'
>;

/** Holds no position and nothing that names the rider. */
export interface SuggestionInput {
  /** The day to advise on: today, or tomorrow once today's riding is done. */
  date: string;
  basis: SuggestionBasis;
  /** Of the last 6 weeks, oldest first. */
  rides: RecentRide[];
  ftpW: number | null;
  /** What is left to ride on `date`: empty on a rest day, and null without a published plan. */
  plannedWorkouts: Workout[] | null;
  nextRace: Pick<TeamEvent, 'name' | 'date'> | null;
}

export interface SuggestionProvider {
  /**
   * Must advise no more than `plannedWorkouts`, and nothing on fatigue while the basis is
   * provisional. `signal` aborts when the server stops waiting.
   */
  generateSuggestion: (input: SuggestionInput, signal: AbortSignal) => Promise<SuggestionContent>;
}
