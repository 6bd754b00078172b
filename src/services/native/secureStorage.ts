import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { getErrorCode } from '../../domain/errors';
import type { SecureStorage } from '../SecureStorage';
import type { SystemPrompt } from './systemPrompt';

const ACCOUNT = 'keyfolio';
const BIOMETRIC_SERVICE = 'keyfolio.biometric';

/** A failed match, a lockout or a closed laptop lid leaves the item valid. */
const BIOMETRIC_OUTCOMES: Record<string, 'cancelled' | 'unavailable'> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_ERROR]: 'cancelled',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

/** The library stores one item per service. */
function getServiceName(key: string): string {
  return `keyfolio.item.${key}`;
}

export function createSecureStorage(systemPrompt: SystemPrompt): SecureStorage {
  return {
    async getItem(key) {
      const item = await getGenericPassword({ service: getServiceName(key) });
      return item ? item.password : null;
    },

    async setItem(key, value) {
      await setGenericPassword(ACCOUNT, value, {
        service: getServiceName(key),
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      });
    },

    async deleteItem(key) {
      await resetGenericPassword({ service: getServiceName(key) });
    },

    async getBiometryType() {
      switch (await getSupportedBiometryType()) {
        case BIOMETRY_TYPE.FACE_ID:
          return 'faceId';
        case BIOMETRY_TYPE.TOUCH_ID:
          return 'touchId';
        default:
          return null;
      }
    },

    async createBiometricItem() {
      // The value is no secret. Being allowed to read it is the proof.
      await setGenericPassword(ACCOUNT, 'enrolled', {
        service: BIOMETRIC_SERVICE,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      });
    },

    async deleteBiometricItem() {
      await resetGenericPassword({ service: BIOMETRIC_SERVICE });
    },

    async readBiometricItem(promptTitle) {
      try {
        const item = await systemPrompt.trackPrompt(() =>
          getGenericPassword({
            service: BIOMETRIC_SERVICE,
            authenticationPrompt: { title: promptTitle },
          }),
        );
        return item ? 'authenticated' : 'unavailable';
      } catch (error) {
        const outcome = BIOMETRIC_OUTCOMES[getErrorCode(error)];
        if (!outcome) {
          throw error;
        }
        return outcome;
      }
    },
  };
}
