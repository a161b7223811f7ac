import { clampNumber } from '@bunchline/core/clampNumber.ts';
import type { SuggestionContent } from '@bunchline/core/contract/suggestions.ts';
import { addDaysToDate, countDaysBetween } from '@bunchline/core/localDate.ts';
import { getMean, getSum } from '@bunchline/core/statistics.ts';
import { getFormBand } from '@bunchline/core/training/form.ts';
import { getHardTimeS } from '#server/features/suggestions/basis.ts';
import type { SuggestionInput } from '#server/integrations/suggestionProvider.ts';

import { findFatigueWarning, RECOVERY_RIDE_DURATION_S } from './fatigue.ts';
import { formatDuration, formatIntensity, formatTsb } from './formatters.ts';
import { findImminentRace, type ImminentRace } from './race.ts';

const ENDURANCE_DURATION_S = { min: 45 * 60, max: 3 * 3600, step: 15 * 60 };
const HARD_TIME_PCT_RANGE = { min: 8, max: 25 };
const MIN_HARD_DAY = { tss: 150, hardTimeS: 20 * 60 };
const MIN_BREAK_DAY_COUNT = 10;

function suggestRecoveryRide({ ftpW }: SuggestionInput, reason: string): SuggestionContent {
  return {
    title: `Spin easily for ${formatDuration(RECOVERY_RIDE_DURATION_S)}`,
    text: `Stay on flat roads at ${formatIntensity('recovery', ftpW)}. ${reason}`,
  };
}

/** The ride is about as long as the rider's recent ones. */
function suggestEnduranceRide({ rides, ftpW }: SuggestionInput, reason: string): SuggestionContent {
  const { min, max, step } = ENDURANCE_DURATION_S;
  const meanDurationS = getMean(rides.map(({ durationS }) => durationS)) ?? min;
  const durationS = clampNumber(Math.round(meanDurationS / step) * step, min, max);
  return {
    title: `Ride steadily for ${formatDuration(durationS)}`,
    text: `Keep to ${formatIntensity('endurance', ftpW)}, on the climbs too. ${reason}`,
  };
}

function isAfterHardDay({ date, rides }: SuggestionInput): boolean {
  const dayRides = rides.filter(({ localDate }) => localDate === addDaysToDate(date, -1));
  return (
    getSum(dayRides.map(({ tss }) => tss ?? 0)) >= MIN_HARD_DAY.tss ||
    getHardTimeS(dayRides) >= MIN_HARD_DAY.hardTimeS
  );
}

/** Returns a sentence for the rider, unless the day suits intervals. */
function findReasonToAvoidIntervals(input: SuggestionInput): string | undefined {
  const { tsb, hardTimePct, isProvisional } = input.basis;
  const lastRide = input.rides.at(-1);
  if (!lastRide) {
    return 'There are no rides from the last six weeks to go on, so start gently.';
  }
  const daysSinceRide = countDaysBetween(lastRide.localDate, input.date);
  if (daysSinceRide >= MIN_BREAK_DAY_COUNT) {
    return `It’s ${daysSinceRide} days since your last ride, so ease back in before you go hard.`;
  }
  if (hardTimePct === null) {
    return 'Without power or heart rate zones there’s no telling how hard you’ve been riding, so steady is the safe choice.';
  }
  if (isProvisional) {
    return 'Your form figures are still settling, and regular steady rides are the best base.';
  }
  if (isAfterHardDay(input)) {
    return 'Your last day on the bike was a hard one, and an easier day lets it sink in.';
  }
  if (hardTimePct > HARD_TIME_PCT_RANGE.max) {
    return `You spent ${Math.round(hardTimePct)}% of the last six weeks’ riding in zone 4 or above. More easy hours will make the hard ones count.`;
  }
  if (getFormBand(tsb) === 'building') {
    return `With form at ${formatTsb(tsb)}, you’re too tired for good intervals, but steady riding keeps the fitness coming.`;
  }
  return undefined;
}

function suggestIntervals({ basis, ftpW }: SuggestionInput): SuggestionContent {
  const { tsb, hardTimePct } = basis;
  if (hardTimePct !== null && hardTimePct < HARD_TIME_PCT_RANGE.min) {
    return {
      title: 'Ride 3 × 8 min at threshold',
      text: `Warm up, then ride each at ${formatIntensity('threshold', ftpW)}, with 4 min easy between. You spent ${Math.round(hardTimePct)}% of the last six weeks’ riding in zone 4 or above, so a little intensity will go a long way.`,
    };
  }
  if (getFormBand(tsb) === 'neutral') {
    return {
      title: 'Ride 2 × 15 min at sweet spot',
      text: `Warm up, then ride each at ${formatIntensity('sweetSpot', ftpW)}, with 5 min easy between. With form at ${formatTsb(tsb)}, you can take on solid work and recover from it quickly.`,
    };
  }
  return {
    title: 'Ride 5 × 4 min hard',
    text: `Warm up well, then ride each at ${formatIntensity('vo2Max', ftpW)}, with 4 min easy between. With form at ${formatTsb(tsb)}, you’re fresh enough to get the most from them.`,
  };
}

function suggestTaper(input: SuggestionInput, race: ImminentRace): SuggestionContent {
  const raceClause = `${race.name} is on ${race.weekday}`;
  if (race.dayCount === 1) {
    return {
      title: 'Open your legs for 45 min',
      text: `Ride easily, with 3 × 1 min at ${formatIntensity('vo2Max', input.ftpW)}. ${raceClause}, and a few short efforts wake the legs without tiring them.`,
    };
  }
  if (race.dayCount === 2 || findReasonToAvoidIntervals(input) !== undefined) {
    return suggestRecoveryRide(input, `${raceClause}, too soon for more training to help.`);
  }
  return {
    title: 'Ride a short, sharp hour',
    text: `Include 3 × 4 min at ${formatIntensity('threshold', input.ftpW)} and keep the rest easy. ${raceClause}, so cut the hours and keep some speed.`,
  };
}

/** For a day in a week without a published plan. */
export function suggestForUnplannedDay(input: SuggestionInput): SuggestionContent {
  const race = findImminentRace(input);
  if (race?.dayCount === 0) {
    return {
      title: 'Warm up for 20 min, then race',
      text: `Build up to ${formatIntensity('endurance', input.ftpW)}, add two short bursts, and finish ten minutes before the start. Save everything else for ${race.name}.`,
    };
  }
  const warning = findFatigueWarning(input.basis);
  if (warning) {
    return warning.recommendation === 'rest'
      ? {
          title: 'Take a day off the bike',
          text: `${warning.reason} Eat well and get an early night.`,
        }
      : suggestRecoveryRide(input, warning.reason);
  }
  if (race) {
    return suggestTaper(input, race);
  }
  const reason = findReasonToAvoidIntervals(input);
  return reason === undefined ? suggestIntervals(input) : suggestEnduranceRide(input, reason);
}
