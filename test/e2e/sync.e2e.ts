import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pressButton } from '../../dev/browser/pageActions';
import {
  openSyncedSettings,
  SIGN_IN_SCRIPT,
  syncAfterScript,
} from '../../dev/browser/syncActions';
import { setUpPreview } from './setUpPreview';

const withPage = setUpPreview();

const COUNT_LICENSES_SCRIPT =
  "[...cloud.records.keys()].filter(name => name.startsWith('license_')).length";

test('uploads the library to another account only after the user agrees', () =>
  withPage({ query: 'sample=12' }, async page => {
    await openSyncedSettings(page);
    await syncAfterScript(page, SIGN_IN_SCRIPT, 'Sync paused');
    assert.equal(await page.evaluate(COUNT_LICENSES_SCRIPT), 0);

    await pressButton(page, 'Resume sync');
    await pressButton(page, 'Upload');

    await page.getByText('Synced with iCloud').waitFor();
    assert.equal(await page.evaluate(COUNT_LICENSES_SCRIPT), 12);
  }));
