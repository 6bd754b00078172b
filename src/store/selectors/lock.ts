import type { RootState } from '../store';

/** Derived, so that the app is locked as soon as the settings have loaded. */
export const selectIsLockEnabled = (state: RootState) =>
  state.settings.lockEnabled;

export const selectIsLocked = (state: RootState): boolean =>
  state.settings.lockEnabled && !state.lock.isAuthenticated;

/** Null unless the device has biometry and the user turned it on. */
export const selectEnabledBiometryType = (state: RootState) =>
  state.settings.biometricEnabled ? state.lock.biometryType : null;

/** Null while the lock is off, auto-lock is off, or the app is locked. */
export const selectActiveTimeoutMinutes = ({ lock, settings }: RootState) =>
  settings.lockEnabled && lock.isAuthenticated
    ? settings.autoLockMinutes
    : null;
