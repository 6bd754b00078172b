import {
  deleteFallbackHash,
  deletePasswordHash,
  writePasswordHash,
} from '../../lock/password';
import { catchAndLog } from '../../services/logFailure';
import { hashStatusChanged } from '../slices/lockSlice';
import type { AppThunk } from '../store';
import { unlockApp } from './lock';
import { updateSetting } from './settings';

// A setting is on only while its keychain item exists: the item is written
// before the setting turns on, and deleted after it turns off.

/** Call once the user has authenticated. */
export function changePassword(password: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await writePasswordHash(services, password);
    dispatch(hashStatusChanged('available'));
    await catchAndLog(
      services.logger,
      'deleteFallbackHash',
      deleteFallbackHash(services.secureStorage),
    );
  };
}

export function enableLock(password: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // The setting outlives a device restore, and an interrupted `disableLock`.
    await dispatch(updateSetting('biometricEnabled', false));
    await dispatch(changePassword(password));
    dispatch(unlockApp());
    await dispatch(updateSetting('lockEnabled', true));
  };
}

/** Call once the user has authenticated. */
export function disableLock(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logger, secureStorage }) => {
    await dispatch(updateSetting('lockEnabled', false));
    await catchAndLog(
      logger,
      'deleteLockItems',
      Promise.all([
        dispatch(disableBiometrics()),
        deletePasswordHash(secureStorage),
      ]),
    );
  };
}

/** Call once the user has entered the password. */
export function enableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.createBiometricItem();
    await dispatch(updateSetting('biometricEnabled', true));
  };
}

export function disableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logger, secureStorage }) => {
    await dispatch(updateSetting('biometricEnabled', false));
    await catchAndLog(
      logger,
      'deleteBiometricItem',
      secureStorage.deleteBiometricItem(),
    );
  };
}
