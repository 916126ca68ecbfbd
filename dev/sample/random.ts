const MODULUS = 2 ** 31 - 1;

/** The Park-Miller generator, so that the scenery is the same on every run. */
export function seededRandom(seed: number): () => number {
  let state = 1 + Math.floor(Math.abs(Math.sin(seed)) * (MODULUS - 2));
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}
