import type { Page } from 'playwright-core';
import {
  openDestination,
  openLicense,
  pressButton,
  pressMenuItem,
} from '../../browser/pageActions';
import type { Scene } from '../Scene';

const query = 'sample=12';
const DAY_MS = 86_400_000;

/** Stores an altered copy of the license `name` as a revision. */
function insertRevision(
  page: Page,
  name: string,
  reason: string,
  ageDays: number,
  changes: Record<string, string>,
) {
  const sql = `INSERT INTO license_revisions (licenseId, versionId, updatedAt, payload, reason, storedAt)
    SELECT id, versionId, ?1, json_set(payload, ${Object.keys(changes)
      .map(() => '?, ?')
      .join()}), ?, ?1
    FROM records WHERE payload ->> 'name' = ?`;
  const parameters = [
    Date.now() - ageDays * DAY_MS,
    ...Object.entries(changes).flat(),
    reason,
    name,
  ];
  return page.evaluate(`keyfolioServices.database.runTransaction(transaction =>
    transaction.execute(${JSON.stringify(sql)}, ${JSON.stringify(parameters)}))`);
}

async function addConflicts(page: Page, names: string[]) {
  await page.getByRole('searchbox').waitFor();
  await insertRevision(page, 'Brushwork', 'edit', 6, {
    '$.version': '2.4',
    '$.price': '59.00',
  });
  for (const name of names) {
    await insertRevision(page, name, 'conflict', 1, {
      '$.notes': 'Second seat is on the studio Mac.',
      '$.keys[0].keyValue': 'BW3-7Q2M-0OL1-XK94',
    });
  }
  await page.reload();
  await page.getByRole('button', { name: 'Review' }).waitFor();
}

async function openRecentlyDeleted(page: Page) {
  await pressButton(page, 'Select');
  for (const name of ['Brushwork', 'Clipstack', 'Codepilot']) {
    await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
  }
  await pressButton(page, 'Delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  // Selecting scrolls a list of large text, which collapses its header.
  await page.mouse.wheel(0, -2000);
  await openDestination(page, 'Recently deleted');
}

export const historyScenes: Scene[] = [
  {
    name: 'history-empty',
    query,
    async prepare(page) {
      await openLicense(page, 'Brushwork');
      await pressButton(page, 'More actions');
      await pressMenuItem(page, 'Version history');
    },
  },
  {
    name: 'history-notice',
    query,
    prepare: page => addConflicts(page, ['Brushwork']),
  },
  {
    name: 'history-conflict',
    query,
    async prepare(page) {
      await addConflicts(page, ['Brushwork']);
      await pressButton(page, 'Review');
    },
  },
  {
    name: 'history-conflict-menu',
    query,
    async prepare(page) {
      await addConflicts(page, ['Brushwork', 'Clipstack', 'Codepilot']);
      await pressButton(page, 'Review');
    },
  },
  {
    name: 'deleted-empty',
    query,
    prepare: page => openDestination(page, 'Recently deleted'),
  },
  {
    name: 'deleted-load-failed',
    query,
    async prepare(page) {
      await page.evaluate(
        'void (keyfolioServices.database.runTransaction = () => Promise.reject(new Error()))',
      );
      await openDestination(page, 'Recently deleted');
    },
  },
  { name: 'deleted-full', query, prepare: openRecentlyDeleted },
  {
    name: 'deleted-license',
    query,
    async prepare(page) {
      await openRecentlyDeleted(page);
      await openLicense(page, 'Brushwork');
    },
  },
  {
    name: 'deleted-confirmation',
    query,
    async prepare(page) {
      await openRecentlyDeleted(page);
      await pressButton(page, 'Delete all permanently');
    },
  },
];
