import { pbkdf2Sync } from 'node:crypto';
import { launchStore } from '../../../test/support/launchStore';
import {
  createLockedServices,
  createLockServices,
  PASSWORD,
} from '../../../test/support/lockFixtures';
import { readPasswordHash } from '../../lock/password';
import { selectIsLocked } from '../selectors/lock';
import { verifyPassword } from './authentication';
import {
  changePassword,
  disableLock,
  enableBiometrics,
  enableLock,
} from './lockSettings';

const rejectCall = () => Promise.reject(new Error('injected failure'));

const launchWithoutLock = () => launchStore({ services: createLockServices() });

async function launchWithLock(settings = {}) {
  return launchStore({ services: await createLockedServices(settings) });
}

async function verifyAfterRelaunch(services, password) {
  const { store } = await launchStore({ services });
  return store.dispatch(verifyPassword(password));
}

describe('enableLock', () => {
  test('stores PBKDF2-SHA256 of the password at 600,000 iterations', async () => {
    const { services, store } = await launchStore();

    await store.dispatch(enableLock(PASSWORD));

    const { saltHex, hashHex } = await readPasswordHash(services.secureStorage);
    const salt = Buffer.from(saltHex, 'hex');
    expect(hashHex).toBe(
      pbkdf2Sync(PASSWORD, salt, 600_000, 32, 'sha256').toString('hex'),
    );
  });

  test('leaves the running app unlocked', async () => {
    const { store } = await launchWithoutLock();

    await store.dispatch(enableLock(PASSWORD));

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  test('rejects a password of three characters', async () => {
    const { store } = await launchWithoutLock();

    await expect(store.dispatch(enableLock('🔑🔑🔑'))).rejects.toMatchObject({
      code: 'passwordTooShort',
    });
  });

  test.each(['secureStorage', 'settingsStorage'])(
    'rejects and leaves the lock off when %s fails',
    async storageName => {
      const { services, store } = await launchWithoutLock();
      services[storageName].setItem = rejectCall;

      await expect(store.dispatch(enableLock(PASSWORD))).rejects.toThrow();

      expect(store.getState().settings.lockEnabled).toBe(false);
    },
  );
});

describe('changePassword', () => {
  test.each([
    ['new one', 'correct'],
    [PASSWORD, 'incorrect'],
  ])('afterwards "%s" is %s', async (password, expected) => {
    const { services, store } = await launchWithLock();

    await store.dispatch(changePassword('new one'));

    expect(await verifyAfterRelaunch(services, password)).toBe(expected);
  });

  test('uses a new salt', async () => {
    const { services, store } = await launchWithLock();
    const previous = await readPasswordHash(services.secureStorage);

    await store.dispatch(changePassword(PASSWORD));

    const current = await readPasswordHash(services.secureStorage);
    expect(current.saltHex).not.toBe(previous.saltHex);
  });

  test('accepts either encoding of an accented letter', async () => {
    const { services, store } = await launchWithLock();

    await store.dispatch(changePassword('caf\u00e9'));

    expect(await verifyAfterRelaunch(services, 'cafe\u0301')).toBe('correct');
  });

  test.each([0, 1])(
    'keeps the old password when write %i deletes its item and then fails',
    async failingWriteIndex => {
      const { services, store } = await launchWithLock();
      const { deleteItem, setItem } = services.secureStorage;
      let writeIndex = 0;
      services.secureStorage.setItem = (key, value) =>
        writeIndex++ === failingWriteIndex
          ? deleteItem(key).then(rejectCall)
          : setItem(key, value);

      await expect(store.dispatch(changePassword('new one'))).rejects.toThrow();

      expect(await verifyAfterRelaunch(services, PASSWORD)).toBe('correct');
    },
  );
});

describe('disableLock', () => {
  test('removes the hash and the biometric item', async () => {
    const { services, store } = await launchWithLock({
      biometricEnabled: true,
    });

    await store.dispatch(disableLock());

    expect(await readPasswordHash(services.secureStorage)).toBeNull();
    expect(await services.secureStorage.readBiometricItem()).toBe(
      'unavailable',
    );
  });

  test('keeps the password when the setting cannot be stored', async () => {
    const { services, store } = await launchWithLock();
    services.settingsStorage.setItem = rejectCall;

    await expect(store.dispatch(disableLock())).rejects.toThrow();

    expect(await verifyAfterRelaunch(services, PASSWORD)).toBe('correct');
  });

  test('succeeds when the hash cannot be deleted', async () => {
    const { services, store } = await launchWithLock();
    services.secureStorage.deleteItem = rejectCall;

    await store.dispatch(disableLock());

    expect(store.getState().settings.lockEnabled).toBe(false);
  });
});

test('biometrics stay off when their item cannot be created', async () => {
  const { services, store } = await launchWithLock();
  services.secureStorage.createBiometricItem = rejectCall;

  await expect(store.dispatch(enableBiometrics())).rejects.toThrow();

  expect(store.getState().settings.biometricEnabled).toBe(false);
});
