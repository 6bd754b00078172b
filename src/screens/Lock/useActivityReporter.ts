import { useCallback, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { recordActivity } from '../../store/thunks/lock';

const THROTTLE_INTERVAL_MS = 1000;

/** Returns a function to call on every input event. It is throttled. */
export function useActivityReporter(): () => void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const nextReportUptimeMs = useRef(0);

  return useCallback(() => {
    const uptimeMs = clock.getUptimeMs();
    if (uptimeMs >= nextReportUptimeMs.current) {
      nextReportUptimeMs.current = uptimeMs + THROTTLE_INTERVAL_MS;
      dispatch(recordActivity());
    }
  }, [clock, dispatch]);
}
