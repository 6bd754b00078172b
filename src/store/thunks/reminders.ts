import { createCoalescedRunner } from '../../reminders/createCoalescedRunner';
import {
  updateReminders,
  type ReminderInput,
} from '../../reminders/updateReminders';
import { logFailure } from '../../services/logFailure';
import { subscribeToActions, type BackgroundTask } from '../listeners';
import { selectLicenses } from '../selectors/library';
import { selectLicensesByName } from '../selectors/list';
import { selectIsLocked, selectIsLockEnabled } from '../selectors/lock';
import { selectLocale, selectStatusThresholds } from '../selectors/session';
import {
  permissionStatusRead,
  schedulingFailed,
  schedulingSucceeded,
} from '../slices/remindersSlice';
import type { AppThunk, RootState } from '../store';

/** Keeps planning out of the save and the screen transition that follows it. */
export const LICENSE_CHANGE_DELAY_MS = 500;

function selectReminderInput(state: RootState): ReminderInput {
  const { expiryLeadDays, updateLeadDays, lockEnabled } = state.settings;
  return {
    licenses: selectLicensesByName(state),
    leadDays: { expiry: expiryLeadDays, updates: updateLeadDays },
    locale: selectLocale(state),
    lockEnabled,
  };
}

function subscribeToSelectors(
  selectors: ((state: RootState) => unknown)[],
  effect: () => void,
): BackgroundTask {
  return subscribeToActions(
    (_action, state, previousState) =>
      selectors.some(select => select(previousState) !== select(state)),
    effect,
  );
}

/** Schedules the reminders, and asks for permission once there is one. */
function scheduleReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const status = await services.reminders.getPermissionStatus();
    dispatch(permissionStatusRead(status));
    const hasReminders = await updateReminders(
      services,
      selectReminderInput(getState()),
      status === 'granted',
    );
    // On the lock screen, the prompt would compete with the biometric prompt.
    const canPrompt = status === 'notDetermined' && !selectIsLocked(getState());
    if (hasReminders && canPrompt) {
      const answer = await services.reminders.requestPermission();
      dispatch(permissionStatusRead(answer));
      if (answer === 'granted') {
        await updateReminders(services, selectReminderInput(getState()), true);
      }
    }
  };
}

/** Keeps the system's notifications in step with the library and settings. */
export function startReminders(): BackgroundTask {
  return (dispatch, getState, { appLifecycle, clock, logger, reminders }) => {
    let mayHaveDeliveredNames = !selectIsLockEnabled(getState());
    let cancelDelayedRun: (() => void) | undefined;

    async function runUpdate() {
      const lockEnabled = selectIsLockEnabled(getState());
      mayHaveDeliveredNames ||= !lockEnabled;
      try {
        if (lockEnabled && mayHaveDeliveredNames) {
          await reminders.clearDeliveredReminders();
        }
        await dispatch(scheduleReminders());
        mayHaveDeliveredNames = !lockEnabled;
        dispatch(schedulingSucceeded());
      } catch (error) {
        logFailure(logger, 'scheduleReminders', error);
        dispatch(schedulingFailed());
      }
    }

    const requestRun = createCoalescedRunner(runUpdate);

    function requestDelayedRun() {
      cancelDelayedRun ??= clock.scheduleTimeout(() => {
        cancelDelayedRun = undefined;
        requestRun();
      }, LICENSE_CHANGE_DELAY_MS);
    }

    const stopFunctions = [
      dispatch(subscribeToSelectors([selectLicenses], requestDelayedRun)),
      dispatch(
        subscribeToSelectors(
          // The thresholds change with the day and with either lead time.
          [
            selectStatusThresholds,
            selectLocale,
            selectIsLockEnabled,
            selectIsLocked,
          ],
          requestRun,
        ),
      ),
      // In the background, the app may be suspended before a delayed run.
      appLifecycle.subscribeToState(state => {
        if (state === 'foreground' || cancelDelayedRun) {
          requestRun();
        }
      }),
      () => cancelDelayedRun?.(),
    ];
    requestRun();
    return () => stopFunctions.forEach(stopTask => stopTask());
  };
}
