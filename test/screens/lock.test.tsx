import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLicense } from '../support/builders';
import {
  createLockedServices,
  fillNewPassword,
  isLockScreenShown,
  PASSWORD,
  renderLockedApp,
  renderUnlockedApp,
  submitPassword,
} from '../support/lockFixtures';
import {
  advanceTime,
  flushPromises,
  launchApp,
  renderApp,
} from '../support/renderApp';
import { pressButton, sendMenuCommand } from '../support/screenActions';

const licenses = [buildLicense()];
const HIDDEN = { includeHiddenElements: true };
const getContent = () => screen.getByTestId('lockedContent', HIDDEN);

async function setLifecycleState(services, state) {
  act(() => services.appLifecycle.setState(state));
  await flushPromises();
}

test('nothing of the library renders before the lock setting is known', async () => {
  const services = await createLockedServices();
  services.settingsStorage.getItem = () => new Promise(() => undefined);

  await renderApp({ services, licenses });

  expect(screen.queryByText('Photo Editor', HIDDEN)).toBeNull();
});

describe('while locked', () => {
  test('the library is invisible and takes no touches', async () => {
    await renderLockedApp({ licenses });

    expect(getContent()).toHaveStyle({ opacity: 0, pointerEvents: 'none' });
  });

  test('the library is hidden from VoiceOver', async () => {
    await renderLockedApp({ licenses });

    expect(screen.queryByText('Photo Editor', HIDDEN)).not.toBeNull();
    expect(screen.queryByText('Photo Editor')).toBeNull();
  });

  test('a control of the library cannot keep the keyboard focus', async () => {
    await renderLockedApp({ licenses });
    const target = { blur: jest.fn() };

    getContent().props.onFocus({ target });

    expect(target.blur).toHaveBeenCalled();
  });

  test('an open menu is covered too', async () => {
    const { services, user } = await renderUnlockedApp({ licenses });
    await pressButton(user, 'More actions');

    await sendMenuCommand(services, 'lock');

    expect(screen.queryByRole('menuitem', { name: 'Settings' })).toBeNull();
  });
});

describe('password', () => {
  test('the right one unlocks', async () => {
    const { user } = await renderLockedApp({ licenses });

    await submitPassword(user, PASSWORD);

    expect(screen.getByText('Photo Editor')).toBeVisible();
  });

  test('a wrong one shows an error', async () => {
    const { user } = await renderLockedApp();

    await submitPassword(user, 'wrong');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t right/);
  });

  test('five wrong ones show a countdown', async () => {
    const { services, user } = await renderLockedApp();
    for (let index = 0; index < 5; index += 1) {
      await submitPassword(user, 'wrong');
    }
    expect(screen.getByText(/Try again in 30 seconds/)).toBeVisible();

    await advanceTime(services, 1000);

    expect(screen.getByText(/Try again in 29 seconds/)).toBeVisible();
  });

  test('unlocking returns to the editor with its unsaved input', async () => {
    const { services, user } = await renderUnlockedApp();
    await pressButton(user, 'Add license');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Draft');
    await sendMenuCommand(services, 'lock');

    await submitPassword(user, PASSWORD);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft');
  });
});

describe('activity', () => {
  const settings = { autoLockMinutes: 1 };

  test.each([
    ['typing', () => fireEvent.changeText(screen.getByRole('searchbox'), 'a')],
    [
      'a touch',
      () =>
        act(() => void getContent().props.onStartShouldSetResponderCapture()),
    ],
  ])('%s postpones the auto-lock', async (_title, performActivity) => {
    const { services } = await renderUnlockedApp({ licenses, settings });
    await advanceTime(services, 50_000);

    performActivity();
    await advanceTime(services, 50_000);

    expect(isLockScreenShown()).toBe(false);
  });
});

describe('biometrics', () => {
  const settings = { biometricEnabled: true, autoLockMinutes: 1 };

  async function renderWithCancelledPrompt(biometryType = 'faceId') {
    const services = await createLockedServices(settings);
    Object.assign(services.secureStorage, {
      biometryType,
      promptResult: 'cancelled',
    });
    return renderApp({ services });
  }

  test('unlock at launch without a tap', async () => {
    await renderLockedApp({ settings });

    expect(isLockScreenShown()).toBe(false);
  });

  test('unlock on return from the background without a tap', async () => {
    const { services } = await renderUnlockedApp({ settings });
    await setLifecycleState(services, 'background');
    await advanceTime(services, 70_000);
    expect(isLockScreenShown()).toBe(true);

    await setLifecycleState(services, 'foreground');

    expect(isLockScreenShown()).toBe(false);
  });

  test('do not undo a manual lock', async () => {
    const { services } = await renderUnlockedApp({ settings });

    await sendMenuCommand(services, 'lock');

    expect(isLockScreenShown()).toBe(true);
  });

  test('a cancelled prompt is not shown again', async () => {
    const { services } = await renderWithCancelledPrompt();

    await advanceTime(services, 70_000);

    expect(services.secureStorage.promptCount).toBe(1);
  });

  test('a cancelled prompt falls back to the password', async () => {
    const { user } = await renderWithCancelledPrompt();

    await submitPassword(user, PASSWORD);

    expect(isLockScreenShown()).toBe(false);
  });

  test('are labeled as the device has them', async () => {
    await renderWithCancelledPrompt('touchId');

    expect(screen.getByRole('button', { name: 'Use Touch ID' })).toBeVisible();
  });

  test('turn off with a notice when the enrollment has changed', async () => {
    const services = await createLockedServices(settings);
    await services.secureStorage.deleteBiometricItem();

    await renderApp({ services });

    expect(screen.getByRole('alert')).toHaveTextContent(/have changed/);
    expect(screen.queryByRole('button', { name: 'Use Face ID' })).toBeNull();
  });
});

describe('a keychain read error', () => {
  async function renderWithReadError() {
    const services = await createLockedServices();
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('injected failure'));
    return renderApp({ services });
  }

  test('keeps the app locked', async () => {
    await renderWithReadError();

    expect(isLockScreenShown()).toBe(true);
  });

  test('clears after a successful retry', async () => {
    const { user } = await renderWithReadError();

    await pressButton(user, 'Try again');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('settings restored to a device without the hash', () => {
  async function renderWithoutHash() {
    const services = await createLockedServices();
    await services.secureStorage.deleteItem('passwordHash');
    return renderApp({ services, licenses });
  }

  test('a new password keeps the lock on', async () => {
    const { app, services, user } = await renderWithoutHash();
    fillNewPassword('new one');
    await pressButton(user, 'Save password');
    app.unmount();

    await launchApp(services);

    expect(isLockScreenShown()).toBe(true);
  });

  test('the user can continue without the lock', async () => {
    const { user } = await renderWithoutHash();

    await pressButton(user, 'Continue without app lock');

    expect(screen.getByText('Photo Editor')).toBeVisible();
  });
});
