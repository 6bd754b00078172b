export interface Clock {
  /** Returns wall-clock epoch milliseconds, which the user can change. */
  getTimeMs(): number;
  /** Returns milliseconds that never decrease, but may pause during sleep. */
  getUptimeMs(): number;
  /** Returns a function that cancels the timeout. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  scheduleTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
