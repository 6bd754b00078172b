import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { toCalendarDate } from '../../domain/calendarDate';
import type { BackgroundTask } from '../listeners';
import { environmentRead } from '../slices/sessionSlice';

/** Keeps the date and system language current: at midnight and on foreground. */
export function startEnvironmentUpdates(): BackgroundTask {
  return (dispatch, _getState, { appLifecycle, clock, device }) => {
    let cancelTimeout: (() => void) | undefined;

    function readEnvironment() {
      const nowMs = clock.getTimeMs();
      dispatch(
        environmentRead({
          today: toCalendarDate(nowMs),
          preferredLocales: device.getPreferredLocales().join(),
        }),
      );
      const midnightMs = startOfDay(addDays(nowMs, 1)).getTime();
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(
        readEnvironment,
        midnightMs - nowMs,
      );
    }

    readEnvironment();
    const unsubscribe = appLifecycle.subscribeToState(readEnvironment);
    return () => {
      unsubscribe();
      cancelTimeout?.();
    };
  };
}
