const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with each consecutive failure. `failureCount` starts at 1. */
export function getBackoffMs(
  firstDelayMs: number,
  failureCount: number,
): number {
  return Math.min(firstDelayMs * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
