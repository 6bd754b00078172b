import type { Page } from 'playwright-core';
import {
  enableLock,
  openLockSetup,
  PREVIEW_PASSWORD,
  submitPassword,
} from '../../browser/lockActions';
import { openDestination, pressButton } from '../../browser/pageActions';
import type { Scene } from '../Scene';

const query = 'sample=12';

async function pressSetting(page: Page, name: string | RegExp) {
  await openDestination(page, 'Settings');
  await pressButton(page, name);
}

async function openLockScreen(page: Page, wrongPasswordCount = 0) {
  await enableLock(page, { hasBiometrics: true });
  await pressButton(page, 'Lock now');
  for (let index = 0; index < wrongPasswordCount; index += 1) {
    await submitPassword(page, 'wrong');
  }
}

export const settingsScenes: Scene[] = [
  {
    name: 'settings-default',
    query,
    prepare: page => openDestination(page, 'Settings'),
  },
  {
    name: 'settings-lock-on',
    query,
    async prepare(page) {
      await enableLock(page, { hasBiometrics: true });
      await page.getByText(/^Keyfolio has no account/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-lead-time',
    query,
    prepare: page => pressSetting(page, /^Before expiry/),
  },
  {
    name: 'settings-language',
    query,
    prepare: page => pressSetting(page, /^Language/),
  },
  {
    name: 'settings-biometrics',
    query,
    async prepare(page) {
      await enableLock(page);
      await page.getByRole('switch', { name: 'Face ID' }).click();
    },
  },
  {
    name: 'settings-acknowledgments',
    query,
    prepare: page => pressSetting(page, 'Third-party licenses'),
  },
  {
    name: 'settings-acknowledgment-text',
    query,
    async prepare(page) {
      await pressSetting(page, 'Third-party licenses');
      await pressButton(page, /^Commissioner/);
    },
  },
  {
    name: 'lock-setup-error',
    query,
    async prepare(page) {
      await openLockSetup(page);
      await page.getByLabel('New password', { exact: true }).fill('abc');
      await pressButton(page, 'Turn on');
    },
  },
  {
    name: 'lock-turn-off',
    query,
    async prepare(page) {
      await enableLock(page, { hasBiometrics: true });
      await page.getByRole('switch', { name: 'App lock' }).click();
    },
  },
  {
    name: 'lock-change-password',
    query,
    async prepare(page) {
      await enableLock(page);
      await pressButton(page, 'Change password');
      await page.getByLabel('Password', { exact: true }).fill(PREVIEW_PASSWORD);
      await pressButton(page, 'Continue');
      await page.getByLabel('Repeat password').waitFor();
    },
  },
  {
    name: 'lock-keychain-error',
    query,
    async prepare(page) {
      await openLockScreen(page);
      await page.evaluate(`
        keyfolioServices.secureStorage.getItem = () => Promise.reject(new Error());
        keyfolioServices.secureStorage.promptResult = 'cancelled';
        keyfolioServices.appLifecycle.setState('foreground');`);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  { name: 'lock-default', query, prepare: page => openLockScreen(page) },
  {
    name: 'lock-wrong-password',
    query,
    prepare: page => openLockScreen(page, 1),
  },
  { name: 'lock-countdown', query, prepare: page => openLockScreen(page, 5) },
  {
    name: 'lock-missing-password',
    query,
    async prepare(page) {
      await enableLock(page);
      await page.evaluate(
        "keyfolioServices.secureStorage.deleteItem('passwordHash')",
      );
      await page.reload();
      await page.getByText('Choose a new password').waitFor();
    },
  },
];
