/** Half of each is round too, for the middle gridline. */
const ROUND_FACTORS = [1, 2, 3, 4, 6, 8];

/** Returns the smallest round number that is at least `largestValue`. */
export function getAxisMaximum(largestValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(largestValue, 1)));
  const factor = ROUND_FACTORS.find(
    candidate => candidate * magnitude >= largestValue,
  );
  return (factor ?? 10) * magnitude;
}
