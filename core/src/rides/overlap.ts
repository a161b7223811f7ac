import type { Ride } from '#core/contract/rides.ts';

import { getTotalDurationS, intersectIntervals, type TimerInterval } from './timerIntervals.ts';

const MIN_OVERLAP_PCT = 80;
const MIN_SIMILAR_DURATION_PCT = 90;

export interface RideCoverage extends Pick<Ride, 'source' | 'durationS'> {
  /** In Unix time, ascending. A ride during another's pause does not overlap it. */
  timerIntervals: TimerInterval[];
  powerDurationS: number;
}

export interface RideGroup<Member> {
  countedRide: Member;
  duplicates: Member[];
}

function isSameRide(first: RideCoverage, second: RideCoverage): boolean {
  const overlapS = getTotalDurationS(
    intersectIntervals(first.timerIntervals, second.timerIntervals),
  );
  return overlapS * 100 >= Math.min(first.durationS, second.durationS) * MIN_OVERLAP_PCT;
}

/** Longest first, and a recorded ride before an equally long import. */
function compareRides(a: RideCoverage, b: RideCoverage): number {
  return (
    b.durationS - a.durationS || Number(b.source === 'recorded') - Number(a.source === 'recorded')
  );
}

function selectCountedRide<Member extends RideCoverage>(
  longestRide: Member,
  rides: Member[],
): Member {
  return rides
    .filter((ride) => ride.durationS * 100 >= longestRide.durationS * MIN_SIMILAR_DURATION_PCT)
    .filter((ride) => isSameRide(ride, longestRide))
    .reduce((best, ride) => (ride.powerDurationS > best.powerDurationS ? ride : best), longestRide);
}

/** Groups the recordings of each ride. The order of `rides` decides only between equal ones. */
export function groupOverlappingRides<Member extends RideCoverage>(
  rides: readonly Member[],
): RideGroup<Member>[] {
  const groups: RideGroup<Member>[] = [];
  let ungroupedRides = [...rides].sort(compareRides);
  while (ungroupedRides[0]) {
    const countedRide = selectCountedRide(ungroupedRides[0], ungroupedRides);
    const otherRides = ungroupedRides.filter((ride) => ride !== countedRide);
    const duplicates = otherRides.filter((ride) => isSameRide(ride, countedRide));
    groups.push({ countedRide, duplicates });
    ungroupedRides = otherRides.filter((ride) => !duplicates.includes(ride));
  }
  return groups;
}
