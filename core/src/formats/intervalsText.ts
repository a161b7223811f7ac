import type { Workout } from '#core/contract/plans.ts';

/** "40s", "10m" or "1h2m30s". */
function writeDuration(durationS: number): string {
  const countsByUnit = {
    h: Math.floor(durationS / 3600),
    m: Math.floor(durationS / 60) % 60,
    s: durationS % 60,
  };
  return Object.entries(countsByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count}${unit}`)
    .join('');
}

/**
 * Writes the steps in the syntax of Intervals.icu's workout builder. Title, note and labels are
 * omitted, because the syntax has no escaping: "200m sprint" would be read as a duration.
 */
export function writeIntervalsText({ segments }: Workout): string {
  return segments
    .map(({ durationS, targetPctFtp }) => `- ${writeDuration(durationS)} ${targetPctFtp}%\n`)
    .join('');
}
