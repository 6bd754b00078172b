import { test } from 'node:test';
import {
  openDestination,
  openLicense,
  pressButton,
  pressMenuItem,
} from '../../dev/browser/pageActions';
import { setUpPreview } from './setUpPreview';

const withPage = setUpPreview();
const query = 'sample=12';

test('restores the version from before an edit', () =>
  withPage({ query }, async page => {
    await openLicense(page, 'Brushwork');
    await pressButton(page, 'Edit');
    await page.getByLabel('Name', { exact: true }).fill('Renamed');
    await pressButton(page, 'Save');
    await pressButton(page, 'More actions');
    await pressMenuItem(page, 'Version history');
    await page.getByText('Now: Renamed').waitFor();

    await pressButton(page, /^Restore the version/);
    await pressButton(page, 'Back');

    await page.getByRole('heading', { name: 'Brushwork' }).waitFor();
  }));

test('restores a deleted license after a reload', () =>
  withPage({ query }, async page => {
    await openLicense(page, 'Brushwork');
    await pressButton(page, 'More actions');
    await pressMenuItem(page, 'Delete');
    await pressButton(page, 'Delete');
    await page.getByText('1 license deleted').waitFor();
    await page.reload();

    await openDestination(page, 'Recently deleted');
    await pressButton(page, 'Restore Brushwork');
    await pressButton(page, 'Back');

    await page.getByRole('button', { name: 'Copy key of Brushwork' }).waitFor();
  }));
