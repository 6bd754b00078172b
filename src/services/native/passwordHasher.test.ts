import { pbkdf2Sync } from 'node:crypto';
import { createPasswordHasher } from './passwordHasher';

const mockDeriveKey = jest.fn(
  async (password: string, salt: Uint8Array, iterationCount: number) =>
    new Uint8Array(pbkdf2Sync(password, salt, iterationCount, 32, 'sha256')),
);

jest.mock('expo', () => ({
  requireNativeModule: () => ({ deriveKey: mockDeriveKey }),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(10),
}));

test('encodes 16 random bytes with leading zeros', () => {
  expect(createPasswordHasher().createSalt()).toBe('0a'.repeat(16));
});

test('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  const saltHex = Buffer.from('salt').toString('hex');

  const hash = await createPasswordHasher().deriveHash('passwd', saltHex, 1);

  expect(hash).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

test('rejects when the derivation fails', async () => {
  mockDeriveKey.mockRejectedValueOnce(new Error('Key derivation failed'));

  await expect(
    createPasswordHasher().deriveHash('passwd', '00', 0),
  ).rejects.toThrow('derivation failed');
});
