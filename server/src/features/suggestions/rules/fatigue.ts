import type { SuggestionBasis } from '@bunchline/core/contract/suggestions.ts';
import { getFormBand } from '@bunchline/core/training/form.ts';

import { formatTsb } from './formatters.ts';

const MAX_DAYS_SINCE_REST = 6;
const MAX_RAMP_RATE = 8;
const MAX_MONOTONY = 2;
/** Below this ATL, identical days are too light to need variety. */
const MIN_MONOTONOUS_ATL = 30;

export const RECOVERY_RIDE_DURATION_S = 45 * 60;

interface FatigueWarning {
  recommendation: 'rest' | 'recoveryRide';
  /** A sentence for the rider. */
  reason: string;
}

/** Returns the most serious sign of fatigue. Provisional form gives none. */
export function findFatigueWarning(basis: SuggestionBasis): FatigueWarning | undefined {
  const { isProvisional, tsb, atl, daysSinceRest, rampRate, monotony } = basis;
  if (isProvisional) {
    return undefined;
  }
  if (getFormBand(tsb) === 'overreaching') {
    return {
      recommendation: 'rest',
      reason: `Your form is down to ${formatTsb(tsb)}, and more work now would add fatigue without adding fitness.`,
    };
  }
  if (daysSinceRest > MAX_DAYS_SINCE_REST) {
    return {
      recommendation: 'rest',
      reason: `You’ve trained ${daysSinceRest} days in a row, and it’s on the days off that you get stronger.`,
    };
  }
  if (rampRate > MAX_RAMP_RATE) {
    return {
      recommendation: 'recoveryRide',
      reason: `Your fitness has climbed ${Math.round(rampRate)} points in a week, faster than most riders can absorb.`,
    };
  }
  if (monotony !== null && monotony > MAX_MONOTONY && atl >= MIN_MONOTONOUS_ATL) {
    return {
      recommendation: 'recoveryRide',
      reason: 'Your last seven days were much alike, with too few easy ones to recover on.',
    };
  }
  return undefined;
}
