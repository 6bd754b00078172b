import type { Page } from 'playwright-core';
import { openDestination, pressButton } from './pageActions';

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export function getFixturePath(name: string): string {
  return `test/fixtures/import/synthetic-${name}.csv`;
}

/** Opens Import & export, chooses the format and picks `file`. */
export async function startImport(
  page: Page,
  formatName: string,
  file: PickedFile,
) {
  await openDestination(page, 'Import & export');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, new RegExp(`^${formatName},`));
  await (await fileChooser).setFiles(file);
}
