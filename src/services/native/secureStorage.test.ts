import {
  createNativeError,
  nativeKeychain,
} from '../../../test/native/nativeModuleMocks';
import { createSecureStorage } from './secureStorage';
import { createSystemPrompt } from './systemPrompt';

const systemPrompt = createSystemPrompt();
const storage = createSecureStorage(systemPrompt);
const readItem = nativeKeychain.getGenericPasswordForOptions;

function getWriteOptions() {
  return nativeKeychain.setGenericPasswordForOptions.mock.lastCall[0];
}

test('reads the value of an item', async () => {
  readItem.mockResolvedValue({ username: 'keyfolio', password: 'value' });

  expect(await storage.getItem('hash')).toBe('value');
});

test('reads a missing item as null', async () => {
  readItem.mockResolvedValue(false);

  expect(await storage.getItem('hash')).toBeNull();
});

test('rejects on a keychain error instead of reporting a missing item', async () => {
  readItem.mockRejectedValue(createNativeError('E_STORAGE_ACCESS_ERROR'));

  await expect(storage.getItem('hash')).rejects.toThrow('E_STORAGE');
});

test('stores an item for this device only', async () => {
  await storage.setItem('hash', 'value');

  expect(getWriteOptions()).toMatchObject({
    service: 'keyfolio.item.hash',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
  });
});

test('deletes an item and the biometric item under separate services', async () => {
  await storage.deleteItem('biometric');
  await storage.deleteBiometricItem();

  expect(nativeKeychain.resetGenericPasswordForOptions.mock.calls).toEqual([
    [{ service: 'keyfolio.item.biometric' }],
    [{ service: 'keyfolio.biometric' }],
  ]);
});

test.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  [null, null],
])('maps the biometry type %s to %s', async (nativeType, expected) => {
  nativeKeychain.getSupportedBiometryType.mockResolvedValue(nativeType);

  expect(await storage.getBiometryType()).toBe(expected);
});

test('binds the biometric item to the enrolled biometry, without passcode fallback', async () => {
  await storage.createBiometricItem();

  expect(getWriteOptions().accessControl).toBe('BiometryCurrentSet');
});

test('authenticates by reading the biometric item under the prompt title', async () => {
  readItem.mockResolvedValue({ password: 'enrolled' });

  expect(await storage.readBiometricItem('Unlock')).toBe('authenticated');
  expect(readItem.mock.lastCall[0].authenticationPrompt.title).toBe('Unlock');
});

test('reports an invalidated biometric item as unavailable', async () => {
  readItem.mockResolvedValue(false);

  expect(await storage.readBiometricItem('Unlock')).toBe('unavailable');
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_ERROR', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'cancelled'],
  ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
])('reports %s as %s', async (code, expected) => {
  readItem.mockRejectedValue(createNativeError(code));

  expect(await storage.readBiometricItem('Unlock')).toBe(expected);
});

test('rejects a biometric read on a keychain error', async () => {
  readItem.mockRejectedValue(createNativeError('E_INTERNAL_ERROR'));

  await expect(storage.readBiometricItem('Unlock')).rejects.toThrow(
    'E_INTERNAL',
  );
});

test('tracks the prompt until the biometric read settles', async () => {
  readItem.mockRejectedValue(createNativeError('E_AUTH_CANCELED'));

  const outcome = storage.readBiometricItem('Unlock');

  expect(systemPrompt.isShowing()).toBe(true);
  await outcome;
  expect(systemPrompt.isShowing()).toBe(false);
});
