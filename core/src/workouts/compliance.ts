const TOLERANCE_RATIO = 0.05;
/** At a recovery target, 5% is less than the variation between pedal strokes. */
const MIN_TOLERANCE_W = 10;

export type Compliance = 'below' | 'within' | 'above';

export function getCompliance(powerW: number, targetPowerW: number): Compliance {
  const toleranceW = Math.max(targetPowerW * TOLERANCE_RATIO, MIN_TOLERANCE_W);
  if (Math.abs(powerW - targetPowerW) <= toleranceW) {
    return 'within';
  }
  return powerW < targetPowerW ? 'below' : 'above';
}
