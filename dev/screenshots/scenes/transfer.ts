import type { Page } from 'playwright-core';
import { getFixturePath, startImport } from '../../browser/importActions';
import { openDestination, pressButton } from '../../browser/pageActions';
import type { Scene } from '../Scene';

const query = 'sample=12';

async function openReview(page: Page, formatName: string, fixtureName: string) {
  await startImport(page, formatName, getFixturePath(fixtureName));
  await page.getByRole('button', { name: 'Columns' }).waitFor();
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
