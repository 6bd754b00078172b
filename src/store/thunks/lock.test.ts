import { launchStore } from '../../../test/support/launchStore';
import {
  createLockedServices,
  createLockServices,
  PASSWORD,
} from '../../../test/support/lockFixtures';
import { writePasswordHash } from '../../lock/password';
import { selectIsLocked } from '../selectors/lock';
import { lockApp, recordActivity, startAutoLock, unlockApp } from './lock';
import { disableLock } from './lockSettings';
import { updateSetting } from './settings';

const MINUTE_MS = 60_000;

async function launchUnlocked(autoLockMinutes = 1) {
  const services = await createLockedServices({ autoLockMinutes });
  const { store } = await launchStore({ services });
  store.dispatch(startAutoLock());
  store.dispatch(unlockApp());
  return {
    ...services,
    store,
    isLocked: () => selectIsLocked(store.getState()),
  };
}

describe('launch', () => {
  test('is locked while the lock is on', async () => {
    const { store } = await launchStore({
      services: await createLockedServices(),
    });

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  test('is not locked by the hash of an earlier install', async () => {
    const services = createLockServices();
    await writePasswordHash(services, PASSWORD);

    const { store } = await launchStore({ services });

    expect(selectIsLocked(store.getState())).toBe(false);
  });
});

describe('auto-lock', () => {
  test.each([1, 5, 15, 60])(
    'locks after exactly %i idle minutes',
    async minutes => {
      const { clock, isLocked } = await launchUnlocked(minutes);

      clock.advanceTime(minutes * MINUTE_MS - 1);
      expect(isLocked()).toBe(false);
      clock.advanceTime(1);
      expect(isLocked()).toBe(true);
    },
  );

  test('never locks while it is off', async () => {
    const { clock, isLocked } = await launchUnlocked(null);

    clock.advanceTime(600 * MINUTE_MS);

    expect(isLocked()).toBe(false);
  });

  test('counts from the last activity', async () => {
    const { clock, store, isLocked } = await launchUnlocked();
    clock.advanceTime(50_000);

    store.dispatch(recordActivity());
    clock.advanceTime(50_000);

    expect(isLocked()).toBe(false);
  });

  test('counts from the moment that it is turned on', async () => {
    const { clock, store, isLocked } = await launchUnlocked(null);
    clock.advanceTime(10 * MINUTE_MS);

    await store.dispatch(updateSetting('autoLockMinutes', 1));
    clock.advanceTime(50_000);

    expect(isLocked()).toBe(false);
  });

  test.each([
    [30_000, false],
    [MINUTE_MS, true],
  ])(
    'after %i ms suspended in the background, locked is %s',
    async (durationMs, expected) => {
      const { appLifecycle, clock, isLocked } = await launchUnlocked();
      appLifecycle.setState('background');

      clock.setTime(clock.getTimeMs() + durationMs);
      appLifecycle.setState('foreground');

      expect(isLocked()).toBe(expected);
    },
  );

  test('locks while the app runs behind another one', async () => {
    const { appLifecycle, clock, isLocked } = await launchUnlocked();

    appLifecycle.setState('background');
    clock.advanceTime(MINUTE_MS);

    expect(isLocked()).toBe(true);
  });

  test('is not averted by the first touch after a sleep', async () => {
    const { clock, store, isLocked } = await launchUnlocked();
    clock.setTime(clock.getTimeMs() + 10 * MINUTE_MS);

    store.dispatch(recordActivity());

    expect(isLocked()).toBe(true);
  });

  test('locks on return when the clock was moved back', async () => {
    const { appLifecycle, clock, isLocked } = await launchUnlocked();
    appLifecycle.setState('background');

    clock.setTime(clock.getTimeMs() - 60 * MINUTE_MS);
    appLifecycle.setState('foreground');

    expect(isLocked()).toBe(true);
  });

  test('tolerates a small correction of the clock', async () => {
    const { clock, isLocked } = await launchUnlocked();

    clock.setTime(clock.getTimeMs() - 2000);
    clock.advanceTime(10_000);

    expect(isLocked()).toBe(false);
  });
});

describe('lockApp', () => {
  test('closes system sheets, which would sit above the lock screen', async () => {
    const { privacyOverlay, store } = await launchUnlocked();

    store.dispatch(lockApp());

    expect(privacyOverlay.dismissalCount).toBe(1);
  });

  test('does nothing while the lock is off', async () => {
    const { store } = await launchStore();

    store.dispatch(lockApp());

    expect(selectIsLocked(store.getState())).toBe(false);
  });
});

test('the app switcher is covered only while the lock is on', async () => {
  const { privacyOverlay, store } = await launchUnlocked();
  expect(privacyOverlay.isEnabled).toBe(true);

  await store.dispatch(disableLock());

  expect(privacyOverlay.isEnabled).toBe(false);
});
