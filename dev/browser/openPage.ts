import type { Browser } from 'playwright-core';

/** The first request waits for Metro to build the whole bundle. */
const LOAD_TIMEOUT_MS = 300_000;

export interface PageOptions {
  /** For example `sample=48&insets`. */
  query?: string;
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  deviceScaleFactor?: number;
}

/** Opens the preview with empty storage. Closing `page` discards its data. */
export async function openPage(
  browser: Browser,
  previewUrl: string,
  {
    query = '',
    width = 393,
    height = 852,
    colorScheme = 'light',
    locale = 'en-US',
    deviceScaleFactor = 1,
  }: PageOptions = {},
) {
  const page = await browser.newPage({
    viewport: { width, height },
    colorScheme,
    locale,
    deviceScaleFactor,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const consoleErrors: string[] = [];
  page.on('pageerror', error => consoleErrors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  await page.goto(new URL(`/?${query}`, previewUrl).href);
  await page
    .locator('#root > *')
    .first()
    .waitFor({ timeout: 60_000 })
    .catch(cause => {
      throw new Error(
        `The preview did not render: ${consoleErrors.join('\n')}`,
        { cause },
      );
    });
  return { page, consoleErrors };
}
