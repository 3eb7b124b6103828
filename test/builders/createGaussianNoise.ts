const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Repeatable samples of the standard normal distribution (Lehmer generator, Box-Muller transform). */
export function createGaussianNoise(seed = 1): () => number {
  let state = seed;
  function getUniformSample(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  // The first output of a small seed is close to 0.
  getUniformSample();
  return () =>
    Math.sqrt(-2 * Math.log(getUniformSample())) * Math.cos(2 * Math.PI * getUniformSample());
}
