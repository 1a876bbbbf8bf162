const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers in (0, 1). One positive integer `seed` gives one sequence. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
