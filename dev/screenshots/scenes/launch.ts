import { searchLicenses } from '../../browser/pageActions';
import type { Scene } from '../Scene';

export const launchScenes: Scene[] = [
  {
    name: 'launch-failed',
    async prepare(page) {
      await page.addInitScript(
        `Storage.prototype.getItem = () => { throw new Error('Read failed'); };`,
      );
      await page.reload();
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  {
    name: 'launch-database-too-new',
    async prepare(page) {
      await page.evaluate(
        `keyfolioServices.database.runTransaction(transaction => transaction.execute('PRAGMA user_version = 999'))`,
      );
      await page.reload();
      await page.getByText('Update Keyfolio to continue').waitFor();
    },
  },
  {
    name: 'launch-recovery',
    query: 'sample=12',
    expectsConsoleErrors: true,
    async prepare(page) {
      await page.evaluate(
        `void (keyfolioServices.views.VerbatimTextScope = () => { throw new Error('Render failed'); })`,
      );
      await searchLicenses(page, 'a');
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
