import type { BiometryType } from '../../src/services/SecureStorage';
import { createMemoryStorage } from './memoryStorage';

const BIOMETRIC_ITEM_KEY = 'biometricItem';

export function createFakeSecureStorage(storage = createMemoryStorage()) {
  const secureStorage = {
    ...storage,
    biometryType: 'faceId' as BiometryType | null,
    /** How the user answers the biometric prompt. */
    promptResult: 'authenticated' as 'authenticated' | 'cancelled',
    promptCount: 0,
    getBiometryType: async () => secureStorage.biometryType,
    createBiometricItem: () => storage.setItem(BIOMETRIC_ITEM_KEY, 'present'),
    deleteBiometricItem: () => storage.deleteItem(BIOMETRIC_ITEM_KEY),
    async readBiometricItem() {
      if ((await storage.getItem(BIOMETRIC_ITEM_KEY)) === null) {
        return 'unavailable' as const;
      }
      secureStorage.promptCount += 1;
      return secureStorage.promptResult;
    },
  };
  return secureStorage;
}
