import { useCallback, useRef } from 'react';
import { useServices } from '../services/ServicesContext';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns a function that runs `action` unless it ran one within `intervalMs`.
 * The default interval drops the second press of a double tap.
 */
export function useThrottle(intervalMs = DOUBLE_TAP_INTERVAL_MS) {
  const { clock } = useServices();
  const nextUptimeMs = useRef(0);

  return useCallback(
    (action: () => void) => {
      const uptimeMs = clock.getUptimeMs();
      if (uptimeMs >= nextUptimeMs.current) {
        nextUptimeMs.current = uptimeMs + intervalMs;
        action();
      }
    },
    [clock, intervalMs],
  );
}
