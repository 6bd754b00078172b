import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { dragFiles, getTextField } from '../../dev/browser/editorActions';
import { openLicense, pressButton } from '../../dev/browser/pageActions';
import { PHONE_WIDTH, TABLET_WIDTH, setUpPreview } from './setUpPreview';

const withPage = setUpPreview();

const BINARY_FILE_PATH = path.resolve('assets/fonts/Commissioner-Bold.ttf');
const KEYS = [
  [
    '-----BEGIN LICENSE-----',
    ...Array.from({ length: 10 }, (_item, index) => `"0${index}" 'A1B2' --C3`),
    '-----END LICENSE-----',
  ].join('\n'),
  '0000-0042-0001',
  'Zx09+/'.repeat(333) + '==',
];

async function startLicense(page) {
  await pressButton(page, 'Add license');
  await getTextField(page, 'Name').fill('Brushwork');
}

async function saveAndReopen(page) {
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await page.reload();
  await openLicense(page, 'Brushwork');
}

for (const width of [PHONE_WIDTH, TABLET_WIDTH]) {
  test(`keeps keys exactly as entered at width ${width}`, () =>
    withPage({ width }, async page => {
      await startLicense(page);
      await getTextField(page, 'Key 1').fill(KEYS[0]);
      await pressButton(page, 'Add key');
      await getTextField(page, 'Key 2').fill(KEYS[1]);
      await pressButton(page, 'Add key');
      await page.evaluate(key => navigator.clipboard.writeText(key), KEYS[2]);
      await pressButton(page, 'Paste key 3');
      await getTextField(page, 'Key 3').filter({ hasText: '==' }).waitFor();
      await saveAndReopen(page);

      const copiedKeys = [];
      for (const position of [1, 2, 3]) {
        await pressButton(page, `Copy Key ${position}`);
        copiedKeys.push(await page.evaluate('navigator.clipboard.readText()'));
      }
      assert.deepEqual(copiedKeys, KEYS);
    }));
}

test('saves a dropped file under its name, byte for byte', () =>
  withPage({ width: TABLET_WIDTH }, async page => {
    await startLicense(page);
    const dropFiles = await dragFiles(page, 'attachments-drop-target', [
      BINARY_FILE_PATH,
    ]);
    await page.getByText('Drop to add').waitFor();
    await dropFiles();
    await getTextField(page, 'Title of Commissioner-Bold.ttf').fill('Font');
    await saveAndReopen(page);

    await pressButton(page, /^Font,/);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Save a copy'),
    ]);

    assert.equal(download.suggestedFilename(), 'Commissioner-Bold.ttf');
    assert.deepEqual(
      await readFile(await download.path()),
      await readFile(BINARY_FILE_PATH),
    );
  }));

test('refuses a dropped directory', () =>
  withPage({ width: TABLET_WIDTH }, async page => {
    await startLicense(page);
    const dropFiles = await dragFiles(page, 'key-1-drop-target', [
      path.dirname(BINARY_FILE_PATH),
    ]);

    await dropFiles();

    await page.getByText('File type not supported').waitFor();
  }));

test('scrolls the first invalid field into view', () =>
  withPage({ width: PHONE_WIDTH }, async page => {
    await startLicense(page);
    await getTextField(page, 'Price').fill('free');
    await getTextField(page, 'Website').fill('example.com');
    await getTextField(page, 'Name').scrollIntoViewIfNeeded();

    await pressButton(page, 'Save');

    await page.waitForFunction(() => {
      const input = document.querySelector('[aria-label="Price"]');
      const { top } = input.getBoundingClientRect();
      return top > 0 && top < window.innerHeight / 3;
    });
  }));

test('reorders custom fields by dragging', () =>
  withPage({ width: PHONE_WIDTH }, async page => {
    await startLicense(page);
    for (const [index, label] of ['Seats', 'Plan'].entries()) {
      await pressButton(page, 'Add field');
      await getTextField(page, `Name of field ${index + 1}`).fill(label);
    }
    const handle = page.getByRole('button', { name: 'Reorder Field 1' });
    await handle.evaluate(view => view.scrollIntoView({ block: 'center' }));
    const { x, y } = await handle.boundingBox();

    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    // The drag starts after a short press.
    await page.waitForTimeout(500);
    await page.mouse.move(x + 20, y + 230, { steps: 20 });
    await page.mouse.up();

    await page.waitForFunction(
      () =>
        document.querySelector('[aria-label="Name of field 1"]').value ===
        'Plan',
    );
  }));
