import { minBy } from 'es-toolkit/array';
import type { Clock } from '../../src/services/Clock';

export interface FakeClock extends Clock {
  /** Lets time pass, and runs the timeouts that become due, in order. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock only, as the user or a sleeping device does. */
  setTime(timeMs: number): void;
}

/** 08:00 local time on 10 January 2027, before that day's reminders fire. */
const DEFAULT_TIME_MS = new Date(2027, 0, 10, 8).getTime();

export function createFakeClock(startTimeMs = DEFAULT_TIME_MS): FakeClock {
  let uptimeMs = 0;
  let bootTimeMs = startTimeMs;
  const timeouts = new Set<{ dueUptimeMs: number; callback: () => void }>();

  return {
    getTimeMs: () => bootTimeMs + uptimeMs,
    getUptimeMs: () => uptimeMs,
    scheduleTimeout(callback, delayMs) {
      const timeout = { dueUptimeMs: uptimeMs + delayMs, callback };
      timeouts.add(timeout);
      return () => void timeouts.delete(timeout);
    },
    advanceTime(durationMs) {
      const endUptimeMs = uptimeMs + durationMs;
      for (;;) {
        const next = minBy([...timeouts], timeout => timeout.dueUptimeMs);
        if (!next || next.dueUptimeMs > endUptimeMs) {
          break;
        }
        timeouts.delete(next);
        uptimeMs = Math.max(uptimeMs, next.dueUptimeMs);
        next.callback();
      }
      uptimeMs = endUptimeMs;
    },
    setTime(timeMs) {
      bootTimeMs = timeMs - uptimeMs;
    },
  };
}
