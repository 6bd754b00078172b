import { useEffect, useReducer } from 'react';
import { getRemainingMs } from '../../lock/lockout';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';

/** Returns the seconds until a password is accepted again, and counts down. */
export function useLockoutSeconds(): number {
  const { clock } = useServices();
  const lockout = useAppSelector(state => state.lock.lockout);
  const [tickCount, incrementTickCount] = useReducer(count => count + 1, 0);
  const remainingMs = getRemainingMs(lockout, clock);

  useEffect(
    () =>
      remainingMs > 0
        ? clock.scheduleTimeout(incrementTickCount, remainingMs % 1000 || 1000)
        : undefined,
    [clock, remainingMs, tickCount],
  );

  return Math.ceil(remainingMs / 1000);
}
