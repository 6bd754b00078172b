import type { Page } from 'playwright-core';
import { openDestination, pressButton } from './pageActions';

/** Signs in to a new, empty account, which scripts then know as `cloud`. */
export const SIGN_IN_SCRIPT =
  'window.cloud = keyfolioServices.syncStore.signIn(keyfolioServices.fileStore)';

/** Runs `script`, presses Sync now in Settings, and waits for `title`. */
export async function syncAfterScript(
  page: Page,
  script: string,
  title: string | RegExp,
) {
  await page.evaluate(`void (${script})`);
  await pressButton(page, 'Sync now');
  await page.getByText(title).last().waitFor();
}

export async function openSyncedSettings(page: Page) {
  await openDestination(page, 'Settings');
  await syncAfterScript(page, SIGN_IN_SCRIPT, 'Synced with iCloud');
}
