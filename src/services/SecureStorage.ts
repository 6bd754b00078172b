export type BiometryType = 'faceId' | 'touchId';

/** Keychain items for this device only. They survive an uninstall. */
export interface SecureStorage {
  /** Resolves to null for a missing item, and rejects on a keychain error. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
  /** Resolves to null when the device has no enrolled biometry. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Stores an item that only the currently enrolled biometry can read. */
  createBiometricItem(): Promise<void>;
  deleteBiometricItem(): Promise<void>;
  /**
   * Shows the system prompt by reading the biometric item. `unavailable` means
   * that the item is gone, as after a change to the enrolled biometry.
   */
  readBiometricItem(
    promptTitle: string,
  ): Promise<'authenticated' | 'cancelled' | 'unavailable'>;
}
