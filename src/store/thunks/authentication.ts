import {
  addFailure,
  getRemainingMs,
  NO_LOCKOUT,
  writeLockout,
  type Lockout,
} from '../../lock/lockout';
import {
  isMatchingPassword,
  readPasswordHash,
  type PasswordHash,
} from '../../lock/password';
import { catchAndLog, logFailure } from '../../services/logFailure';
import type { Services } from '../../services/Services';
import { hashStatusChanged, lockoutChanged } from '../slices/lockSlice';
import type { AppThunk } from '../store';
import { updateSetting } from './settings';

type PasswordResult = 'correct' | 'incorrect' | 'lockedOut' | 'failed';
type BiometricResult = 'authenticated' | 'cancelled' | 'unavailable' | 'failed';

/** A full disk must not keep the owner out, so a failure is only logged. */
function storeLockout(services: Services, lockout: Lockout) {
  return catchAndLog(
    services.logger,
    'writeLockout',
    writeLockout(services, lockout),
  );
}

function resetLockout(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(lockoutChanged(NO_LOCKOUT));
    await storeLockout(services, NO_LOCKOUT);
  };
}

/** Resolves to null when there is no hash to check. `hashStatus` says why. */
export function loadPasswordHash(): AppThunk<Promise<PasswordHash | null>> {
  return async (dispatch, _getState, { logger, secureStorage }) => {
    try {
      const passwordHash = await readPasswordHash(secureStorage);
      dispatch(hashStatusChanged(passwordHash ? 'available' : 'missing'));
      return passwordHash;
    } catch (error) {
      logFailure(logger, 'readPasswordHash', error);
      dispatch(hashStatusChanged('unreadable'));
      return null;
    }
  };
}

/** The one password check, so that every form shares the failure count. */
export function verifyPassword(
  password: string,
): AppThunk<Promise<PasswordResult>> {
  return async (dispatch, getState, services) => {
    const { clock, logger } = services;
    const { lockout } = getState().lock;
    if (getRemainingMs(lockout, clock) > 0) {
      return 'lockedOut';
    }
    const passwordHash = await dispatch(loadPasswordHash());
    if (!passwordHash) {
      return 'failed';
    }

    // Stored first, so that quitting during the check still counts the attempt.
    await storeLockout(services, addFailure(lockout, clock));
    const isMatch = await catchAndLog(
      logger,
      'deriveHash',
      isMatchingPassword(services, password, passwordHash),
    );
    if (isMatch === null) {
      await storeLockout(services, lockout);
      return 'failed';
    }
    if (!isMatch) {
      dispatch(lockoutChanged(addFailure(lockout, clock)));
      return 'incorrect';
    }
    await dispatch(resetLockout());
    return 'correct';
  };
}

/** Works during a lockout, since the system limits biometric attempts itself. */
export function verifyBiometrics(
  promptTitle: string,
): AppThunk<Promise<BiometricResult>> {
  return async (dispatch, _getState, { logger, secureStorage }) => {
    const result = await catchAndLog(
      logger,
      'readBiometricItem',
      secureStorage.readBiometricItem(promptTitle),
    );
    if (result === 'authenticated') {
      await dispatch(resetLockout());
    } else if (result === 'unavailable') {
      await catchAndLog(
        logger,
        'disableBiometrics',
        dispatch(updateSetting('biometricEnabled', false)),
      );
    }
    return result ?? 'failed';
  };
}
