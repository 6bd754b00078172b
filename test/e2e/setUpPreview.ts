import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPage } from '../../dev/browser/openPage';
import { startPreview } from '../../dev/browser/startPreview';

export const PHONE_WIDTH = 393;
export const TABLET_WIDTH = 1280;

/**
 * Starts the preview and Chromium for one test file. The result opens a page
 * with empty storage, runs `work` on it, and fails on a console error.
 */
export function setUpPreview() {
  let preview;
  let browser;
  before(async () => {
    preview = await startPreview();
    browser = await launchBrowser();
  });
  after(async () => {
    await browser?.close();
    preview?.stop();
  });

  return async function withPage(pageOptions, work) {
    const { page, consoleErrors } = await openPage(
      browser,
      preview.url,
      pageOptions,
    );
    try {
      await work(page);
      assert.deepEqual(consoleErrors, []);
    } finally {
      await page.close();
    }
  };
}
