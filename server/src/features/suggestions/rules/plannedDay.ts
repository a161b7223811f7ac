import type { Segment, Workout } from '@bunchline/core/contract/plans.ts';
import type { SuggestionContent } from '@bunchline/core/contract/suggestions.ts';
import { getFormBand, type FormBand } from '@bunchline/core/training/form.ts';
import { getPlannedIntensityFactor, getWorkoutDurationS } from '@bunchline/core/workouts/totals.ts';
import type { SuggestionInput } from '#server/integrations/suggestionProvider.ts';

import { findFatigueWarning, RECOVERY_RIDE_DURATION_S } from './fatigue.ts';
import {
  formatDuration,
  formatIntensity,
  formatTarget,
  formatTsb,
  MAX_RECOVERY_PCT_FTP,
} from './formatters.ts';
import { findImminentRace } from './race.ts';

/** Each completes "With form at −12, …". */
const ADVICE_BY_FORM_BAND: Record<FormBand, string> = {
  veryFresh: 'it may feel easy at first. Hold the targets anyway.',
  fresh: 'you should have good legs. Use them to hit the targets, not to beat them.',
  neutral: 'you’re recovered enough to do it well.',
  building: 'your legs may be heavy at first. Warm up patiently and add nothing extra.',
  overreaching: 'stop early if the targets are out of reach.',
};

function suggestRestDay(input: SuggestionInput): SuggestionContent {
  const race = findImminentRace(input);
  if (race?.dayCount === 0) {
    return {
      title: 'No training on race day',
      text: `Your coach has kept the day free for ${race.name}. If you’re racing, eat well three hours before the start and save your legs for it.`,
    };
  }
  const usualReason = race
    ? `It helps you reach ${race.name} fresh on ${race.weekday}.`
    : 'It’s part of the plan, so don’t use it to catch up on missed riding.';
  return {
    title: 'Take the rest day',
    text: `Your coach has planned a day off. ${findFatigueWarning(input.basis)?.reason ?? usualReason}`,
  };
}

function getReasonToFollowPlan(input: SuggestionInput): string {
  const { tsb, isProvisional } = input.basis;
  const race = findImminentRace(input);
  if (race) {
    return `${race.name} is on ${race.weekday}, so add nothing extra.`;
  }
  if (isProvisional) {
    return 'Your form figures are still settling, so your coach’s plan is the best guide.';
  }
  return `With form at ${formatTsb(tsb)}, ${ADVICE_BY_FORM_BAND[getFormBand(tsb)]}`;
}

function describeSegments(segments: Segment[], ftpW: number | null): string {
  const peakPctFtp = Math.max(...segments.map(({ targetPctFtp }) => targetPctFtp));
  return `That’s ${formatDuration(getWorkoutDurationS(segments))}, with nothing above ${formatTarget(peakPctFtp, ftpW)}.`;
}

function isHarderThanRecovery(segments: Segment[]): boolean {
  return Math.round((getPlannedIntensityFactor(segments) ?? 0) * 100) > MAX_RECOVERY_PCT_FTP;
}

/** Advises the coach's `workouts`, a ride that is no longer and easier, or rest. */
export function suggestForPlannedDay(
  input: SuggestionInput,
  workouts: Workout[],
): SuggestionContent {
  const [firstWorkout] = workouts;
  if (!firstWorkout) {
    return suggestRestDay(input);
  }
  const name = workouts.length > 1 ? `your ${workouts.length} workouts` : `“${firstWorkout.title}”`;
  const segments = workouts.flatMap((workout) => workout.segments);
  const isRaceDay = findImminentRace(input)?.dayCount === 0;
  const warning = isRaceDay ? undefined : findFatigueWarning(input.basis);

  if (warning?.recommendation === 'rest') {
    return {
      title: `Rest instead of ${name}`,
      text: `${warning.reason} Tell your coach, who can rearrange the week.`,
    };
  }
  if (warning && isHarderThanRecovery(segments)) {
    const durationS = Math.min(RECOVERY_RIDE_DURATION_S, getWorkoutDurationS(segments));
    return {
      title: `Swap ${name} for an easy spin`,
      text: `Ride ${formatDuration(durationS)} at ${formatIntensity('recovery', input.ftpW)}, and tell your coach. ${warning.reason}`,
    };
  }
  const reason = warning ? `Keep it that easy. ${warning.reason}` : getReasonToFollowPlan(input);
  return {
    title: `Ride ${name} as planned`,
    text: `${describeSegments(segments, input.ftpW)} ${reason}`,
  };
}
