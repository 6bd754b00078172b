import { screen } from '@testing-library/react-native';
import german from '../../src/i18n/de.json';
import { buildLicense } from '../support/builders';
import {
  createLockServices,
  fillNewPassword,
  isLockScreenShown,
  PASSWORD,
  renderUnlockedApp,
  setSwitch,
  submitPassword,
} from '../support/lockFixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  openDestination,
  pressButton,
  pressMenuItem,
  sendMenuCommand,
} from '../support/screenActions';

async function renderSettings() {
  const rendered = await renderApp({ services: createLockServices() });
  await openDestination(rendered.user, 'Settings');
  return rendered;
}

async function renderSettingsWithLock(settings = {}) {
  const rendered = await renderUnlockedApp({ settings });
  await openDestination(rendered.user, 'Settings');
  return rendered;
}

async function readSetting(services, name) {
  return JSON.parse(await services.settingsStorage.getItem(`settings.${name}`));
}

describe('preferences', () => {
  test.each([
    ['Before expiry', '1 day', 'expiryLeadDays', 1],
    ['Before updates end', '90 days', 'updateLeadDays', 90],
    ['Default currency', 'JPY', 'defaultCurrency', 'JPY'],
  ])('the picker of "%s" stores "%s"', async (title, label, name, expected) => {
    const { services, user } = await renderSettings();
    await pressButton(user, new RegExp(`^${title}`));

    await user.press(screen.getByRole('radio', { name: label }));
    await pressButton(user, 'Done');

    expect(await readSetting(services, name)).toBe(expected);
  });

  test('the appearance menu stores the choice', async () => {
    const { services, user } = await renderSettings();
    await pressButton(user, /^Appearance/);

    await pressMenuItem(user, 'Dark');

    expect(await readSetting(services, 'appearance')).toBe('dark');
  });

  test('the language menu offers System and 13 languages', async () => {
    const { user } = await renderSettings();

    await pressButton(user, 'Language, System');

    expect(screen.getAllByRole('menuitem')).toHaveLength(14);
  });

  test('a setting that cannot be stored keeps its value and says so', async () => {
    const { services, user } = await renderSettings();
    jest
      .spyOn(services.settingsStorage, 'setItem')
      .mockRejectedValue(new Error('injected failure'));
    await pressButton(user, /^Appearance/);

    await pressMenuItem(user, 'Dark');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Appearance, System' }),
    ).toBeOnTheScreen();
  });

  test('a third-party entry opens its license text', async () => {
    const { user } = await renderSettings();
    await pressButton(user, 'Third-party licenses');

    await pressButton(user, /^Commissioner/);

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});

describe('choosing German as the language', () => {
  async function chooseGerman() {
    const licenses = [buildLicense({ expiryDate: '2027-06-01' })];
    const { services, user } = await renderApp({ licenses });
    await openDestination(user, 'Settings');
    await pressButton(user, 'Language, System');
    await pressMenuItem(user, 'Deutsch');
    return { services, user };
  }

  test('stores the choice', async () => {
    const { services } = await chooseGerman();

    expect(await readSetting(services, 'language')).toBe('de');
  });

  test('translates Settings', async () => {
    await chooseGerman();

    expect(
      screen.getByRole('heading', { name: 'Einstellungen' }),
    ).toBeOnTheScreen();
  });

  test('translates the list, which stayed mounted', async () => {
    const { user } = await chooseGerman();

    await pressButton(user, 'Zurück');

    expect(
      screen.getByRole('button', { name: 'Lizenz hinzufügen' }),
    ).toBeOnTheScreen();
  });

  test('translates the menu bar', async () => {
    const { services } = await chooseGerman();

    expect(services.menuCommands.titles).toEqual(german.shell.menu);
  });

  test('translates a pending reminder and its date', async () => {
    const { services } = await chooseGerman();

    await advanceTime(services, 10_000);

    expect(services.reminders.notifications).toMatchObject([
      {
        title: german.reminders.titles.expiry,
        body: expect.stringMatching(/1\. Juni 2027|01\.06\.2027/),
      },
    ]);
  });
});

describe('turning the lock on', () => {
  test('warns that the password cannot be recovered', async () => {
    await renderSettings();

    await setSwitch('App lock', true);

    expect(screen.getByText(/can’t be recovered/)).toBeOnTheScreen();
  });

  test.each([
    ['abc', 'abc', /at least 4 characters/],
    ['abcd', 'abce', /don’t match/],
  ])(
    'refuses "%s" repeated as "%s"',
    async (password, confirmation, expected) => {
      const { user } = await renderSettings();
      await setSwitch('App lock', true);

      fillNewPassword(password, confirmation);
      await pressButton(user, 'Turn on');

      expect(screen.getByRole('alert')).toHaveTextContent(expected);
    },
  );

  test('shows a keychain failure in the form', async () => {
    const { services, user } = await renderSettings();
    jest
      .spyOn(services.secureStorage, 'setItem')
      .mockRejectedValue(new Error('injected failure'));
    await setSwitch('App lock', true);

    fillNewPassword(PASSWORD);
    await pressButton(user, 'Turn on');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });
});

describe('with the lock on', () => {
  test('Lock now locks', async () => {
    const { user } = await renderSettingsWithLock();

    await pressButton(user, 'Lock now');

    expect(isLockScreenShown()).toBe(true);
  });

  test.each([
    [PASSWORD, false],
    ['wrong', true],
  ])(
    'after turning it off with "%s", lockEnabled is %s',
    async (password, expected) => {
      const { services, user } = await renderSettingsWithLock();
      await setSwitch('App lock', false);

      await submitPassword(user, password, 'Turn off');

      expect(await readSetting(services, 'lockEnabled')).toBe(expected);
    },
  );

  test('biometrics can turn it off', async () => {
    const { services, user } = await renderSettingsWithLock({
      biometricEnabled: true,
    });
    await setSwitch('App lock', false);

    await pressButton(user, 'Use Face ID');

    expect(await readSetting(services, 'lockEnabled')).toBe(false);
  });

  test('a wrong password does not reach the new password form', async () => {
    const { user } = await renderSettingsWithLock();
    await pressButton(user, 'Change password');

    await submitPassword(user, 'wrong', 'Continue');

    expect(screen.queryByLabelText('New password')).toBeNull();
  });

  test('a changed password unlocks', async () => {
    const { user } = await renderSettingsWithLock();
    await pressButton(user, 'Change password');
    await submitPassword(user, PASSWORD, 'Continue');
    fillNewPassword('new one');
    await pressButton(user, 'Save password');
    await pressButton(user, 'Lock now');

    await submitPassword(user, 'new one');

    expect(isLockScreenShown()).toBe(false);
  });

  test.each([
    [PASSWORD, true],
    ['wrong', null],
  ])(
    'after turning on Face ID with "%s", biometricEnabled is %s',
    async (password, expected) => {
      const { services, user } = await renderSettingsWithLock();
      await setSwitch('Face ID', true);

      await submitPassword(user, password, 'Turn on');

      expect(await readSetting(services, 'biometricEnabled')).toBe(expected);
    },
  );

  test('wrong passwords in Settings count toward the lockout', async () => {
    const { services, user } = await renderSettingsWithLock();
    await pressButton(user, 'Change password');
    for (let index = 0; index < 5; index += 1) {
      await submitPassword(user, 'wrong', 'Continue');
    }

    await sendMenuCommand(services, 'lock');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });
});
