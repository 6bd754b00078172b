import type { Page } from 'playwright-core';
import { openDestination, pressButton } from './pageActions';

export const PREVIEW_PASSWORD = 'open sesame';

export async function openLockSetup(page: Page) {
  await openDestination(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
}

/** Starts on the list, and ends in Settings with the lock on. */
export async function enableLock(page: Page, { hasBiometrics = false } = {}) {
  await openLockSetup(page);
  await page.getByLabel('New password', { exact: true }).fill(PREVIEW_PASSWORD);
  await page.getByLabel('Repeat password').fill(PREVIEW_PASSWORD);
  if (hasBiometrics) {
    await page.getByRole('switch', { name: 'Unlock with Face ID' }).click();
  }
  await pressButton(page, 'Turn on');
  await page.getByRole('button', { name: 'Lock now' }).waitFor();
}

export async function submitPassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Unlock');
  await page
    .locator('[role=button][aria-busy=true]')
    .waitFor({ state: 'detached' });
}
