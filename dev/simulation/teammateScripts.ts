const CYCLE_DURATION_S = 360;
const TUNNEL = { startS: 20, endS: 130 };
const PUNCTURE = { startS: 60, endS: 180 };
/** Added to the group's speed by a rider who is behind. */
const CHASE_SPEED_MS = 7;

type Incident = 'puncture' | 'tunnel';

export interface TeammateScript {
  email: string;
  /** The rider's usual distance ahead of the middle of the group. */
  offsetM: number;
  incident?: Incident;
}

export const TEAMMATE_SCRIPTS: TeammateScript[] = [
  { email: 'rider2@example.test', offsetM: 130 },
  { email: 'rider3@example.test', offsetM: 70 },
  { email: 'rider4@example.test', offsetM: -30, incident: 'puncture' },
  { email: 'rider5@example.test', offsetM: 30, incident: 'tunnel' },
  { email: 'rider6@example.test', offsetM: -70 },
  { email: 'rider10@example.test', offsetM: -130 },
];

export interface Motion {
  distanceM: number;
  speedMs: number;
}

function isDuring({ startS, endS }: typeof TUNNEL, timeS: number): boolean {
  const cycleS = timeS % CYCLE_DURATION_S;
  return cycleS >= startS && cycleS < endS;
}

export function isInTunnel({ incident }: TeammateScript, timeS: number): boolean {
  return incident === 'tunnel' && isDuring(TUNNEL, timeS);
}

/** Returns a rider's motion `stepS` after they were at `distanceM`. */
export function advanceTeammate(
  { offsetM, incident }: TeammateScript,
  distanceM: number,
  group: Motion,
  { timeS, stepS }: { timeS: number; stepS: number },
): Motion {
  const motionInGroup = { ...group, distanceM: Math.max(0, group.distanceM + offsetM) };
  if (incident !== 'puncture' || timeS % CYCLE_DURATION_S < PUNCTURE.startS) {
    return motionInGroup;
  }
  const speedMs = isDuring(PUNCTURE, timeS) ? 0 : group.speedMs + CHASE_SPEED_MS;
  const motion = { distanceM: distanceM + speedMs * stepS, speedMs };
  return motion.distanceM < motionInGroup.distanceM ? motion : motionInGroup;
}
