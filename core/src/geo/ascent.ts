/**
 * The ascent up to each altitude of a series, with hysteresis. A climb starts `thresholdM` above the
 * last minimum, counts in full from that minimum, and ends `thresholdM` below its maximum.
 */
export function accumulateAscentM(altitudesM: readonly number[], thresholdM: number): number[] {
  let ascentM = 0;
  let isClimbing = false;
  // The maximum of the current climb, or the minimum since the last climb.
  let extremeM = altitudesM[0] ?? 0;

  return altitudesM.map((altitudeM) => {
    const changeM = altitudeM - extremeM;
    if (isClimbing ? changeM > 0 : changeM >= thresholdM) {
      ascentM += changeM;
      extremeM = altitudeM;
      isClimbing = true;
    } else if (isClimbing ? changeM <= -thresholdM : changeM < 0) {
      extremeM = altitudeM;
      isClimbing = false;
    }
    return ascentM;
  });
}

export function sumAscentM(altitudesM: readonly number[], thresholdM: number): number {
  return accumulateAscentM(altitudesM, thresholdM).at(-1) ?? 0;
}
