/** Returns a repeatable generator of values from 0 to <1 (Park-Miller). */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 12345) % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}
