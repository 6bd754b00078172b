import type { Page } from 'playwright-core';
import { openDestination, pressButton } from '../../browser/pageActions';
import {
  openSyncedSettings,
  SIGN_IN_SCRIPT,
  syncAfterScript,
} from '../../browser/syncActions';
import type { Scene } from '../Scene';

const query = 'sample=12';

function createFailureScene(name: string, script: string, title: string) {
  return {
    name,
    query,
    async prepare(page: Page) {
      await openSyncedSettings(page);
      await syncAfterScript(page, script, title);
    },
  };
}

const accountChangedScene = createFailureScene(
  'sync-account-changed',
  SIGN_IN_SCRIPT,
  'Sync paused',
);

export const syncScenes: Scene[] = [
  {
    name: 'sync-off',
    query,
    prepare: page => openDestination(page, 'Settings'),
  },
  { name: 'sync-synced', query, prepare: openSyncedSettings },
  createFailureScene(
    'sync-syncing',
    'keyfolioServices.syncStore.pullChanges = () => new Promise(() => {})',
    'Syncing…',
  ),
  createFailureScene(
    'sync-retrying',
    "keyfolioServices.syncStore.failNext('rateLimited')",
    'Sync is delayed',
  ),
  createFailureScene(
    'sync-full',
    "cloud.removeZone('zoneMissing'), cloud.setFull(true)",
    'iCloud storage is full',
  ),
  createFailureScene(
    'sync-zone-deleted',
    "cloud.removeZone('zoneDeleted')",
    'Sync paused',
  ),
  accountChangedScene,
  {
    name: 'sync-upload-question',
    query,
    async prepare(page) {
      await accountChangedScene.prepare(page);
      await pressButton(page, 'Resume sync');
    },
  },
  {
    name: 'sync-offline',
    query,
    async prepare(page) {
      await openDestination(page, 'Settings');
      await page.evaluate(
        `${SIGN_IN_SCRIPT}, keyfolioServices.connectivity.setConnected(false)`,
      );
      await page.getByText('You’re offline').waitFor();
    },
  },
];
