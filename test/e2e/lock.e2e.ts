import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  enableLock,
  PREVIEW_PASSWORD,
  submitPassword,
} from '../../dev/browser/lockActions';
import { pressButton } from '../../dev/browser/pageActions';
import { TABLET_WIDTH, setUpPreview } from './setUpPreview';

const withPage = setUpPreview();
const query = 'sample=12';

test('asks for the password after a reload, and accepts only the right one', () =>
  withPage({ query }, async page => {
    await enableLock(page);
    await page.reload();

    await submitPassword(page, 'wrong');
    await page.getByText(/isn’t right/).waitFor();
    await submitPassword(page, PREVIEW_PASSWORD);

    await page
      .getByRole('button', { name: /^Brushwork,/ })
      .first()
      .waitFor();
  }));

test('keeps the keyboard focus out of the library while locked', () =>
  withPage({ query, width: TABLET_WIDTH }, async page => {
    await enableLock(page);
    await pressButton(page, 'Lock now');

    for (const key of [
      ...Array(8).fill('Shift+Tab'),
      ...Array(8).fill('Tab'),
    ]) {
      await page.keyboard.press(key);
      assert.equal(
        await page.getByTestId('lockedContent').locator(':focus').count(),
        0,
      );
    }
  }));
