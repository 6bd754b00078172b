import type { PasswordHasher } from '../../src/services/PasswordHasher';

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

function decodeHex(hex: string) {
  return Uint8Array.from(hex.match(/../g) ?? [], pair => parseInt(pair, 16));
}

export const webCryptoPasswordHasher: PasswordHasher = {
  createSalt: () => encodeHex(crypto.getRandomValues(new Uint8Array(16))),
  async deriveHash(password, saltHex, iterations) {
    const key = await crypto.subtle.importKey(
      'raw',
      new TextEncoder().encode(password),
      'PBKDF2',
      false,
      ['deriveBits'],
    );
    const bits = await crypto.subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-256', salt: decodeHex(saltHex), iterations },
      key,
      256,
    );
    return encodeHex(new Uint8Array(bits));
  },
};
