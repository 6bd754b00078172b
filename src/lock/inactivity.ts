import type { Clock } from '../services/Clock';

/** A time server's correction stays below this. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5000;

/** One moment on both clocks. */
export interface Timestamp {
  timeMs: number;
  uptimeMs: number;
}

export function readTimestamp(clock: Clock): Timestamp {
  return { timeMs: clock.getTimeMs(), uptimeMs: clock.getUptimeMs() };
}

/**
 * Uptime may pause during sleep and the wall clock can be changed, so the
 * longer duration counts. A rollback could hide a sleep of any length, and
 * therefore counts as a timeout.
 */
export function hasTimedOut(
  lastActivity: Timestamp,
  now: Timestamp,
  timeoutMinutes: number,
): boolean {
  const elapsedTimeMs = now.timeMs - lastActivity.timeMs;
  const elapsedUptimeMs = now.uptimeMs - lastActivity.uptimeMs;
  return (
    elapsedUptimeMs - elapsedTimeMs > CLOCK_ROLLBACK_TOLERANCE_MS ||
    Math.max(elapsedTimeMs, elapsedUptimeMs) >= timeoutMinutes * 60_000
  );
}
