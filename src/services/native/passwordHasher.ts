import { requireNativeModule } from 'expo';
import { getRandomValues } from 'expo-crypto';
import type { PasswordHasher } from '../PasswordHasher';

const SALT_BYTE_COUNT = 16;

interface PasswordHasherModule {
  deriveKey(
    password: string,
    salt: Uint8Array,
    iterationCount: number,
  ): Promise<Uint8Array>;
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], pair => parseInt(pair, 16));
}

export function createPasswordHasher(): PasswordHasher {
  const nativeModule =
    requireNativeModule<PasswordHasherModule>('PasswordHasher');

  return {
    createSalt: () =>
      encodeHex(getRandomValues(new Uint8Array(SALT_BYTE_COUNT))),

    async deriveHash(password, saltHex, iterationCount) {
      const salt = decodeHex(saltHex);
      return encodeHex(
        await nativeModule.deriveKey(password, salt, iterationCount),
      );
    },
  };
}
