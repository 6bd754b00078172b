import { clamp } from 'es-toolkit/math';
import { z } from 'zod';
import type { Clock } from '../services/Clock';
import type { Services } from '../services/Services';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;
const STORAGE_KEY = 'lock.lockout';

export interface Lockout {
  /** Wrong passwords since the last success or the last lockout. */
  failureCount: number;
  /** In uptime, so that changing the clock does not end the lockout. */
  endUptimeMs: number;
}

export const NO_LOCKOUT: Lockout = { failureCount: 0, endUptimeMs: 0 };

/** Uptime restarts with the process, so storage holds the wall-clock time. */
const storedLockoutSchema = z.object({
  failureCount: z.int(),
  endTimeMs: z.number(),
});

export function getRemainingMs(lockout: Lockout, clock: Clock): number {
  return Math.max(0, lockout.endUptimeMs - clock.getUptimeMs());
}

export function addFailure(lockout: Lockout, clock: Clock): Lockout {
  const failureCount = lockout.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { ...NO_LOCKOUT, failureCount }
    : {
        failureCount: 0,
        endUptimeMs: clock.getUptimeMs() + LOCKOUT_DURATION_MS,
      };
}

export async function readLockout({
  clock,
  settingsStorage,
}: Services): Promise<Lockout> {
  const json = await settingsStorage.getItem(STORAGE_KEY);
  if (json === null) {
    return NO_LOCKOUT;
  }
  const { failureCount, endTimeMs } = storedLockoutSchema.parse(
    JSON.parse(json),
  );
  // The upper bound applies when the clock was moved back.
  const remainingMs = clamp(
    endTimeMs - clock.getTimeMs(),
    0,
    LOCKOUT_DURATION_MS,
  );
  return { failureCount, endUptimeMs: clock.getUptimeMs() + remainingMs };
}

export function writeLockout(
  { clock, settingsStorage }: Services,
  lockout: Lockout,
): Promise<void> {
  const remainingMs = getRemainingMs(lockout, clock);
  return settingsStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({
      failureCount: lockout.failureCount,
      endTimeMs: remainingMs > 0 ? clock.getTimeMs() + remainingMs : 0,
    }),
  );
}
