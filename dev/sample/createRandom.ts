/** Returns a seeded generator of integers from 0 up to, not including, a limit. */
export function createRandom(seed: number): (limit: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return limit => {
    state = (state * 48271) % modulus;
    return Math.floor((state / modulus) * limit);
  };
}
