import type { Page } from 'playwright-core';
import { startImport } from '../../browser/importActions';
import { openDestination, pressButton } from '../../browser/pageActions';
import type { Scene } from '../Scene';

const query = 'sample=48';

const openDashboard = (page: Page) => openDestination(page, 'Dashboard');

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

const MANY_CATEGORIES_CSV = `Name,Category,Price
Alpha,Audio production and mastering,$1299
Beta,Design,$640
Gamma,Dev Tools,$420
Delta,Office,$310
Epsilon,Video,$250
Zeta,Fonts,$120
Eta,Games,$60
Theta,,$45`;

export const dashboardScenes: Scene[] = [
  { name: 'dashboard-empty', prepare: openDashboard },
  { name: 'dashboard-full', query, prepare: openDashboard },
  {
    name: 'dashboard-no-prices',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await page.getByLabel('Name', { exact: true }).fill('Photo Editor');
      await pressButton(page, 'Save');
      await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
      await page.reload();
      await openDashboard(page);
    },
  },
  {
    name: 'dashboard-upcoming',
    query,
    async prepare(page) {
      await openDashboard(page);
      await scrollToHeading(page, 'Coming up');
    },
  },
  {
    name: 'dashboard-forecast',
    query,
    async prepare(page) {
      await openDashboard(page);
      await pressButton(page, 'Show monthly amounts');
      await scrollToHeading(page, 'Next 12 months');
    },
  },
  { name: 'dashboard-large', query: 'sample=1000', prepare: openDashboard },
  {
    name: 'dashboard-many-categories',
    async prepare(page) {
      await startImport(page, 'Other CSV', {
        name: 'licenses.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(MANY_CATEGORIES_CSV),
      });
      await pressButton(page, 'Import 8 licenses');
      await pressButton(page, 'Done');
      await openDashboard(page);
      await pressButton(page, 'Show all categories');
    },
  },
  {
    name: 'reminders-not-asked',
    prepare: page => openDestination(page, 'Settings'),
  },
  {
    name: 'reminders-denied',
    query,
    async prepare(page) {
      await page.evaluate(`
        keyfolioServices.reminders.permissionStatus = 'denied';
        keyfolioServices.appLifecycle.setState('foreground');`);
      await openDestination(page, 'Settings');
      await scrollToHeading(page, 'Reminders');
    },
  },
];
