import { useCallback } from 'react';
import { useThrottle } from '../../hooks/useThrottle';
import { useAppDispatch } from '../../store/hooks';
import { recordActivity } from '../../store/thunks/lock';

const THROTTLE_INTERVAL_MS = 1000;

/** Returns a function to call on every input event. It is throttled. */
export function useActivityReporter(): () => void {
  const dispatch = useAppDispatch();
  const runThrottled = useThrottle(THROTTLE_INTERVAL_MS);
  return useCallback(
    () => runThrottled(() => dispatch(recordActivity())),
    [dispatch, runThrottled],
  );
}
