import fc from 'fast-check';

/** Mostly a value in the range; sometimes missing, tiny, huge or NaN. */
function createArbitraryReading(min: number, max: number) {
  return fc.oneof(
    { weight: 6, arbitrary: fc.nat(1e9).map((step) => min + ((max - min) * step) / 1e9) },
    { weight: 1, arbitrary: fc.constantFrom(undefined, null) },
    { weight: 1, arbitrary: fc.double() },
  );
}

const arbitrarySecond = fc.record({
  pauseS: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1, 40),
  lat: createArbitraryReading(45, 45.0005),
  lon: createArbitraryReading(-0.0002, 0.0002),
  altM: createArbitraryReading(-50, 200),
  speedMs: createArbitraryReading(0, 20),
  powerW: createArbitraryReading(0, 1200),
  hr: createArbitraryReading(60, 200),
  cad: createArbitraryReading(0, 120),
});

/** Unsanitized samples with increasing `t`, pauses, dropouts and outliers. */
export const arbitraryRawSamples = fc
  .array(arbitrarySecond, { minLength: 1, size: 'medium' })
  .map((seconds) => {
    let t = -1;
    return seconds.map(({ pauseS, ...readings }) => {
      t += 1 + pauseS;
      return { t, ...readings };
    });
  });
