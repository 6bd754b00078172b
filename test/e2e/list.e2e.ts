import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  openDestination,
  openLicense,
  pressButton,
  searchLicenses,
} from '../../dev/browser/pageActions';
import { PHONE_WIDTH, TABLET_WIDTH, setUpPreview } from './setUpPreview';

const withPage = setUpPreview();

for (const width of [PHONE_WIDTH, TABLET_WIDTH]) {
  test(`finds and copies a saved key after a reload at width ${width}`, () =>
    withPage({ width }, async page => {
      await pressButton(page, 'Add license');
      await page.getByLabel('Name', { exact: true }).fill('Photo Editor');
      await page.getByLabel('Key 1', { exact: true }).fill('0042-ABCD-1234');
      await pressButton(page, 'Save');
      await page.getByRole('button', { name: 'Copy Key 1' }).waitFor();

      await page.reload();
      await searchLicenses(page, 'abcd');
      await pressButton(page, 'Copy key of Photo Editor');

      await page.getByText('Key copied').waitFor();
      assert.equal(
        await page.evaluate('navigator.clipboard.readText()'),
        '0042-ABCD-1234',
      );
    }));
}

test('keeps the selection and unsaved input when the window resizes', () =>
  withPage({ width: TABLET_WIDTH, query: 'sample=12' }, async page => {
    await openLicense(page, 'Brushwork');
    await pressButton(page, 'Edit');
    await page.getByLabel('Name', { exact: true }).fill('Brushwork 4');

    await page.setViewportSize({ width: PHONE_WIDTH, height: 852 });
    await page.getByRole('searchbox').waitFor({ state: 'hidden' });

    assert.equal(
      await page.getByLabel('Name', { exact: true }).inputValue(),
      'Brushwork 4',
    );
  }));

test('scrolls the list to a new license on a tablet', () =>
  withPage({ width: TABLET_WIDTH, query: 'sample=48' }, async page => {
    await pressButton(page, 'Add license');
    await page.getByLabel('Name', { exact: true }).fill('Zenith');

    await pressButton(page, 'Save');

    await page.getByRole('button', { name: /^Zenith,/ }).waitFor();
  }));

test('stores the order of categories after a drag', () =>
  withPage({ query: 'sample=12' }, async page => {
    await openDestination(page, 'Categories');
    const handle = await page
      .getByRole('button', { name: 'Reorder Design' })
      .boundingBox();
    await page.mouse.move(handle.x + 20, handle.y + 20);
    await page.mouse.down();
    // The drag starts after a short press.
    await page.waitForTimeout(500);
    await page.mouse.move(handle.x + 20, handle.y + 110, { steps: 20 });
    await page.mouse.up();

    await page.waitForFunction(`keyfolioServices.database.runTransaction(transaction =>
      transaction.execute("SELECT payload ->> 'sortIndex' AS sortIndex FROM records WHERE payload ->> 'name' = 'Design'")
    ).then(([row]) => row.sortIndex === 1)`);
  }));

test('"Add a key" opens the editor with the focus in the key field', () =>
  withPage({}, async page => {
    await pressButton(page, 'Add license');
    await page.getByLabel('Name', { exact: true }).fill('Photo Editor');
    await pressButton(page, 'Save');

    await pressButton(page, 'Add a key');

    await page
      .getByLabel('Key 1', { exact: true })
      .and(page.locator(':focus'))
      .waitFor();
  }));
