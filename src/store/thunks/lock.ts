import { hasTimedOut, readTimestamp } from '../../lock/inactivity';
import { NO_LOCKOUT, readLockout } from '../../lock/lockout';
import { catchAndLog } from '../../services/logFailure';
import { subscribeToActions, type BackgroundTask } from '../listeners';
import { selectActiveTimeoutMinutes, selectIsLocked } from '../selectors/lock';
import {
  activityRecorded,
  appLocked,
  appUnlocked,
  biometryTypeRead,
  lockoutChanged,
  promptPendingChanged,
} from '../slices/lockSlice';
import type { AppThunk } from '../store';
import { loadPasswordHash } from './authentication';

/** One long timeout would fire late after the device has slept. */
const CHECK_INTERVAL_MS = 1000;

/** Runs at launch and on foreground, when the keychain may have changed. */
function prepareAuthentication(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { appLifecycle, logger, secureStorage } = services;
    const biometryType = await catchAndLog(
      logger,
      'getBiometryType',
      secureStorage.getBiometryType(),
    );
    dispatch(biometryTypeRead(biometryType));
    if (selectIsLocked(getState())) {
      await dispatch(loadPasswordHash());
      dispatch(promptPendingChanged(appLifecycle.getState() === 'foreground'));
    }
  };
}

/** Call after the settings have loaded. Never rejects, and never unlocks. */
export function initializeLock(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const lockout = await catchAndLog(
      services.logger,
      'readLockout',
      readLockout(services),
    );
    dispatch(lockoutChanged(lockout ?? NO_LOCKOUT));
    await dispatch(prepareAuthentication());
  };
}

/** Does nothing while the lock is off. */
export function lockApp(): AppThunk {
  return (dispatch, getState, { privacyOverlay }) => {
    if (getState().settings.lockEnabled) {
      dispatch(appLocked());
      privacyOverlay.dismissSystemSheets();
    }
  };
}

/** Call once the user has authenticated. */
export function unlockApp(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(appUnlocked(readTimestamp(clock)));
  };
}

function lockIfTimedOut(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const timeoutMinutes = selectActiveTimeoutMinutes(getState());
    const { lastActivity } = getState().lock;
    if (
      timeoutMinutes !== null &&
      hasTimedOut(lastActivity, readTimestamp(clock), timeoutMinutes)
    ) {
      dispatch(lockApp());
    }
  };
}

/** Checks first, so that the first touch after a sleep cannot avert the lock. */
export function recordActivity(): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(lockIfTimedOut());
    if (selectActiveTimeoutMinutes(getState()) !== null) {
      dispatch(activityRecorded(readTimestamp(clock)));
    }
  };
}

/** Time in the background has no activity, so one timeout covers both rules. */
export function startAutoLock(): BackgroundTask {
  return (dispatch, getState, services) => {
    const { appLifecycle, clock, privacyOverlay } = services;
    let cancelCheck: (() => void) | undefined;

    function scheduleCheck() {
      cancelCheck?.();
      if (selectActiveTimeoutMinutes(getState()) !== null) {
        cancelCheck = clock.scheduleTimeout(() => {
          dispatch(lockIfTimedOut());
          scheduleCheck();
        }, CHECK_INTERVAL_MS);
      }
    }

    function restartTimeout() {
      dispatch(activityRecorded(readTimestamp(clock)));
      scheduleCheck();
    }

    function updatePrivacyOverlay() {
      privacyOverlay.setEnabled(getState().settings.lockEnabled);
    }

    updatePrivacyOverlay();
    scheduleCheck();
    const stopFunctions = [
      dispatch(
        subscribeToActions(
          (_action, state, previousState) =>
            selectActiveTimeoutMinutes(state) !==
            selectActiveTimeoutMinutes(previousState),
          restartTimeout,
        ),
      ),
      dispatch(
        subscribeToActions(
          (_action, state, previousState) =>
            state.settings.lockEnabled !== previousState.settings.lockEnabled,
          updatePrivacyOverlay,
        ),
      ),
      appLifecycle.subscribeToState(lifecycleState => {
        if (lifecycleState === 'foreground') {
          dispatch(lockIfTimedOut());
          dispatch(prepareAuthentication());
        }
      }),
      () => cancelCheck?.(),
    ];
    return () => stopFunctions.forEach(stopTask => stopTask());
  };
}
