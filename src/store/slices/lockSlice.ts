import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timestamp } from '../../lock/inactivity';
import { NO_LOCKOUT, type Lockout } from '../../lock/lockout';
import type { BiometryType } from '../../services/SecureStorage';

/** A device backup restores the settings to a new device, but not the hash. */
export type HashStatus = 'available' | 'missing' | 'unreadable';

interface LockState {
  isAuthenticated: boolean;
  /** The lock screen is to show the biometric prompt without a tap, once. */
  isPromptPending: boolean;
  hashStatus: HashStatus;
  biometryType: BiometryType | null;
  lockout: Lockout;
  lastActivity: Timestamp;
}

const initialState: LockState = {
  isAuthenticated: false,
  isPromptPending: false,
  hashStatus: 'available',
  biometryType: null,
  lockout: NO_LOCKOUT,
  lastActivity: { timeMs: 0, uptimeMs: 0 },
};

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state) {
      state.isAuthenticated = false;
      state.isPromptPending = false;
    },
    appUnlocked(state, { payload }: PayloadAction<Timestamp>) {
      state.isAuthenticated = true;
      state.lastActivity = payload;
    },
    activityRecorded(state, { payload }: PayloadAction<Timestamp>) {
      state.lastActivity = payload;
    },
    promptPendingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPromptPending = payload;
    },
    hashStatusChanged(state, { payload }: PayloadAction<HashStatus>) {
      state.hashStatus = payload;
    },
    biometryTypeRead(state, { payload }: PayloadAction<BiometryType | null>) {
      state.biometryType = payload;
    },
    lockoutChanged(state, { payload }: PayloadAction<Lockout>) {
      state.lockout = payload;
    },
  },
});

export const {
  activityRecorded,
  appLocked,
  appUnlocked,
  biometryTypeRead,
  hashStatusChanged,
  lockoutChanged,
  promptPendingChanged,
} = lockSlice.actions;
export const lockReducer = lockSlice.reducer;
