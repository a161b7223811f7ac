import { getPowerZoneIndex } from '#core/training/zones.ts';

export function getTargetPowerW(targetPctFtp: number, ftpW: number): number {
  return Math.round((targetPctFtp * ftpW) / 100);
}

/** Returns 0 for Z1 to 6 for Z7. */
export function getTargetZoneIndex(targetPctFtp: number): number {
  return getPowerZoneIndex(targetPctFtp, 100);
}
