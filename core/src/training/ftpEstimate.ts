import type { RidePowerBest } from '#core/contract/rides.ts';
import { PROFILE_RANGES } from '#core/contract/users.ts';

/** The share of the best power over a duration in seconds that a rider can hold for an hour. */
const FTP_FRACTIONS_BY_DURATION_S = new Map([
  [1200, 0.95],
  [3600, 1],
]);
/** A smaller gain is within a power meter's error. */
const MIN_GAIN_PCT = 2;

interface FtpEstimate {
  ftpW: number;
  basis: RidePowerBest;
}

/** Never proposes a lower FTP, because a best is only a lower bound on what the rider can do. */
export function findHigherFtp(
  bests: readonly RidePowerBest[],
  currentFtpW: number | null,
): FtpEstimate | undefined {
  const { min, max } = PROFILE_RANGES.ftpW;
  const minFtpW = currentFtpW === null ? min : (currentFtpW * (100 + MIN_GAIN_PCT)) / 100;
  return bests
    .flatMap((basis) => {
      const fraction = FTP_FRACTIONS_BY_DURATION_S.get(basis.durationS);
      return fraction ? { ftpW: Math.round(basis.watts * fraction), basis } : [];
    })
    .sort((first, second) => second.ftpW - first.ftpW)
    .find(({ ftpW }) => ftpW >= minFtpW && ftpW <= max);
}
