import {
  openDestination,
  openLicense,
  pressButton,
  pressMenuItem,
  searchLicenses,
} from '../../browser/pageActions';
import type { Scene } from '../Scene';

const query = 'sample=48';

export const listScenes: Scene[] = [
  { name: 'list-empty' },
  { name: 'list-full', query },
  {
    name: 'list-scrolled',
    query,
    async prepare(page) {
      await page.getByRole('button', { name: /^Brushwork,/ }).hover();
      await page.mouse.wheel(0, 600);
    },
  },
  {
    name: 'list-compact',
    query,
    prepare: page => pressButton(page, 'Compact view'),
  },
  {
    name: 'list-search',
    query,
    prepare: page => searchLicenses(page, 'north'),
  },
  {
    name: 'list-no-results',
    query,
    prepare: page => searchLicenses(page, 'zebra'),
  },
  {
    name: 'list-key-choice',
    query,
    prepare: page => pressButton(page, 'Copy key of Brushwork'),
  },
  {
    name: 'list-bulk',
    query,
    async prepare(page) {
      await pressButton(page, 'Select');
      await page.getByRole('checkbox', { name: /^Brushwork,/ }).click();
      await page.getByRole('checkbox', { name: /^Clipstack,/ }).click();
    },
  },
  {
    name: 'detail-full',
    query,
    prepare: page => openLicense(page, 'Brushwork'),
  },
  {
    name: 'detail-scrolled',
    query,
    async prepare(page) {
      await openLicense(page, 'Brushwork');
      await page.getByText('Expiry', { exact: true }).hover();
      await page.mouse.wheel(0, 36);
    },
  },
  {
    name: 'detail-end',
    query,
    async prepare(page) {
      await openLicense(page, 'Brushwork');
      await page.getByText(/^Added /).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-lapsed',
    query,
    async prepare(page) {
      await searchLicenses(page, 'mixdeck');
      await openLicense(page, 'Mixdeck Pro');
      await pressButton(page, 'Mark as renewed');
    },
  },
  {
    name: 'detail-delete',
    query,
    async prepare(page) {
      await openLicense(page, 'Brushwork');
      await pressButton(page, 'More actions');
      await pressMenuItem(page, 'Delete');
    },
  },
  {
    name: 'categories-empty',
    prepare: page => openDestination(page, 'Categories'),
  },
  {
    name: 'categories-full',
    query,
    prepare: page => openDestination(page, 'Categories'),
  },
  {
    name: 'categories-error',
    query,
    async prepare(page) {
      await openDestination(page, 'Categories');
      await pressButton(page, 'Add category');
      await page.getByLabel('Category name').fill('design');
      await pressButton(page, 'Save');
    },
  },
];
