import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { getFixturePath, startImport } from '../../dev/browser/importActions';
import { openDestination, pressButton } from '../../dev/browser/pageActions';
import { TABLET_WIDTH, setUpPreview } from './setUpPreview';

const withPage = setUpPreview();

test('imports a CSV file and lists its licenses after a reload', () =>
  withPage({}, async page => {
    await startImport(page, 'BundleHunt', getFixturePath('bundlehunt'));
    await pressButton(page, 'Import 4 licenses');
    await pressButton(page, 'Done');

    await page.reload();

    await page.getByRole('button', { name: /^Fontdrawer,/ }).waitFor();
  }));

test('restores a backup on an empty device', async () => {
  let buffer;
  await withPage({ query: 'sample=12' }, async page => {
    await openDestination(page, 'Import & export');
    await pressButton(page, /^Full backup,/);
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export');
    buffer = await readFile(await (await download).path());
  });

  await withPage({ width: TABLET_WIDTH }, async page => {
    await startImport(page, 'Keyfolio', {
      name: 'backup.zip',
      mimeType: 'application/zip',
      buffer,
    });
    await pressButton(page, 'Import 12 licenses');
    await pressButton(page, 'Done');

    await page
      .getByRole('button', { name: /^Brushwork,/ })
      .first()
      .waitFor();
  });
});
