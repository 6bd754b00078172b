import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  chooseOption,
  getTextField,
  pickFiles,
} from '../../dev/browser/editorActions';
import { startImport } from '../../dev/browser/importActions';
import {
  enableLock,
  PREVIEW_PASSWORD,
  submitPassword,
} from '../../dev/browser/lockActions';
import {
  openDestination,
  openLicense,
  pressButton,
  pressMenuItem,
  searchLicenses,
} from '../../dev/browser/pageActions';
import { createInvoicePdf } from '../../dev/sample/createInvoicePdf';
import { setUpPreview } from './setUpPreview';

const withPage = setUpPreview();

const CATEGORY_NAMES = ['Design', 'Graphics', 'Utilities', 'Audio', 'Dev'];
const invoice = {
  name: 'Invoice 2026.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(createInvoicePdf(['Invoice 2026'])),
};

/** Has the licenses "App 1" to "App 50", ten in each category. */
function createCsvFile() {
  const rows = Array.from({ length: 50 }, (_item, index) =>
    [
      `App ${index + 1}`,
      `00${index + 1}-7Q2M-KEY`,
      CATEGORY_NAMES[index % CATEGORY_NAMES.length],
    ].join(','),
  );
  const text = ['App Name,License Code,Bundle', ...rows].join('\n');
  return {
    name: 'licenses.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  };
}

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function findAndOpenLicense(page, name) {
  await searchLicenses(page, name);
  await openLicense(page, name);
}

async function importLicenses(page) {
  await startImport(page, 'BundleHunt', createCsvFile());
  await pressButton(page, 'Import 50 licenses');
  await pressButton(page, 'Done');
  await waitForText(page, '50 licenses');
}

async function mergeAndRenameCategories(page) {
  await pressButton(page, 'Graphics');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Assign category');
  await pressMenuItem(page, 'Design');

  await openDestination(page, 'Categories');
  await pressButton(page, 'Delete Graphics');
  await pressButton(page, 'Delete');
  await pressButton(page, /^Dev,/);
  await getTextField(page, 'Category name').fill('Dev Tools');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function attachInvoice(page) {
  await findAndOpenLicense(page, 'App 17');
  await pickFiles(page, 'Add attachment', [invoice]);
  await page.getByRole('button', { name: /^Invoice 2026/ }).waitFor();
  await pressButton(page, 'Back');
}

/** Starts with a search that does not match the new license. */
async function addAndRenewSubscription(page) {
  await pressButton(page, 'Add license');
  await getTextField(page, 'Name').fill('Zenith');
  await chooseOption(page, 'License type', 'Subscription');
  await pressButton(page, 'Expiry date');
  await page.getByPlaceholder('YYYY-MM-DD').fill('2099-03-01');
  await pressButton(page, 'Save');

  await pressButton(page, 'Mark as renewed');
  await waitForText(page, 'Renewed until Mar 1, 2100');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Recent: Zenith' }).waitFor();
}

async function findAndCopyKey(page) {
  await searchLicenses(page, '042-7q');
  await pressButton(page, 'Copy key of App 42');
  await waitForText(page, 'Key copied');
  assert.equal(
    await page.evaluate('navigator.clipboard.readText()'),
    '0042-7Q2M-KEY',
  );
}

async function lockAndUnlock(page) {
  await enableLock(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressMenuItem(page, 'Lock Keyfolio');
  await submitPassword(page, PREVIEW_PASSWORD);
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

async function exportBackup(page) {
  await openDestination(page, 'Import & export');
  await pressButton(page, /^Full backup,/);
  const buffer = await downloadFile(page, 'Export');
  return { name: 'backup.zip', mimeType: 'application/zip', buffer };
}

async function restoreBackup(page, backup) {
  await startImport(page, 'Keyfolio', backup);
  await pressButton(page, 'Import 51 licenses');
  await pressButton(page, 'Done');
}

async function assertRestoredLibrary(page) {
  await openDestination(page, 'Categories');
  await page.getByRole('button', { name: 'Design, 20 licenses' }).waitFor();
  await page.getByRole('button', { name: 'Dev Tools, 10 licenses' }).waitFor();
  await pressButton(page, 'Back');

  await findAndOpenLicense(page, 'Zenith');
  await waitForText(page, 'Mar 1, 2100');
  await pressButton(page, 'Back');

  await findAndCopyKey(page);

  await findAndOpenLicense(page, 'App 17');
  await pressButton(page, /^Invoice 2026/);
  assert.deepEqual(await downloadFile(page, 'Save a copy'), invoice.buffer);
}

test('an owner builds a library on a phone and restores it on another', async () => {
  let backup;
  await withPage({ query: 'insets' }, async page => {
    await importLicenses(page);
    await mergeAndRenameCategories(page);
    await attachInvoice(page);
    await addAndRenewSubscription(page);
    await findAndCopyKey(page);
    await lockAndUnlock(page);
    backup = await exportBackup(page);
  });

  await withPage({ query: 'insets' }, async page => {
    await restoreBackup(page, backup);
    await assertRestoredLibrary(page);
  });
});
