import { getTargetPowerW } from '@bunchline/core/workouts/targets.ts';

/** `description` is for a rider without an FTP. */
const INTENSITIES = {
  recovery: { minPctFtp: 45, maxPctFtp: 55, description: 'a very easy pace' },
  endurance: { minPctFtp: 60, maxPctFtp: 72, description: 'a pace at which you can chat' },
  sweetSpot: { minPctFtp: 88, maxPctFtp: 93, description: 'a firm, controlled effort' },
  threshold: { minPctFtp: 95, maxPctFtp: 102, description: 'your best one-hour pace' },
  vo2Max: { minPctFtp: 108, maxPctFtp: 115, description: 'the hardest pace you can repeat' },
};

export const MAX_RECOVERY_PCT_FTP = INTENSITIES.recovery.maxPctFtp;

const weekdayFormat = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });

/** A no-break space keeps the unit on the line of its number. */
export function formatTarget(targetPctFtp: number, ftpW: number | null): string {
  return ftpW === null
    ? `${targetPctFtp}% of FTP`
    : `${getTargetPowerW(targetPctFtp, ftpW)}\u00A0W`;
}

/** Completes "Ride at …". */
export function formatIntensity(intensity: keyof typeof INTENSITIES, ftpW: number | null): string {
  const { minPctFtp, maxPctFtp, description } = INTENSITIES[intensity];
  if (ftpW === null) {
    return description;
  }
  return `${getTargetPowerW(minPctFtp, ftpW)}–${formatTarget(maxPctFtp, ftpW)}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(Math.round(durationS / 60), 1);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** "+8", "0" or "−12". */
export function formatTsb(tsb: number): string {
  const roundedTsb = Math.round(tsb);
  return roundedTsb > 0 ? `+${roundedTsb}` : String(roundedTsb).replace('-', '−');
}

export function formatWeekday(date: string): string {
  return weekdayFormat.format(new Date(date));
}
