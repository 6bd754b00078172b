import type { Page } from 'playwright-core';
import { getFixturePath, startImport } from '../../browser/importActions';
import { openDestination, pressButton } from '../../browser/pageActions';
import type { Scene } from '../Scene';

const query = 'sample=12';

async function openReview(page: Page, formatName: string, fixtureName: string) {
  await startImport(page, formatName, getFixturePath(fixtureName));
  await page.getByRole('button', { name: 'Columns' }).waitFor();
}

async function openDuplicateReview(page: Page) {
  const csv = 'Name,Price\nAlpha,$5\nAlpha,$5\nAlpha,$5\nBeta,$7';
  await startImport(page, 'Other CSV', {
    name: 'Software purchases 2019 to 2026 (final version).csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await page.getByRole('button', { name: 'Columns' }).waitFor();
}

/** Keeps the next task in progress, since its transaction never finishes. */
function suspendDatabase(page: Page) {
  return page.evaluate(
    'void (keyfolioServices.database.runTransaction = () => new Promise(() => {}))',
  );
}

async function startBackup(page: Page) {
  await pressButton(page, /^Full backup,/);
  await pressButton(page, 'Export');
}

export const transferScenes: Scene[] = [
  {
    name: 'transfer-empty',
    prepare: page => openDestination(page, 'Import & export'),
  },
  {
    name: 'transfer-full',
    query,
    prepare: page => openDestination(page, 'Import & export'),
  },
  {
    name: 'transfer-export-warning',
    query,
    async prepare(page) {
      await openDestination(page, 'Import & export');
      await pressButton(page, /^Full backup,/);
    },
  },
  {
    name: 'transfer-exporting',
    query,
    async prepare(page) {
      await openDestination(page, 'Import & export');
      await suspendDatabase(page);
      await startBackup(page);
    },
  },
  {
    name: 'transfer-missing-files',
    query,
    async prepare(page) {
      await openDestination(page, 'Import & export');
      await page.evaluate('keyfolioServices.fileStore.files.clear()');
      await startBackup(page);
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'transfer-duplicates', prepare: openDuplicateReview },
  {
    name: 'transfer-importing',
    async prepare(page) {
      await openReview(page, 'BundleHunt', 'bundlehunt');
      await suspendDatabase(page);
      await pressButton(page, 'Import 4 licenses');
    },
  },
  {
    name: 'transfer-review',
    prepare: page => openReview(page, 'BundleHunt', 'bundlehunt'),
  },
  {
    name: 'transfer-questions',
    prepare: page => openReview(page, 'Other CSV', 'messy'),
  },
  {
    name: 'transfer-rows',
    async prepare(page) {
      await openReview(page, 'Other CSV', 'messy');
      await pressButton(page, /^Day first/);
      await pressButton(page, 'SEK');
      await pressButton(page, /^Northern Lights/);
      await page.mouse.wheel(0, 260);
    },
  },
  {
    name: 'transfer-columns',
    async prepare(page) {
      await openReview(page, 'KeyKeeper', 'keykeeper');
      await pressButton(page, 'Columns');
    },
  },
  {
    name: 'transfer-mismatch',
    async prepare(page) {
      await startImport(page, 'KeyKeeper', getFixturePath('unknown-headers'));
      await page
        .getByRole('button', { name: 'Match columns myself' })
        .waitFor();
    },
  },
  {
    name: 'transfer-result',
    async prepare(page) {
      await openReview(page, 'BundleHunt', 'bundlehunt');
      await pressButton(page, 'Import 4 licenses');
      await page.getByRole('button', { name: 'Undo import' }).waitFor();
    },
  },
];
