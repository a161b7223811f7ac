export interface Random {
  /** Uniform in [min, max). */
  getUniform: (min: number, max: number) => number;
  /** Approximately normal, with mean 0 and standard deviation 1. */
  getNormal: () => number;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park–Miller generator: one seed gives the same numbers on every JavaScript engine. */
export function createRandom(seed: number): Random {
  // Scrambled, because consecutive seeds would otherwise start with almost equal numbers.
  let state = ((Math.imul(seed + 1, 0x9e3779b1) >>> 0) % (MODULUS - 1)) + 1;

  function getUniform(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  return { getUniform, getNormal: () => getUniform(-1, 1) + getUniform(-1, 1) + getUniform(-1, 1) };
}

/** Returns a function that yields one value per second of noise that drifts over `memoryS`. */
export function createDriftingNoise(
  random: Random,
  standardDeviation: number,
  memoryS: number,
): () => number {
  const correlation = Math.exp(-1 / memoryS);
  const stepDeviation = standardDeviation * Math.sqrt(1 - correlation ** 2);
  let value = 0;
  return () => {
    value = correlation * value + stepDeviation * random.getNormal();
    return value;
  };
}
