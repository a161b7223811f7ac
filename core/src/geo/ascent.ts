/**
 * The ascent up to each altitude of a series, with hysteresis. A climb starts `thresholdM` above the
 * last minimum, counts in full from that minimum, and ends `thresholdM` below its maximum.
 */
export function accumulateAscentM(altitudesM: Float64Array, thresholdM: number): Float64Array {
  const ascentsM = new Float64Array(altitudesM.length);
  let ascentM = 0;
  let isClimbing = false;
  // The maximum of the current climb, or the minimum since the last climb.
  let extremeM = altitudesM[0] ?? 0;

  for (let index = 0; index < altitudesM.length; index += 1) {
    const altitudeM = altitudesM[index] ?? 0;
    const changeM = altitudeM - extremeM;
    if (isClimbing ? changeM > 0 : changeM >= thresholdM) {
      ascentM += changeM;
      extremeM = altitudeM;
      isClimbing = true;
    } else if (isClimbing ? changeM <= -thresholdM : changeM < 0) {
      extremeM = altitudeM;
      isClimbing = false;
    }
    ascentsM[index] = ascentM;
  }
  return ascentsM;
}

export function sumAscentM(altitudesM: Float64Array, thresholdM: number): number {
  return accumulateAscentM(altitudesM, thresholdM).at(-1) ?? 0;
}
