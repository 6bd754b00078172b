import { launchStore } from '../../../test/support/launchStore';
import {
  createLockedServices,
  PASSWORD,
} from '../../../test/support/lockFixtures';
import { verifyBiometrics, verifyPassword } from './authentication';

const rejectCall = () => Promise.reject(new Error('injected failure'));

async function launchWithFailures(failureCount, settings = {}) {
  const launched = await launchStore({
    services: await createLockedServices(settings),
  });
  await submitWrongPasswords(launched.store, failureCount);
  return launched;
}

async function submitWrongPasswords(store, count) {
  for (let index = 0; index < count; index += 1) {
    await store.dispatch(verifyPassword('wrong'));
  }
}

test.each([
  [4, 'correct'],
  [5, 'lockedOut'],
])(
  'after %i wrong passwords the right one is %s',
  async (failureCount, expected) => {
    const { store } = await launchWithFailures(failureCount);

    expect(await store.dispatch(verifyPassword(PASSWORD))).toBe(expected);
  },
);

test.each([
  [29_999, 'lockedOut'],
  [30_000, 'correct'],
])(
  '%i ms into a lockout the right password is %s',
  async (elapsedMs, expected) => {
    const { services, store } = await launchWithFailures(5);

    services.clock.advanceTime(elapsedMs);

    expect(await store.dispatch(verifyPassword(PASSWORD))).toBe(expected);
  },
);

test('five more wrong passwords start another lockout', async () => {
  const { services, store } = await launchWithFailures(5);
  services.clock.advanceTime(30_000);

  await submitWrongPasswords(store, 5);

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('lockedOut');
});

test('a success resets the failure count', async () => {
  const { store } = await launchWithFailures(4);
  await store.dispatch(verifyPassword(PASSWORD));

  await submitWrongPasswords(store, 4);

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('correct');
});

test('a relaunch keeps the lockout', async () => {
  const { services } = await launchWithFailures(5);
  services.clock.advanceTime(20_000);

  const { store } = await launchStore({ services });

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('lockedOut');
});

test('a relaunch keeps the failure count', async () => {
  const { services } = await launchWithFailures(4);
  const { store } = await launchStore({ services });

  await submitWrongPasswords(store, 1);

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('lockedOut');
});

test('quitting during a check still counts the attempt', async () => {
  const { services, store } = await launchWithFailures(4);
  await new Promise(resolve => {
    jest
      .spyOn(services.passwordHasher, 'deriveHash')
      .mockImplementationOnce(() => {
        resolve();
        return new Promise(() => undefined);
      });
    store.dispatch(verifyPassword('wrong'));
  });

  const relaunched = await launchStore({ services });

  expect(await relaunched.store.dispatch(verifyPassword(PASSWORD))).toBe(
    'lockedOut',
  );
});

test('moving the clock forward does not end a running lockout', async () => {
  const { services, store } = await launchWithFailures(5);

  services.clock.setTime(services.clock.getTimeMs() + 3_600_000);

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('lockedOut');
});

test('moving the clock back does not extend a lockout past 30 s', async () => {
  const { services } = await launchWithFailures(5);
  services.clock.setTime(services.clock.getTimeMs() - 3_600_000);
  const { store } = await launchStore({ services });

  services.clock.advanceTime(30_000);

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('correct');
});

test('the right password works when the failure count cannot be stored', async () => {
  const { services, store } = await launchWithFailures(0);
  services.settingsStorage.setItem = rejectCall;

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('correct');
});

test('a keychain error does not count as a wrong password', async () => {
  const { services, store } = await launchWithFailures(4);
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockImplementationOnce(rejectCall);

  await store.dispatch(verifyPassword(PASSWORD));

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('correct');
});

test('biometrics end a lockout', async () => {
  const { store } = await launchWithFailures(5, { biometricEnabled: true });

  await store.dispatch(verifyBiometrics('Unlock'));

  expect(await store.dispatch(verifyPassword(PASSWORD))).toBe('correct');
});
